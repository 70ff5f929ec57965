"""Collects the localities of a region, with their spellings and extents."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import astuple

from babel import Locale, localedata
from babel.languages import get_official_languages

from siteround.geo.geometry import BoundingBox, Point
from siteround.geo.importing.features import Feature
from siteround.geo.korean import get_korean_level, has_hangul, list_korean_short_names
from siteround.geo.models import LocalityLevel
from siteround.geo.normalization import build_key, build_postal_area_key

type LocalityNames = dict[LocalityLevel, str]

LEVELS_BY_TAG: dict[str, LocalityLevel] = {
    "addr:postcode": "postcode",
    "addr:province": "province",
    "addr:state": "province",
    "addr:city": "city",
    "addr:district": "district",
    "addr:suburb": "subdistrict",
    "addr:subdistrict": "subdistrict",
}
# A place node has no outline, so its type decides its extent.
PLACE_RADII_M = {
    "city": 20_000,
    "town": 6000,
    "borough": 4000,
    "village": 3000,
    "suburb": 1500,
    "quarter": 1500,
    "hamlet": 1000,
    "neighbourhood": 800,
}
# Babel has only one name for each country and language.
COUNTRY_ALIASES = {"GB": ["UK"], "KR": ["Korea", "Republic of Korea", "한국"], "US": ["USA"]}
LOCALITY_COLUMNS = ("key", "level", "canonical_key", "south", "west", "north", "east")


def read_locality_names(tags: Mapping[str, str]) -> LocalityNames:
    # Korean data uses addr:city for every level, so the name's suffix takes precedence.
    return {
        get_korean_level(name) or level: name
        for tag, level in LEVELS_BY_TAG.items()
        if (name := tags.get(tag)) and (level == "postcode" or not name.isdigit())
    }


def format_locality_label(names: LocalityNames) -> str | None:
    parts = [names.get("province"), names.get("city"), names.get("district")]
    korean_label = " ".join(filter(None, parts))
    return korean_label if has_hangul(korean_label) else names.get("city")


def list_country_names(country_code: str) -> set[str]:
    """Return the ISO code and the name in English and in the country's official languages."""
    languages = {"en", *get_official_languages(country_code, de_facto=True)}
    locales = [Locale.parse(language) for language in languages if localedata.exists(language)]
    names = {locale.territories.get(country_code, country_code) for locale in locales}
    names.update(COUNTRY_ALIASES.get(country_code, []))
    return {country_code, *names, *(f"the {name}" for name in names)}


class LocalityCollector:
    def __init__(self) -> None:
        self._bounds: dict[tuple[LocalityLevel, str], BoundingBox] = defaultdict(BoundingBox)
        self._aliases: dict[str, set[str]] = defaultdict(set)
        self._country_counts: Counter[str] = Counter()

    def add_address(self, keys: LocalityNames, point: Point, country_code: str | None) -> None:
        for level, key in keys.items():
            locality_key = build_postal_area_key(key) if level == "postcode" else key
            self._bounds[level, locality_key].add_point(point)
        if country_code:
            self._country_counts[country_code.upper()] += 1

    def add_area(self, feature: Feature) -> None:
        """Add a place node or an administrative boundary."""
        key = build_key(feature.tags["name"])
        self._aliases[key] |= feature.list_names()
        if feature.bounds:
            self._bounds["area", key].add_point(Point(feature.bounds.south, feature.bounds.west))
            self._bounds["area", key].add_point(Point(feature.bounds.north, feature.bounds.east))
        elif feature.point and (radius_m := PLACE_RADII_M.get(feature.tags.get("place", ""))):
            self._bounds["area", key].add_circle(feature.point, radius_m)

    def build_rows(self, region_bounds: BoundingBox) -> Iterator[tuple[object, ...]]:
        """Yield values for LOCALITY_COLUMNS."""
        for country_code, _ in self._country_counts.most_common(1):
            self._bounds["area", country_code] = region_bounds
            self._aliases[country_code] = list_country_names(country_code)

        address_keys = {key for level, key in self._bounds if level != "area"}
        for (level, key), bounds in self._bounds.items():
            # What addresses state is more precise than the extent of an area of the same name.
            if level == "area" and key in address_keys:
                continue
            names = {key, *self._aliases[key], *list_korean_short_names(key)}
            for alias_key in set(map(build_key, names)) - {""}:
                yield alias_key, level, key, *astuple(bounds)

"""Collects the streets of a region and their spellings."""

from collections import defaultdict
from collections.abc import Iterator

from siteround.geo.geometry import Point
from siteround.geo.korean import has_hangul
from siteround.geo.normalization import build_key, build_search_text

STREET_NAME_COLUMNS = ("key", "street_key", "search_text")
SUFFIX_ABBREVIATIONS = {
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "gatan": "g",
    "katu": "k",
    "laan": "ln",
    "lane": "ln",
    "place": "pl",
    "road": "rd",
    "straat": "str",
    "strasse": "str",
    "street": "st",
    "tie": "t",
    "vagen": "v",
}


def list_abbreviation_keys(name: str) -> Iterator[str]:
    """Yield the key of "Main St" for "Main Street", and the reverse."""
    key = build_key(name)
    last_word = build_key(name.rpartition(" ")[2])
    for suffix, abbreviation in SUFFIX_ABBREVIATIONS.items():
        if key.endswith(suffix) and key != suffix:
            yield key.removesuffix(suffix) + abbreviation
        elif last_word == abbreviation:
            yield key.removesuffix(abbreviation) + suffix


class StreetCollector:
    def __init__(self) -> None:
        self._names: dict[str, set[str]] = defaultdict(set)
        self._roads: dict[str, tuple[str, Point]] = {}
        self._keys_with_addresses: set[str] = set()

    def __len__(self) -> int:
        return len(self._names)

    def add_address(self, street: str) -> None:
        street_key = build_key(street)
        self._names[street_key].add(street)
        self._keys_with_addresses.add(street_key)

    def add_road(self, street: str, names: set[str], point: Point) -> None:
        street_key = build_key(street)
        self._names[street_key] |= names
        self._roads.setdefault(street_key, (street, point))

    def list_roads_without_addresses(self) -> list[tuple[str, Point]]:
        return [road for key, road in self._roads.items() if key not in self._keys_with_addresses]

    def build_rows(self) -> Iterator[tuple[object, ...]]:
        """Yield values for STREET_NAME_COLUMNS."""
        for street_key, names in self._names.items():
            keys = set(map(build_key, names))
            abbreviation_keys = {key for name in names for key in list_abbreviation_keys(name)}
            for key in keys | abbreviation_keys:
                if not self._is_other_street(key, street_key):
                    yield key, street_key, build_search_text(key) if key in keys else None

    def _is_other_street(self, alias_key: str, street_key: str) -> bool:
        """Addresses under the romanized name of a Korean street belong to that street."""
        is_same_script = has_hangul(alias_key) == has_hangul(street_key)
        return is_same_script and alias_key != street_key and alias_key in self._keys_with_addresses

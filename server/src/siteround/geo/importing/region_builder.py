"""Turns features into table rows."""

from collections import Counter
from collections.abc import Iterable, Iterator, Mapping

from siteround.geo.geometry import BoundingBox, Point, project_latitude
from siteround.geo.house_numbers import HouseNumber, parse_house_number_tag
from siteround.geo.importing.features import Feature
from siteround.geo.importing.localities import (
    PLACE_RADII_M,
    LocalityCollector,
    format_locality_label,
    read_locality_names,
)
from siteround.geo.importing.streets import StreetCollector
from siteround.geo.korean import has_hangul
from siteround.geo.models import ADDRESS_LEVELS
from siteround.geo.normalization import build_key, build_search_text

type Row = tuple[object, ...]

LOCATION_COLUMNS = (
    *("id", "lat", "lng", "mercator_lat", "radius_m", "name", "street", "street_key"),
    *("number", "number_key", "number_base", "locality_label"),
    *ADDRESS_LEVELS,
)
PLACE_NAME_COLUMNS = ("location_id", "search_text")

# A named feature without an address is searchable when it has one of these keys or tags.
PLACE_KEYS = {
    *("aeroway", "amenity", "building", "craft", "healthcare", "historic"),
    *("landuse", "leisure", "man_made", "office", "shop", "tourism"),
}
PLACE_TAGS = {("railway", "station"), ("public_transport", "station"), ("place", "square")}


def read_street(tags: Mapping[str, str]) -> str:
    """Drop the building name from a value such as "Kaivopiha, Mannerheimintie"."""
    value = tags.get("addr:street") or tags.get("addr:place", "")
    return value.strip(", ").rpartition(",")[2].strip()


def read_place_name(tags: Mapping[str, str]) -> str | None:
    name, branch = tags.get("name"), tags.get("branch", "")
    if not name:
        return None
    # Korean stations are tagged without the suffix 역, which people always write.
    if tags.get("railway") == "station" and has_hangul(name):
        return f"{name.removesuffix('역')}역"
    return name if branch in name else f"{name} {branch}"


def is_searchable_place(tags: Mapping[str, str]) -> bool:
    return "name" in tags and bool(PLACE_KEYS & tags.keys() or PLACE_TAGS & tags.items())


class RegionBuilder:
    """Streams the location rows. Its attributes are complete once they are consumed."""

    def __init__(self) -> None:
        self.streets = StreetCollector()
        self.localities = LocalityCollector()
        self.place_name_rows: list[Row] = []
        self.bounds = BoundingBox()
        self.locality_label_counts: Counter[str] = Counter()
        self.address_count = 0
        self.skipped_address_count = 0
        self.place_count = 0
        self._last_location_id = 0

    def build_location_rows(self, features: Iterable[Feature]) -> Iterator[Row]:
        """Yield values for LOCATION_COLUMNS."""
        for feature in features:
            if "name" in feature.tags:
                self._collect_road_or_area(feature)
            yield from self._build_feature_rows(feature)
        for street, point in self.streets.list_roads_without_addresses():
            yield self._build_row(Feature({}, point), point, street)

    def _collect_road_or_area(self, feature: Feature) -> None:
        tags = feature.tags
        if tags.get("place") in PLACE_RADII_M or tags.get("boundary") == "administrative":
            self.localities.add_area(feature)
        # A highway node, which has no bounds, is a bus stop or a junction.
        if (
            feature.point
            and feature.bounds
            and ("highway" in tags or tags.get("place") == "square")
        ):
            self.streets.add_road(tags["name"], feature.list_names(), feature.point)

    def _build_feature_rows(self, feature: Feature) -> Iterator[Row]:
        number_tag = feature.tags.get("addr:housenumber", "")
        numbers = parse_house_number_tag(number_tag)
        street = read_street(feature.tags)
        if feature.point and street and numbers:
            self.streets.add_address(street)
            self.address_count += len(numbers)
            for number in numbers:
                yield self._build_row(feature, feature.point, street, number)
            return
        if number_tag:
            self.skipped_address_count += 1
        if feature.point and is_searchable_place(feature.tags):
            yield self._build_row(feature, feature.point)

    def _build_row(
        self,
        feature: Feature,
        point: Point,
        street: str | None = None,
        number: HouseNumber | None = None,
    ) -> Row:
        self._last_location_id += 1
        self.bounds.add_point(point)
        if name := read_place_name(feature.tags):
            self._add_place_names({name, *feature.list_names()})

        locality_names = read_locality_names(feature.tags)
        locality_keys = {level: build_key(value) for level, value in locality_names.items()}
        self.localities.add_address(locality_keys, point, feature.tags.get("addr:country"))
        if locality_label := format_locality_label(locality_names):
            self.locality_label_counts[locality_label] += 1

        return (
            self._last_location_id,
            *point,
            project_latitude(point.lat),
            feature.bounds.radius_m if feature.bounds else 0,
            name,
            street,
            street and build_key(street),
            *(number or (None, None, None)),
            locality_label,
            *map(locality_keys.get, ADDRESS_LEVELS),
        )

    def _add_place_names(self, names: set[str]) -> None:
        self.place_count += 1
        search_texts = {build_search_text(build_key(name)) for name in names}
        self.place_name_rows += [(self._last_location_id, text) for text in search_texts]

"""Reads an OpenStreetMap extract."""

from collections.abc import Iterable, Iterator
from pathlib import Path

import osmium
from osmium.filter import KeyFilter
from osmium.osm import Area, Node, NodeRef, Relation, Way

from siteround.geo.geometry import BoundingBox, Point
from siteround.geo.importing.features import Feature, RegionFileError
from siteround.geo.importing.localities import LEVELS_BY_TAG

REQUIRED_KEYS = ("addr:housenumber", "name")
ADDRESS_KEYS = (
    "addr:housenumber",
    "addr:street",
    "addr:place",
    "addr:country",
    *LEVELS_BY_TAG,
)


def read_tags(entity: Node | Way | Area | Relation) -> dict[str, str]:
    tags = entity.tags
    if "name" in tags:
        return {tag.k: tag.v for tag in tags}
    # Most entities are plain addresses, and lookups are several times faster than iteration.
    return {key: value for key in ADDRESS_KEYS if (value := tags.get(key))}


def build_outline_feature(tags: dict[str, str], nodes: Iterable[NodeRef]) -> Feature:
    # A way that crosses the edge of the extract has nodes without a location.
    points = [Point(node.lat, node.lon) for node in nodes if node.location.valid()]
    if not points:
        return Feature(tags, None)
    bounds = BoundingBox.from_points(points)
    return Feature(tags, points[len(points) // 2] if "highway" in tags else bounds.center, bounds)


def read_osm_features(path: Path) -> Iterator[Feature]:
    try:
        processor = osmium.FileProcessor(path).with_areas(KeyFilter(*REQUIRED_KEYS))
        for entity in processor.with_filter(KeyFilter(*REQUIRED_KEYS)):
            if isinstance(entity, Node):
                yield Feature(read_tags(entity), Point(entity.lat, entity.lon))
            elif isinstance(entity, Way):
                yield build_outline_feature(read_tags(entity), entity.nodes)
            elif isinstance(entity, Area) and not entity.from_way():
                nodes = (node for ring in entity.outer_rings() for node in ring)
                yield build_outline_feature(read_tags(entity), nodes)
            elif isinstance(entity, Relation):
                yield Feature(read_tags(entity), None)
    except RuntimeError as error:
        raise RegionFileError(f"{path} is not a valid .osm.pbf file: {error}") from error

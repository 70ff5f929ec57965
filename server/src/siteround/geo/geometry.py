"""Distances and bounding boxes, accurate at the scale of a region."""

from collections.abc import Iterable
from dataclasses import dataclass
from math import asinh, cos, degrees, hypot, inf, radians, tan
from typing import NamedTuple, Protocol, Self

METRES_PER_DEGREE = 111_195


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Point(NamedTuple):
    lat: float
    lng: float


def compute_distance_m(origin: HasCoordinates, destination: HasCoordinates) -> float:
    east_degrees = (destination.lng - origin.lng) * cos(radians(origin.lat))
    return hypot(destination.lat - origin.lat, east_degrees) * METRES_PER_DEGREE


@dataclass
class BoundingBox:
    """Empty until a point is added."""

    south: float = inf
    west: float = inf
    north: float = -inf
    east: float = -inf

    @classmethod
    def from_points(cls, points: Iterable[Point]) -> Self:
        box = cls()
        for point in points:
            box.add_point(point)
        return box

    @property
    def center(self) -> Point:
        return Point((self.south + self.north) / 2, (self.west + self.east) / 2)

    @property
    def radius_m(self) -> float:
        """Half the longer side."""
        center = self.center
        side_midpoints = (Point(self.north, center.lng), Point(center.lat, self.east))
        return max(compute_distance_m(center, midpoint) for midpoint in side_midpoints)

    def add_point(self, point: Point) -> None:
        self.south = min(self.south, point.lat)
        self.west = min(self.west, point.lng)
        self.north = max(self.north, point.lat)
        self.east = max(self.east, point.lng)

    def add_circle(self, center: Point, radius_m: float) -> None:
        lat_offset = radius_m / METRES_PER_DEGREE
        lng_offset = lat_offset / cos(radians(center.lat))
        self.add_point(Point(center.lat - lat_offset, center.lng - lng_offset))
        self.add_point(Point(center.lat + lat_offset, center.lng + lng_offset))

    def contains_point(self, point: HasCoordinates, margin_m: float) -> bool:
        nearest_point = Point(
            min(max(point.lat, self.south), self.north), min(max(point.lng, self.west), self.east)
        )
        return compute_distance_m(nearest_point, point) <= margin_m


def project_latitude(lat: float) -> float:
    """Return the Mercator y coordinate, in degrees."""
    return degrees(asinh(tan(radians(lat))))

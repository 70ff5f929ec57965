"""The road legs between consecutive points."""

from collections.abc import Sequence
from itertools import pairwise

from siteround.geo.routing.osrm import (
    NoRouteError,
    OsrmClient,
    OsrmJson,
    RequestTooBigError,
    is_off_road,
)
from siteround.geo.schemas import RouteLeg
from siteround.schemas import Coordinates

TIMEOUT_PER_POINT_S = 0.01
# continue_straight=False allows a U-turn at a stop, so that each leg equals its matrix cell.
ROUTE_OPTIONS = {"overview": "by_legs", "continue_straight": False}


def build_leg(osrm_leg: OsrmJson, travel_time_factor: float) -> RouteLeg:
    return RouteLeg(
        duration_s=round(osrm_leg["duration"] * travel_time_factor),
        distance_m=round(osrm_leg["distance"]),
        polyline=osrm_leg["geometry"],
    )


def compute_route_legs(
    osrm: OsrmClient, points: Sequence[Coordinates], travel_time_factor: float
) -> list[RouteLeg | None]:
    """Return None for a leg without a road route. Raise OsrmError when OSRM is unavailable."""
    if len(points) < 2:
        return []
    try:
        route = osrm.send_request("route", points, ROUTE_OPTIONS, len(points) * TIMEOUT_PER_POINT_S)
    except (NoRouteError, RequestTooBigError):
        # OSRM rejects the whole request, so bisection finds the parts that it accepts.
        if len(points) == 2:
            return [None]
        middle = len(points) // 2
        return [
            *compute_route_legs(osrm, points[: middle + 1], travel_time_factor),
            *compute_route_legs(osrm, points[middle:], travel_time_factor),
        ]
    osrm_legs = route["routes"][0]["legs"]
    return [
        None if any(map(is_off_road, waypoints)) else build_leg(osrm_leg, travel_time_factor)
        for osrm_leg, waypoints in zip(osrm_legs, pairwise(route["waypoints"]), strict=True)
    ]

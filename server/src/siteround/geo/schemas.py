from typing import Literal

from pydantic import Field

from siteround.schemas import ApiModel, Coordinates, Place

MAX_QUERY_COUNT = 500
MAX_POINT_COUNT = 1002

GeocodeStatus = Literal["ok", "ambiguous", "failed"]
GeocodeReasonCode = Literal[
    "multiple_matches",
    "near_match",
    "locality_mismatch",
    "number_missing",
    "outside_region",
    "number_not_found",
    "invalid_coordinates",
    "not_found",
    "no_region",
]


class GeocodeRequest(ApiModel):
    queries: list[str] = Field(max_length=MAX_QUERY_COUNT)
    near: Coordinates | None = Field(None, description="Ranks candidates; never changes a status")


class GeocodeReason(ApiModel):
    code: GeocodeReasonCode
    street: str | None = Field(description="Set for number_not_found and number_missing")
    house_number: str | None = Field(description="Set for number_not_found")


class GeocodeResult(ApiModel):
    status: GeocodeStatus
    candidates: list[Place]
    reason: GeocodeReason | None = Field(description="Null exactly when status is ok")


class GeocodeResponse(ApiModel):
    results: list[GeocodeResult]


class NearbyRequest(ApiModel):
    near: Coordinates | None = Field(None, description="Defaults to the centre of the region")


class Bounds(ApiModel):
    south: float
    west: float
    north: float
    east: float


class CoveredRegion(ApiModel):
    name: str
    bounds: Bounds


class NearbyResponse(ApiModel):
    region: CoveredRegion | None = Field(description="Null until a region is imported")
    places: list[Place] = Field(description="Addresses, nearest first")


class PointsRequest(ApiModel):
    points: list[Coordinates] = Field(max_length=MAX_POINT_COUNT)


class MatrixResponse(ApiModel):
    """Seconds and metres from row to column; null where no road route exists."""

    durations: list[list[int | None]]
    distances: list[list[int | None]]


class RouteLeg(ApiModel):
    duration_s: int
    distance_m: int
    polyline: str = Field(description="Encoded polyline with precision 5")


class RouteResponse(ApiModel):
    legs: list[RouteLeg | None] = Field(description="Null where no road route exists")

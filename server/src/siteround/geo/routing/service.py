"""Answers matrix and route requests without holding a database connection."""

from collections.abc import Sequence

from fastapi import Response
from sqlalchemy.orm import Session

from siteround.companies.models import Company
from siteround.geo.routing.legs import compute_route_legs
from siteround.geo.routing.matrix import compute_travel_matrix
from siteround.geo.routing.osrm import OsrmClient
from siteround.geo.schemas import RouteResponse
from siteround.schemas import Coordinates


def release_connection(session: Session) -> None:
    """End the authentication transaction, so that a slow OSRM cannot exhaust the pool."""
    session.commit()


def build_matrix_response(
    session: Session, osrm: OsrmClient, company: Company, points: Sequence[Coordinates]
) -> Response:
    release_connection(session)
    matrix = compute_travel_matrix(osrm, points, company.travel_time_factor)
    return Response(matrix.encode_json(), media_type="application/json")


def build_route_response(
    session: Session, osrm: OsrmClient, company: Company, points: Sequence[Coordinates]
) -> RouteResponse:
    release_connection(session)
    return RouteResponse(legs=compute_route_legs(osrm, points, company.travel_time_factor))

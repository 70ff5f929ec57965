"""Answers matrix and route requests on threads that no other route uses."""

from collections.abc import Callable, Sequence

from anyio import CapacityLimiter, to_thread
from fastapi import Response

from siteround.companies.models import Company
from siteround.geo.routing.legs import compute_route_legs
from siteround.geo.routing.matrix import compute_travel_matrix
from siteround.geo.routing.osrm import OsrmClient, OsrmError
from siteround.geo.schemas import RouteResponse
from siteround.schemas import Coordinates

MAX_PENDING_REQUEST_COUNT = 200


class RoutingService:
    def __init__(self, osrm: OsrmClient) -> None:
        self._osrm = osrm
        self._thread_limiter = CapacityLimiter(MAX_PENDING_REQUEST_COUNT)

    async def build_matrix_response(
        self, company: Company, points: Sequence[Coordinates]
    ) -> Response:
        factor = company.travel_time_factor
        body = await self._run_in_thread(
            lambda: compute_travel_matrix(self._osrm, points, factor).encode_json()
        )
        return Response(body, media_type="application/json")

    async def build_route_response(
        self, company: Company, points: Sequence[Coordinates]
    ) -> RouteResponse:
        factor = company.travel_time_factor
        legs = await self._run_in_thread(lambda: compute_route_legs(self._osrm, points, factor))
        return RouteResponse(legs=legs)

    async def _run_in_thread[Result](self, function: Callable[[], Result]) -> Result:
        if self._thread_limiter.available_tokens == 0:
            raise OsrmError(f"{MAX_PENDING_REQUEST_COUNT} requests are pending")
        return await to_thread.run_sync(function, limiter=self._thread_limiter)

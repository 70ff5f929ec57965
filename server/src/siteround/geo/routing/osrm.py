"""An HTTP client for OSRM's table and route services."""

from collections.abc import Sequence
from typing import Any, Literal, Self

import httpx2
import orjson

from siteround.errors import ServiceUnavailableError
from siteround.schemas import Coordinates

type OsrmJson = dict[str, Any]

CONNECT_TIMEOUT_S = 1
BASE_TIMEOUT_S = 3
# A further request waits for a connection, for at most BASE_TIMEOUT_S.
MAX_CONNECTION_COUNT = 16
# OSRM snaps a point to the nearest road at any distance.
MAX_SNAP_DISTANCE_M = 1000


class OsrmError(ServiceUnavailableError):
    def __init__(self, cause: str) -> None:
        super().__init__("routing_unavailable", f"The OSRM request failed: {cause}")


class RequestTooBigError(OsrmError):
    """The request exceeds OSRM's --max-table-size or --max-viaroute-size."""


class NoRouteError(OsrmError):
    """At least one leg of the requested route has no road connection."""


ERROR_TYPES = {"TooBig": RequestTooBigError, "NoRoute": NoRouteError}


def is_off_road(waypoint: OsrmJson) -> bool:
    snap_distance_m: float = waypoint["distance"]
    return snap_distance_m > MAX_SNAP_DISTANCE_M


class OsrmClient:
    """Thread-safe. Use it as a context manager to close its connections."""

    def __init__(self, osrm_url: str) -> None:
        self._http_client = httpx2.Client(
            base_url=osrm_url,
            # On a local network, compression takes longer than the transfer that it saves.
            headers={"Accept-Encoding": "identity"},
            # OSRM closes idle connections, which would fail a request that reuses one.
            limits=httpx2.Limits(max_connections=MAX_CONNECTION_COUNT, max_keepalive_connections=0),
            trust_env=False,
        )

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        self._http_client.close()

    def send_request(
        self,
        service: Literal["table", "route"],
        points: Sequence[Coordinates],
        options: OsrmJson,
        extra_timeout_s: float,
    ) -> OsrmJson:
        # POST keeps the coordinates out of URLs, which HTTP clients and proxies log.
        coordinates = [(point.lng, point.lat) for point in points]
        request_body = {"coordinates": coordinates, "generate_hints": False, **options}
        timeout = httpx2.Timeout(
            BASE_TIMEOUT_S, connect=CONNECT_TIMEOUT_S, read=BASE_TIMEOUT_S + extra_timeout_s
        )
        try:
            response = self._http_client.post(
                f"/{service}/v1/driving", json=request_body, timeout=timeout
            )
            response_body: OsrmJson = orjson.loads(response.content)
        except (httpx2.HTTPError, orjson.JSONDecodeError) as error:
            raise OsrmError(type(error).__name__) from error
        code = response_body.get("code", f"HTTP {response.status_code}")
        if code != "Ok":
            raise ERROR_TYPES.get(code, OsrmError)(code)
        return response_body

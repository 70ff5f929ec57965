"""Travel times and distances between all pairs of points."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import orjson
from numpy.typing import NDArray

from siteround.geo.routing.osrm import OsrmClient, OsrmJson, RequestTooBigError, is_off_road
from siteround.schemas import Coordinates

type FloatArray = NDArray[np.float64]

TIMEOUT_PER_CELL_S = 0.00001


@dataclass(frozen=True)
class TravelMatrix:
    """Whole seconds and metres from row to column; NaN where no road route exists."""

    durations: FloatArray
    distances: FloatArray

    def encode_json(self) -> bytes:
        # orjson writes NaN as null, and a whole float with the suffix ".0".
        return orjson.dumps(self, option=orjson.OPT_SERIALIZE_NUMPY).replace(b".0", b"")


def fetch_block(
    osrm: OsrmClient, sources: Sequence[Coordinates], destinations: Sequence[Coordinates]
) -> FloatArray:
    """Return durations and distances, with shape (2, len(sources), len(destinations))."""
    points = sources
    options: OsrmJson = {"annotations": ["duration", "distance"]}
    # OSRM requires at least two coordinates.
    if sources != destinations or len(sources) == 1:
        points = [*sources, *destinations]
        options["sources"] = list(range(len(sources)))
        options["destinations"] = list(range(len(sources), len(points)))
    extra_timeout_s = len(sources) * len(destinations) * TIMEOUT_PER_CELL_S
    table = osrm.send_request("table", points, options, extra_timeout_s)

    block = np.array([table["durations"], table["distances"]], dtype=np.float64)
    block[:, [is_off_road(waypoint) for waypoint in table["sources"]], :] = np.nan
    block[:, :, [is_off_road(waypoint) for waypoint in table["destinations"]]] = np.nan
    return block


def fetch_table(osrm: OsrmClient, points: Sequence[Coordinates], block_size: int) -> FloatArray:
    """Assemble the table from blocks, halving `block_size` until OSRM accepts it."""
    groups = [points[start : start + block_size] for start in range(0, len(points), block_size)]
    try:
        return np.block(
            [[fetch_block(osrm, rows, columns) for columns in groups] for rows in groups]
        )
    except RequestTooBigError:
        if block_size == 1:
            raise
        return fetch_table(osrm, points, (block_size + 1) // 2)


def compute_travel_matrix(
    osrm: OsrmClient, points: Sequence[Coordinates], travel_time_factor: float
) -> TravelMatrix:
    """Accept any number of points. Raise OsrmError when OSRM is unavailable."""
    if not points:
        return TravelMatrix(np.empty((0, 0)), np.empty((0, 0)))
    durations, distances = fetch_table(osrm, points, block_size=len(points))
    matrix = TravelMatrix(np.rint(durations * travel_time_factor), np.rint(distances))
    for values in (matrix.durations, matrix.distances):
        np.fill_diagonal(values, 0)
        # OSRM can report a small negative distance between points on one road segment.
        values[values <= 0] = 0
    return matrix

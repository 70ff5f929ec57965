"""The solver's input. Times are in seconds since the departure from the start."""

from dataclasses import dataclass, replace
from typing import Self

import numpy as np
from numpy.typing import NDArray


@dataclass(frozen=True)
class Visit:
    dwell_s: int
    earliest_arrival_s: int
    latest_arrival_s: int


@dataclass(frozen=True)
class Problem:
    visits: list[Visit]
    # Index 0 is the start, and index i + 1 is visits[i].
    travel_durations_s: NDArray[np.int64]
    route_count: int
    shift_duration_s: int
    max_stops_per_route: int

    def get_round_trip_duration(self, visit_index: int) -> int:
        location = visit_index + 1
        return int(self.travel_durations_s[0, location] + self.travel_durations_s[location, 0])

    def get_single_visit_workload(self, visit_index: int) -> int:
        return self.get_round_trip_duration(visit_index) + self.visits[visit_index].dwell_s

    def select_visits(self, visit_indexes: list[int]) -> Self:
        locations = [0, *(index + 1 for index in visit_indexes)]
        return replace(
            self,
            visits=[self.visits[index] for index in visit_indexes],
            travel_durations_s=self.travel_durations_s[np.ix_(locations, locations)],
        )

from itertools import chain, pairwise

import numpy as np
import pytest

from siteround.dispatch.planner import compute_plan
from siteround.dispatch.schemas import DispatchRequest
from tests.dispatch.builders import build_dispatch_request, build_dispatch_stop


def build_uniform_durations(stop_count):
    """Every leg takes 5 minutes."""
    return 300 * (1 - np.eye(stop_count + 1))


def build_grid_durations(stop_count):
    points = np.random.default_rng(1).integers(0, 900, (stop_count + 1, 2))
    return np.abs(points[:, None] - points).sum(axis=2).astype(float)


def plan_stops(stops, durations=None, stop_limit=200, **overrides):
    request = DispatchRequest.model_validate(build_dispatch_request(stops, **overrides))
    durations = build_uniform_durations(len(stops)) if durations is None else durations
    return compute_plan(request, durations, stop_limit, lambda _: None)


def get_routes(plan):
    return [route.stop_indexes for route in plan.routes]


def get_route_lengths(plan):
    return sorted(len(route) for route in get_routes(plan))


def get_reasons(plan):
    return [stop.reason for stop in plan.unassigned_stops]


def test_work_that_fits_one_member_is_shared_by_all():
    plan = plan_stops([build_dispatch_stop()] * 12, member_count=4)

    assert get_route_lengths(plan) == [3, 3, 3, 3]


def test_each_stop_is_placed_once():
    plan = plan_stops([build_dispatch_stop()] * 30, build_grid_durations(30), member_count=3)

    assert sorted(chain(*get_routes(plan))) == list(range(30))


def test_route_durations_are_within_15_percent():
    durations = build_grid_durations(40)

    plan = plan_stops([build_dispatch_stop(dwellMin=10)] * 40, durations, member_count=4)

    route_durations = [
        600 * len(route) + sum(durations[a + 1, b + 1] for a, b in pairwise([-1, *route, -1]))
        for route in get_routes(plan)
    ]
    assert max(route_durations) <= 1.15 * min(route_durations)


def test_balance_counts_dwell_time_instead_of_stops():
    stops = [build_dispatch_stop(dwellMin=85)] + [build_dispatch_stop(dwellMin=10)] * 6

    assert get_route_lengths(plan_stops(stops)) == [1, 6]


def test_one_very_long_visit_does_not_prevent_sharing_the_others():
    stops = [build_dispatch_stop(dwellMin=300)] + [build_dispatch_stop(dwellMin=10)] * 6

    assert get_route_lengths(plan_stops(stops, member_count=3)) == [1, 3, 3]


def test_waiting_for_a_window_does_not_attract_the_other_stops():
    stops = [build_dispatch_stop(windowStart="15:00")] + [build_dispatch_stop()] * 8

    assert get_route_lengths(plan_stops(stops, member_count=3)) == [3, 3, 3]


def test_members_beyond_the_stop_count_get_an_empty_route():
    plan = plan_stops([build_dispatch_stop()] * 2, member_count=3)

    assert get_route_lengths(plan) == [0, 1, 1]


def test_windows_decide_the_order():
    stops = [
        build_dispatch_stop(windowStart="13:00"),
        build_dispatch_stop(windowEnd="08:30"),
        build_dispatch_stop(windowStart="10:00", windowEnd="10:30"),
    ]

    assert get_routes(plan_stops(stops, member_count=1)) == [[1, 2, 0]]


@pytest.mark.parametrize(("returns_to_start", "stop_count"), [(True, 3), (False, 4)])
def test_the_return_leg_counts_only_on_a_round_trip(returns_to_start, stop_count):
    plan = plan_stops(
        [build_dispatch_stop()] * 5,
        member_count=1,
        latestFinishTime="09:00",
        returnsToStart=returns_to_start,
    )

    assert get_route_lengths(plan) == [stop_count]


def test_stops_at_the_start_with_no_dwell_are_placed():
    plan = plan_stops([build_dispatch_stop(dwellMin=0)] * 3, np.zeros((4, 4)))

    assert sorted(chain(*get_routes(plan))) == [0, 1, 2]


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"windowStart": "06:00", "windowEnd": "07:00"}, "window_outside_hours"),
        ({"windowEnd": "08:04"}, "window_outside_hours"),
        ({"windowStart": "15:50"}, "window_outside_hours"),
        ({"windowStart": "18:00"}, "window_outside_hours"),
        ({"dwellMin": 480}, "visit_too_long"),
    ],
)
def test_a_stop_that_cannot_fit_alone_is_listed_with_its_reason(fields, reason):
    plan = plan_stops([build_dispatch_stop(**fields), build_dispatch_stop()], member_count=1)

    assert (get_routes(plan), get_reasons(plan)) == ([[1]], [reason])


def test_a_stop_without_a_road_route_is_listed():
    plan = plan_stops([build_dispatch_stop()], np.array([[0, np.nan], [np.nan, 0]]))

    assert get_reasons(plan) == ["no_road_route"]


def test_stops_beyond_the_stop_limit_are_listed():
    plan = plan_stops([build_dispatch_stop()] * 7, stop_limit=3)

    assert (get_route_lengths(plan), get_reasons(plan)) == ([3, 3], ["stop_limit"])


def test_stops_beyond_the_working_hours_are_listed():
    plan = plan_stops([build_dispatch_stop()] * 7, latestFinishTime="09:00")

    assert (get_route_lengths(plan), get_reasons(plan)) == ([3, 3], ["hours_exceeded"])


def test_a_window_that_no_member_is_free_for_is_listed():
    plan = plan_stops([build_dispatch_stop(windowStart="09:00", windowEnd="09:10")] * 3)

    assert get_reasons(plan) == ["window_conflict"]

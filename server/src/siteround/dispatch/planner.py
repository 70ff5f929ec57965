"""Turns a request and its travel times into a plan, with a reason for each stop left out."""

from itertools import chain, zip_longest

import numpy as np

from siteround.dispatch.problem import Problem, Visit
from siteround.dispatch.schemas import (
    DispatchPlan,
    DispatchRequest,
    DispatchStop,
    PlannedRoute,
    UnassignedReason,
    UnassignedStop,
)
from siteround.dispatch.solver import ProgressCallback, solve_problem
from siteround.geo.routing.matrix import FloatArray

# Longer than any shift, so no route uses a pair of stops that no road connects.
NO_ROUTE_DURATION_S = 24 * 3600


def parse_wall_clock_time(time: str) -> int:
    return int(time[:2]) * 3600 + int(time[3:]) * 60


def compute_elapsed_seconds(request: DispatchRequest, time: str) -> int:
    return parse_wall_clock_time(time) - parse_wall_clock_time(request.departure_time)


def build_visit(request: DispatchRequest, stop: DispatchStop) -> Visit:
    window_start = max(stop.window_start or request.departure_time, request.departure_time)
    window_end = stop.window_end or request.latest_finish_time
    return Visit(
        dwell_s=stop.dwell_min * 60,
        earliest_arrival_s=compute_elapsed_seconds(request, window_start),
        latest_arrival_s=compute_elapsed_seconds(request, window_end),
    )


def build_problem(request: DispatchRequest, durations_s: FloatArray, stop_limit: int) -> Problem:
    travel_durations_s = np.nan_to_num(durations_s, nan=NO_ROUTE_DURATION_S).astype(np.int64)
    if not request.returns_to_start:
        travel_durations_s[:, 0] = 0
    return Problem(
        visits=[build_visit(request, stop) for stop in request.stops],
        travel_durations_s=travel_durations_s,
        route_count=len(request.member_ids),
        shift_duration_s=compute_elapsed_seconds(request, request.latest_finish_time),
        max_stops_per_route=stop_limit,
    )


def find_infeasibility(problem: Problem, visit_index: int) -> UnassignedReason | None:
    """Return why the visit does not fit even as the only one of a route."""
    visit = problem.visits[visit_index]
    outbound_s = problem.travel_durations_s[0, visit_index + 1]
    return_s = problem.travel_durations_s[visit_index + 1, 0]
    last_possible_arrival_s = problem.shift_duration_s - return_s - visit.dwell_s
    if NO_ROUTE_DURATION_S in (outbound_s, return_s):
        return "no_road_route"
    if outbound_s > last_possible_arrival_s:
        return "visit_too_long"
    first_possible_arrival_s = max(outbound_s, visit.earliest_arrival_s)
    if first_possible_arrival_s > min(visit.latest_arrival_s, last_possible_arrival_s):
        return "window_outside_hours"
    return None


def get_shortage_reason(stop: DispatchStop, are_routes_full: bool) -> UnassignedReason:
    if are_routes_full:
        return "stop_limit"
    return "window_conflict" if stop.window_start or stop.window_end else "hours_exceeded"


def compute_plan(
    request: DispatchRequest,
    durations_s: FloatArray,
    stop_limit: int,
    report_progress: ProgressCallback,
) -> DispatchPlan:
    """`durations_s` covers the start, then the stops. NaN marks a pair without a road route."""
    problem = build_problem(request, durations_s, stop_limit)
    infeasibilities = [find_infeasibility(problem, index) for index in range(len(request.stops))]
    feasible_indexes = [index for index, reason in enumerate(infeasibilities) if reason is None]
    routes = [
        [feasible_indexes[visit_index] for visit_index in route]
        for route in solve_problem(problem.select_visits(feasible_indexes), report_progress)
    ]
    assigned_indexes = set(chain(*routes))
    are_routes_full = len(assigned_indexes) == problem.route_count * stop_limit
    return DispatchPlan(
        routes=[
            PlannedRoute(member_id=member_id, stop_indexes=route or [])
            for member_id, route in zip_longest(request.member_ids, routes)
        ],
        unassigned_stops=[
            UnassignedStop(
                stop_index=index,
                reason=infeasibilities[index] or get_shortage_reason(stop, are_routes_full),
            )
            for index, stop in enumerate(request.stops)
            if index not in assigned_indexes
        ],
    )

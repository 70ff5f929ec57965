"""Splits visits into balanced routes with PyVRP.

PyVRP minimizes total cost, which fills as few routes as possible. The first search therefore only
decides which visits fit. Each later search keeps those visits, and confines the routes to a band
around the mean workload of the previous solution. A route's workload is its travel time plus its
dwell time, and is what PyVRP calls distance.
"""

from collections.abc import Callable, Collection
from functools import partial
from itertools import chain, count
from statistics import median

import numpy as np
import pyvrp

from siteround.dispatch.problem import Problem

SEARCH_COUNT = 5
# A limit in iterations instead of seconds gives equal routes for equal input.
ITERATIONS_PER_SEARCH = 500
# The half-width of the band, as a fraction of the mean workload.
WORKLOAD_TOLERANCE = 0.04
# The extra cost of a second above the band's lower edge. It moves work to the routes below.
OVERTIME_COST = 50

type ProgressCallback = Callable[[float], None]
type Routes = list[list[int]]


def compute_prize(problem: Problem) -> int:
    """Return more than the cost that any one visit can add to a solution."""
    return (problem.shift_duration_s + 1) * (1 + OVERTIME_COST)


def build_clients(problem: Problem, required_indexes: Collection[int]) -> list[pyvrp.Client]:
    return [
        pyvrp.Client(
            location=index + 1,
            delivery=[1],
            service_duration=visit.dwell_s,
            tw_early=visit.earliest_arrival_s,
            tw_late=visit.latest_arrival_s,
            prize=compute_prize(problem),
            required=index in required_indexes,
        )
        for index, visit in enumerate(problem.visits)
    ]


def build_problem_data(problem: Problem) -> pyvrp.ProblemData:
    workloads_s = problem.travel_durations_s.copy()
    workloads_s[:, 1:] += [visit.dwell_s for visit in problem.visits]
    np.fill_diagonal(workloads_s, 0)
    vehicle_type = pyvrp.VehicleType(
        num_available=problem.route_count,
        capacity=[problem.max_stops_per_route],
        tw_late=problem.shift_duration_s,
        start_late=0,
    )
    return pyvrp.ProblemData(
        # The search reads only the matrices, not the coordinates.
        locations=[pyvrp.Location(0, 0)] * len(workloads_s),
        clients=build_clients(problem, required_indexes=()),
        depots=[pyvrp.Depot(location=0)],
        vehicle_types=[vehicle_type],
        # PyVRP's stubs pass the dtype as the shape parameter of ndarray.
        distance_matrices=[workloads_s],  # type: ignore[list-item]
        duration_matrices=[problem.travel_durations_s],  # type: ignore[list-item]
    )


def list_routes(solution: pyvrp.Solution) -> Routes:
    return [
        [activity.idx for activity in route if activity.is_client()] for route in solution.routes()
    ]


def estimate_mean_workload(problem: Problem, solution: pyvrp.Solution, visited: set[int]) -> float:
    """Return the workload of each route if the work were shared equally."""
    route_count = min(problem.route_count, len(visited))
    # Each route that `solution` leaves empty will add one trip from the start and back.
    round_trip_s = median(map(problem.get_round_trip_duration, visited))
    total_workload_s = solution.distance() + (route_count - solution.num_routes()) * round_trip_s
    # A visit that exceeds the mean by itself takes a whole route.
    for workload_s in sorted(map(problem.get_single_visit_workload, visited), reverse=True):
        if route_count > 1 and workload_s > total_workload_s / route_count:
            total_workload_s -= workload_s
            route_count -= 1
    return max(0, total_workload_s / route_count)


def add_workload_band(
    problem: Problem, data: pyvrp.ProblemData, solution: pyvrp.Solution, margin_factor: int
) -> pyvrp.ProblemData:
    visited = set(chain(*list_routes(solution)))
    mean_workload_s = estimate_mean_workload(problem, solution, visited)
    longest_visit_s = max(map(problem.get_single_visit_workload, visited))
    # Routes cannot differ by less than a whole visit.
    half_visit_s = solution.distance() / solution.num_clients() / 2
    margin_s = max(mean_workload_s * WORKLOAD_TOLERANCE, half_visit_s) * margin_factor
    vehicle_type = data.vehicle_type(0).replace(
        max_distance=max(round(mean_workload_s + margin_s), longest_visit_s),
        shift_duration=round(mean_workload_s * (1 - WORKLOAD_TOLERANCE)),
        max_overtime=problem.shift_duration_s,
        unit_overtime_cost=OVERTIME_COST,
    )
    clients = build_clients(problem, required_indexes=visited)
    return data.replace(clients=clients, vehicle_types=[vehicle_type])


def run_search(
    problem: Problem, data: pyvrp.ProblemData, routes: Routes, report_progress: ProgressCallback
) -> pyvrp.Solution:
    iteration_indexes = count()

    def should_stop(best_cost: float) -> bool:
        fraction = next(iteration_indexes) / ITERATIONS_PER_SEARCH
        report_progress(fraction)
        return fraction >= 1

    # Penalties start at half of the maximum, so one second of lateness outweighs a prize.
    penalty = pyvrp.PenaltyParams(max_penalty=4 * compute_prize(problem))
    return pyvrp.solve(
        data,
        should_stop,
        collect_stats=False,
        params=pyvrp.SolveParams(penalty=penalty),
        initial_solution=pyvrp.Solution(data, routes),
    ).best


def solve_problem(problem: Problem, report_progress: ProgressCallback) -> Routes:
    """Return the non-empty routes, as indexes of `problem.visits`. Each visit must fit alone.

    An exception from `report_progress` ends the search.
    """
    if not problem.visits:
        return []

    def report_search_progress(search_index: int, fraction: float) -> None:
        report_progress((search_index + fraction) / SEARCH_COUNT)

    data = build_problem_data(problem)
    solution = run_search(problem, data, [], partial(report_search_progress, 0))
    margin_factor = 1
    for search_index in range(1, SEARCH_COUNT):
        candidate = run_search(
            problem,
            add_workload_band(problem, data, solution, margin_factor),
            list_routes(solution),
            partial(report_search_progress, search_index),
        )
        if candidate.is_feasible():
            solution = candidate
        else:
            # Time windows or a long visit rule out a band this narrow.
            margin_factor *= 4
    return list_routes(solution)

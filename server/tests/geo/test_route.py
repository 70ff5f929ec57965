import pytest

from tests.geo.support import (
    BULEVARDI_8,
    ISLAND_POINTS,
    KAIVOKATU_1,
    OUTSIDE_REGION,
    VILHONKATU_6,
    fetch_legs,
    fetch_matrix,
)


def test_leg_has_a_duration_a_distance_and_a_polyline(create_routing_client, islands_osrm_url):
    legs = fetch_legs(create_routing_client(islands_osrm_url), ISLAND_POINTS[:2])

    assert legs == [{"durationS": 80, "distanceM": 558, "polyline": "_wemJ_yqwC?o}@"}]


def test_legs_equal_their_matrix_cells(routing_client):
    points = [KAIVOKATU_1, BULEVARDI_8, VILHONKATU_6]
    durations = fetch_matrix(routing_client, points)["durations"]

    legs = fetch_legs(routing_client, points)

    assert [leg["durationS"] for leg in legs] == [durations[0][1], durations[1][2]]


def test_travel_time_factor_scales_only_the_duration(create_routing_client, helsinki_osrm_url):
    client = create_routing_client(helsinki_osrm_url, travel_time_factor=2)

    [leg] = fetch_legs(client, [KAIVOKATU_1, BULEVARDI_8])

    assert (leg["durationS"], leg["distanceM"]) == (514, 1248)


def test_only_the_legs_of_a_point_far_from_any_road_are_null(routing_client):
    points = [KAIVOKATU_1, BULEVARDI_8, OUTSIDE_REGION, BULEVARDI_8, KAIVOKATU_1]

    legs = fetch_legs(routing_client, points)

    assert [leg and leg["durationS"] for leg in legs] == [257, None, None, 268]


def test_only_the_leg_between_unconnected_roads_is_null(create_routing_client, islands_osrm_url):
    legs = fetch_legs(create_routing_client(islands_osrm_url), ISLAND_POINTS)

    assert [leg and leg["distanceM"] for leg in legs] == [558, None, 557]


def test_route_beyond_the_osrm_limit_is_assembled_from_parts(routing_client):
    legs = fetch_legs(routing_client, [KAIVOKATU_1, BULEVARDI_8] * 501)

    assert [leg["durationS"] for leg in legs] == [257, 268] * 500 + [257]


@pytest.mark.parametrize(("point_count", "expected"), [(0, []), (1, []), (3, [0, 0])])
def test_identical_points_have_zero_legs(routing_client, point_count, expected):
    legs = fetch_legs(routing_client, [KAIVOKATU_1] * point_count)

    assert [leg["distanceM"] for leg in legs] == expected

import json

import pytest

from siteround.geo.routing.matrix import compute_travel_matrix
from siteround.geo.routing.osrm import OsrmClient
from siteround.schemas import Coordinates
from tests.geo.support import (
    BULEVARDI_8,
    ISLAND_POINTS,
    KAIVOKATU_1,
    OUTSIDE_REGION,
    build_grid_points,
    fetch_matrix,
    run_osrm,
)


def test_matrix_has_whole_road_seconds_and_metres(routing_client):
    response = routing_client.post("/matrix", json={"points": [KAIVOKATU_1, BULEVARDI_8]})

    assert response.text == '{"durations":[[0,257],[268,0]],"distances":[[0,1248],[1550,0]]}'


def test_travel_time_factor_scales_only_durations(create_routing_client, helsinki_osrm_url):
    client = create_routing_client(helsinki_osrm_url, travel_time_factor=2)

    matrix = fetch_matrix(client, [KAIVOKATU_1, BULEVARDI_8])

    assert (matrix["durations"][0][1], matrix["distances"][0][1]) == (514, 1248)


def test_point_far_from_any_road_has_null_cells(routing_client):
    matrix = fetch_matrix(routing_client, [KAIVOKATU_1, BULEVARDI_8, OUTSIDE_REGION])

    assert matrix == {
        "durations": [[0, 257, None], [268, 0, None], [None, None, 0]],
        "distances": [[0, 1248, None], [1550, 0, None], [None, None, 0]],
    }


def test_unconnected_roads_have_null_cells(create_routing_client, islands_osrm_url):
    matrix = fetch_matrix(create_routing_client(islands_osrm_url), ISLAND_POINTS)

    assert matrix["distances"][0] == [0, 558, None, None]


@pytest.mark.parametrize(("point_count", "expected"), [(0, []), (1, [[0]]), (2, [[0, 0], [0, 0]])])
def test_identical_points_have_zero_cells(routing_client, point_count, expected):
    matrix = fetch_matrix(routing_client, [KAIVOKATU_1] * point_count)

    assert matrix == {"durations": expected, "distances": expected}


def test_matrix_from_blocks_equals_the_matrix_from_one_request(routing_client, helsinki_graph_path):
    points = build_grid_points(202)
    with run_osrm(helsinki_graph_path, "--max-table-size=202") as url, OsrmClient(url) as osrm:
        expected = compute_travel_matrix(osrm, [Coordinates(**point) for point in points], 1)

    matrix = fetch_matrix(routing_client, points)

    assert matrix == json.loads(expected.encode_json())


def test_service_accepts_more_points_than_the_route(helsinki_osrm_url):
    points = [
        Coordinates(**point) for point in [KAIVOKATU_1, *build_grid_points(1001), BULEVARDI_8]
    ]

    with OsrmClient(helsinki_osrm_url) as osrm:
        matrix = compute_travel_matrix(osrm, points, travel_time_factor=1)

    assert matrix.durations[0, 1002] == 257


def test_matrix_is_compressed(routing_client):
    response = routing_client.post("/matrix", json={"points": build_grid_points(20)})

    assert response.headers["Content-Encoding"] == "gzip"

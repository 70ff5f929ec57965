from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from siteround.geo.importing.service import import_region
from tests.geo.support import ISLAND_POINTS, build_road_graph, run_osrm, write_extract


@pytest.fixture
def device_client(client, factory):
    client.headers.update(factory.build_auth_headers(factory.create_device()))
    return client


@pytest.fixture
def geocode_text(device_client):
    def geocode_text(query, near=None):
        response = device_client.post("/geocode", json={"queries": [query], "near": near})
        return response.raise_for_status().json()["results"][0]

    return geocode_text


@pytest.fixture
def import_nodes(session, tmp_path):
    def import_nodes(nodes, ways=()):
        import_region(session, write_extract(tmp_path / "nodes.osm.pbf", nodes, ways))
        session.commit()

    return import_nodes


@pytest.fixture(scope="session")
def islands_osrm_url(tmp_path_factory):
    """An OSRM with two unconnected roads: ISLAND_POINTS[:2] and ISLAND_POINTS[2:]."""
    directory = tmp_path_factory.mktemp("osrm")
    nodes = [(point["lat"], point["lng"], {}) for point in ISLAND_POINTS]
    ways = [([1, 2], {"highway": "residential"}), ([3, 4], {"highway": "residential"})]
    extract_path = write_extract(directory / "islands.osm.pbf", nodes, ways)
    with run_osrm(build_road_graph(extract_path, directory)) as url:
        yield url


@pytest.fixture
def create_routing_client(app, factory):
    """Return a factory of linked clients. The API reads `osrm_url` at startup."""
    with ExitStack() as stack:

        def create_routing_client(osrm_url, **company_overrides):
            app.state.settings.osrm_url = osrm_url
            member = factory.create_member(factory.create_company(**company_overrides))
            headers = factory.build_auth_headers(factory.create_device(member))
            return stack.enter_context(TestClient(app, headers=headers))

        yield create_routing_client


@pytest.fixture
def routing_client(create_routing_client, helsinki_osrm_url):
    return create_routing_client(helsinki_osrm_url)

from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.orm import Session

from siteround.database import create_database_engine
from siteround.geo.importing.service import REGION_MODELS, import_region
from tests.geo.support import (
    HELSINKI_EXTRACT,
    ISLAND_POINTS,
    build_road_graph,
    run_osrm,
    write_extract,
)

TABLE_NAMES = [model.__tablename__ for model in REGION_MODELS]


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
def helsinki_snapshot(database_url):
    """Import the extract once, and keep copies of its tables in the schema "helsinki"."""
    engine = create_database_engine(database_url)
    with Session(engine) as session, session.begin():
        import_region(session, HELSINKI_EXTRACT)
        session.flush()
        session.execute(text("CREATE SCHEMA helsinki"))
        for name in TABLE_NAMES:
            session.execute(text(f"CREATE TABLE helsinki.{name} AS TABLE {name}"))
            session.execute(text(f"TRUNCATE {name}"))
    engine.dispose()


@pytest.fixture
def helsinki_region(helsinki_snapshot, session):
    for name in TABLE_NAMES:
        session.execute(text(f"INSERT INTO {name} TABLE helsinki.{name}"))
    session.commit()


@pytest.fixture(scope="session")
def helsinki_graph_path(tmp_path_factory):
    return build_road_graph(HELSINKI_EXTRACT, tmp_path_factory.mktemp("osrm"))


@pytest.fixture(scope="session")
def helsinki_osrm_url(helsinki_graph_path):
    with run_osrm(helsinki_graph_path) as url:
        yield url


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

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from siteround.database import create_database_engine
from siteround.geo.importing.service import REGION_MODELS, import_region
from tests.geo.support import HELSINKI_EXTRACT, build_road_graph, run_osrm

TABLE_NAMES = [model.__tablename__ for model in REGION_MODELS]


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

import os
from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text
from typer.testing import CliRunner

from siteround import cli
from siteround.database import Base, create_database_engine, run_migrations
from siteround.main import create_app
from siteround.settings import Settings
from tests.factories import Factory
from tests.mailbox import Mailbox

pytest_plugins = ["tests.phone_fixtures", "tests.region_fixtures"]


@pytest.fixture(scope="session")
def database_url():
    """Create a migrated database on the server that DATABASE_URL names, and drop it afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///siteround"))
    database_name = f"siteround_test_{uuid4().hex[:8]}"
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    engine = create_database_engine(maintenance_url)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        options = "TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'"
        connection.execute(text(f"CREATE DATABASE {database_name} {options}"))
        try:
            run_migrations(url)
            yield url
        finally:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
    engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path, monkeypatch):
    """Settings from the environment, so that CLI commands and tasks read the same values."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "test-secret-key-with-at-least-32-characters")
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
    monkeypatch.setenv("CELERY_BROKER_URL", "memory://")
    return Settings()


@pytest.fixture
def app(settings):
    app = create_app(settings)
    yield app
    with app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    app.state.engine.dispose()


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def session(app):
    with app.state.session_factory() as session:
        yield session


@pytest.fixture
def factory(app, session):
    return Factory(app, session)


@pytest.fixture
def admin(factory):
    return factory.create_admin(email="admin@example.com")


@pytest.fixture
def member(factory, admin):
    return factory.create_member(admin.company, name="Aino", email="aino@example.com")


@pytest.fixture
def admin_client(factory, admin):
    return factory.create_admin_client(admin)


@pytest.fixture
def console_client(factory):
    return factory.create_console_client()


@pytest.fixture
def run_cli(app):
    return lambda command_line: CliRunner().invoke(cli.app, command_line, catch_exceptions=False)


@pytest.fixture
def mailbox(app, free_tcp_port, monkeypatch):
    """A local SMTP server that the mail tasks deliver to."""
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(free_tcp_port))
    monkeypatch.setenv("SMTP_STARTTLS", "false")
    mailbox = Mailbox(app.state.celery)
    controller = Controller(mailbox, hostname="127.0.0.1", port=free_tcp_port)
    controller.start()
    yield mailbox
    controller.stop()

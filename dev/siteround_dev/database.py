"""Prepares or drops the database that DATABASE_URL names."""

import hashlib
import sys
from pathlib import Path

import psycopg
import typer
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import text
from sqlalchemy.orm import Session

from siteround.database import run_migrations
from siteround.errors import ApiError
from siteround.geo.importing.service import import_region
from siteround.runtime import open_transaction
from siteround.settings import Settings
from siteround_dev.seed import seed_demo_if_absent

CREATE_DATABASE = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C.UTF-8'")
DROP_DATABASE = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=10)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL: start it or set DATABASE_URL ({reason}).")


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(CREATE_DATABASE.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            sys.exit(f"PostgreSQL role {connection.info.user} needs the CREATEDB privilege.")


def import_extract_if_changed(session: Session, extract_path: Path) -> None:
    """The hash of the imported extract is kept as the comment of Alembic's table."""
    with extract_path.open("rb") as extract:
        extract_hash = hashlib.file_digest(extract, "sha256").hexdigest()
    if session.scalar(text("SELECT obj_description('alembic_version'::regclass)")) != extract_hash:
        import_region(session, extract_path)
        session.execute(text(f"COMMENT ON TABLE alembic_version IS '{extract_hash}'"))


@app.command("prepare")
def prepare_database(extract_path: Path) -> None:
    """Create and migrate the database, import the extract's addresses and seed the demo."""
    settings = Settings()
    create_database_if_absent(settings.database_url)
    run_migrations(settings.database_url)
    try:
        with open_transaction(settings) as session:
            import_extract_if_changed(session, extract_path)
            seed_demo_if_absent(session, settings)
    except ApiError as error:
        sys.exit(error.message)


@app.command("drop")
def drop_database() -> None:
    database_url = Settings().database_url
    with connect_to_server(database_url) as connection:
        connection.execute(DROP_DATABASE.format(sql.Identifier(get_database_name(database_url))))


if __name__ == "__main__":
    app()

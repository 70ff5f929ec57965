"""Settings and transactions for code that runs outside a request: the CLI and Celery tasks."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from siteround.database import create_database_engine, create_session_factory
from siteround.settings import Settings


@contextmanager
def open_transaction(settings: Settings) -> Iterator[Session]:
    engine = create_database_engine(settings.database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    finally:
        engine.dispose()

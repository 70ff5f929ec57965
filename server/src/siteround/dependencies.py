"""FastAPI dependencies that every domain package uses."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from siteround.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def open_request_transaction(connection: HTTPConnection) -> Iterator[Session]:
    with connection.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
# scope="function" commits the transaction before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_request_transaction, scope="function")]

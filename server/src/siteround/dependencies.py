"""FastAPI dependencies that every domain package uses."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from siteround.settings import Settings
from siteround.transactions import get_transaction_semaphore


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def acquire_transaction_semaphore() -> AsyncIterator[None]:
    async with get_transaction_semaphore():
        yield


def open_request_transaction(
    connection: HTTPConnection,
    _: Annotated[None, Depends(acquire_transaction_semaphore, scope="function")],
) -> Iterator[Session]:
    with connection.app.state.session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
# scope="function" commits the transaction before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_request_transaction, scope="function")]

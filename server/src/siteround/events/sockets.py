"""Sends a subscription's events over a WebSocket."""

import asyncio
import time
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

from fastapi import WebSocket, WebSocketDisconnect
from sqlalchemy.exc import OperationalError
from starlette.status import WS_1013_TRY_AGAIN_LATER

from siteround.errors import ApiError
from siteround.events.hub import Subscription
from siteround.events.schemas import JobEvent

REAUTHENTICATION_INTERVAL_SECONDS = 300
# A refused socket closes with this code plus the HTTP status, such as 4401.
CLOSE_CODE_BASE = 4000

type Authenticator = Callable[[], Awaitable[object]]


@asynccontextmanager
async def accept_socket(websocket: WebSocket) -> AsyncIterator[None]:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            yield
        except ApiError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.code)
        except OperationalError:
            await websocket.close(WS_1013_TRY_AGAIN_LATER, "database_unavailable")


async def send_events(
    websocket: WebSocket, subscription: Subscription, authenticate: Authenticator
) -> None:
    """Every revocation publishes a company event, which triggers the check. Expiry does not."""
    authenticated_at = time.monotonic()
    while True:
        events = await subscription.wait_for_events()
        is_check_due = time.monotonic() - authenticated_at > REAUTHENTICATION_INTERVAL_SECONDS
        if is_check_due or not all(isinstance(event, JobEvent) for event in events):
            await authenticate()
            authenticated_at = time.monotonic()
        for event in events:
            await websocket.send_text(event.model_dump_json())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def stream_events(
    websocket: WebSocket, subscription: Subscription, authenticate: Authenticator
) -> None:
    """Return when the client disconnects. Raise what `authenticate` raises."""
    try:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_events(websocket, subscription, authenticate))
            await wait_for_disconnect(websocket)
            sender.cancel()
    except ExceptionGroup as group:
        raise group.exceptions[0] from None

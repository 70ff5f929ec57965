import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial

from fastapi import APIRouter, FastAPI, WebSocket
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import ValidationError

from siteround.auth.dependencies import authenticate_admin_websocket, authenticate_device
from siteround.dependencies import AppSettings
from siteround.errors import BadRequestError
from siteround.events.hub import EventHub
from siteround.events.schemas import SubscriptionRequest
from siteround.events.sockets import accept_socket, stream_events
from siteround.transactions import run_in_transaction

SUBSCRIPTION_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.event_hub = EventHub()
    listener = asyncio.create_task(hub.listen_until_cancelled(app.state.settings.database_url))
    try:
        yield
    finally:
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener


router = APIRouter(tags=["events"], lifespan=run_event_hub)


async def receive_subscription_request(websocket: WebSocket) -> SubscriptionRequest:
    """Read the Authorization header, or the first message, since a browser cannot set headers."""
    scheme, access_token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    if scheme.lower() == "bearer":
        return SubscriptionRequest(access_token=access_token)
    try:
        async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
            return SubscriptionRequest.model_validate_json(await websocket.receive_text())
    # Starlette raises KeyError for a binary message.
    except (TimeoutError, ValidationError, KeyError) as error:
        message = "The first message must hold accessToken"
        raise BadRequestError("invalid_request", message) from error


@router.websocket("/events")
async def stream_device_events(websocket: WebSocket, settings: AppSettings) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with accept_socket(websocket):
        request = await receive_subscription_request(websocket)
        authenticate = partial(
            run_in_transaction, websocket, authenticate_device, request.access_token, settings
        )
        device = await authenticate()
        writer_id = request.installation_id or device.id
        with hub.subscribe(device.member.company_id, device.member_id, writer_id) as subscription:
            await stream_events(websocket, subscription, authenticate)


@router.websocket("/admin/events")
async def stream_company_events(websocket: WebSocket, settings: AppSettings) -> None:
    hub: EventHub = websocket.app.state.event_hub
    async with accept_socket(websocket):
        authenticate = partial(
            run_in_transaction, websocket, authenticate_admin_websocket, websocket, settings
        )
        admin = await authenticate()
        with hub.subscribe(admin.company_id) as subscription:
            await stream_events(websocket, subscription, authenticate)

"""Dependencies that identify the caller of a route."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, WebSocket
from fastapi.security import APIKeyCookie, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from siteround.auth.cookies import SESSION_COOKIE_NAME
from siteround.auth.csrf import verify_csrf_header, verify_websocket_origin
from siteround.auth.member_tokens import find_admin_by_token
from siteround.auth.models import AdminSession
from siteround.auth.tokens import decode_device_id
from siteround.companies.contract import check_contract
from siteround.companies.models import Member
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.devices.last_contact import record_last_contact
from siteround.devices.models import Device
from siteround.errors import ForbiddenError, UnauthorizedError, declare_errors
from siteround.settings import Settings

AUTH_ERRORS = declare_errors(UnauthorizedError, ForbiddenError)

# Every device request runs this statement, so it is built only once.
SELECT_DEVICE = select(Device).where(Device.id == bindparam("device_id"))


async def verify_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    settings: AppSettings,
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token")
    return decode_device_id(credentials.credentials, settings)


# The device may be revoked: pass the id to get_current_device.
TokenDeviceId = Annotated[UUID, Depends(verify_bearer_token)]


def get_current_device(device_id: TokenDeviceId, session: DatabaseSession) -> Device:
    device = session.scalar(SELECT_DEVICE, {"device_id": device_id})
    if device is None or device.revoked_at is not None:
        raise UnauthorizedError("unauthorized", "The device is unknown or revoked")
    record_last_contact(session, device)
    return device


def authenticate_device(session: Session, access_token: str, settings: Settings) -> Device:
    return get_current_device(decode_device_id(access_token, settings), session)


CurrentDevice = Annotated[Device, Depends(get_current_device)]


async def require_valid_contract(device: CurrentDevice) -> Device:
    check_contract(device.member.company)
    return device


ContractedDevice = Annotated[Device, Depends(require_valid_contract)]


async def get_session_cookie(
    token: Annotated[str | None, Depends(APIKeyCookie(name=SESSION_COOKIE_NAME, auto_error=False))],
) -> str:
    if token is None:
        raise UnauthorizedError("unauthorized", f"The {SESSION_COOKIE_NAME} cookie is missing")
    return token


SessionCookie = Annotated[str, Depends(get_session_cookie)]


def authenticate_admin(session: Session, token: str) -> Member:
    admin = find_admin_by_token(session, AdminSession, token)
    if admin is None:
        raise UnauthorizedError("unauthorized", "The admin session is unknown or has ended")
    return admin


def authenticate_admin_websocket(
    session: Session, websocket: WebSocket, settings: Settings
) -> Member:
    verify_websocket_origin(websocket, settings)
    return authenticate_admin(session, websocket.cookies.get(SESSION_COOKIE_NAME, ""))


def get_current_admin(token: SessionCookie, request: Request, session: DatabaseSession) -> Member:
    verify_csrf_header(request)
    return authenticate_admin(session, token)


CurrentAdmin = Annotated[Member, Depends(get_current_admin)]


async def get_contracted_admin(admin: CurrentAdmin) -> Member:
    check_contract(admin.company)
    return admin


ContractedAdmin = Annotated[Member, Depends(get_contracted_admin)]

"""Dependencies that identify the caller of a route."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from siteround.auth.tokens import decode_device_id
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.devices.models import Device
from siteround.errors import ForbiddenError, UnauthorizedError, declare_errors
from siteround.settings import Settings

AUTH_ERRORS = declare_errors(UnauthorizedError, ForbiddenError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_device(session: Session, access_token: str, settings: Settings) -> Device:
    device = session.get(Device, decode_device_id(access_token, settings))
    if device is None or device.revoked_at is not None:
        raise UnauthorizedError("unauthorized", "The device is unknown or revoked")
    return device


def get_current_device(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> Device:
    if credentials is None:
        raise UnauthorizedError("unauthorized", "The Authorization header has no bearer token")
    return authenticate_device(session, credentials.credentials, settings)


CurrentDevice = Annotated[Device, Depends(get_current_device)]


async def require_valid_contract(device: CurrentDevice) -> Device:
    company = device.member.company
    if not company.has_valid_contract:
        raise ForbiddenError("contract_inactive", f"The contract is {company.contract_state}")
    return device


ContractedDevice = Annotated[Device, Depends(require_valid_contract)]

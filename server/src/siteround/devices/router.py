from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header

from siteround.auth.dependencies import AUTH_ERRORS, CurrentDevice
from siteround.auth.rate_limit import RequestRateLimiter
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.devices import admin_router, service
from siteround.devices.schemas import AccessToken, LinkRequest, LinkResponse
from siteround.errors import ForbiddenError, RateLimitError, declare_errors

router = APIRouter(tags=["devices"])
router.include_router(admin_router.router)


@router.post("/link", responses=declare_errors(ForbiddenError, RateLimitError))
def link_device(
    body: LinkRequest,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
    idempotency_key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)] = None,
) -> LinkResponse:
    """Fails with invalid_code or expired_code (400), or contract_inactive or seat_limit (403)."""
    with rate_limiter.count_failure("link"):
        return service.link_device(session, body, idempotency_key, settings)


@router.post("/session/refresh", responses=AUTH_ERRORS)
def refresh_session(device: CurrentDevice, settings: AppSettings) -> AccessToken:
    return service.renew_access_token(device, settings)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT, responses=AUTH_ERRORS)
def unlink_device(device: CurrentDevice, session: DatabaseSession) -> None:
    service.revoke_device(session, device, device.member, "device_unlinked")

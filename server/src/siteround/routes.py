"""Combines the routers of the domain packages."""

from fastapi import APIRouter

from siteround import health
from siteround.audit import router as audit
from siteround.auth import router as auth
from siteround.companies import router as companies
from siteround.devices import router as devices
from siteround.dispatch import router as dispatch
from siteround.errors import (
    BadRequestError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    declare_errors,
)
from siteround.events import router as events
from siteround.geo import router as geo
from siteround.jobs import router as jobs
from siteround.media import router as media
from siteround.sync import router as sync

router = APIRouter(
    responses=declare_errors(
        BadRequestError, PayloadTooLargeError, InvalidRequestError, ServiceUnavailableError
    )
)
for module in (health, auth, companies, devices, audit, jobs, sync, media, events, geo, dispatch):
    router.include_router(module.router)

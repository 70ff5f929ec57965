"""Dependencies of the routes that wait for OSRM.

They authenticate in a transaction that has ended when the handler starts, so that an unresponsive
OSRM cannot use up the transactions that other routes need.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from siteround.auth.dependencies import (
    SessionCookie,
    TokenDeviceId,
    get_current_admin,
    get_current_device,
)
from siteround.companies.contract import check_contract
from siteround.companies.models import Company
from siteround.geo.routing.osrm import OsrmClient
from siteround.geo.routing.service import RoutingService
from siteround.transactions import run_in_transaction


@asynccontextmanager
async def manage_routing_service(app: FastAPI) -> AsyncIterator[None]:
    with OsrmClient(app.state.settings.osrm_url) as osrm:
        app.state.routing_service = RoutingService(osrm)
        yield


async def get_routing_service(request: Request) -> RoutingService:
    routing_service: RoutingService = request.app.state.routing_service
    return routing_service


async def get_device_company(device_id: TokenDeviceId, request: Request) -> Company:
    device = await run_in_transaction(request, partial(get_current_device, device_id))
    check_contract(device.member.company)
    return device.member.company


async def get_admin_company(token: SessionCookie, request: Request) -> Company:
    admin = await run_in_transaction(request, partial(get_current_admin, token, request))
    check_contract(admin.company)
    return admin.company


Routing = Annotated[RoutingService, Depends(get_routing_service)]
ContractedDeviceCompany = Annotated[Company, Depends(get_device_company)]
ContractedAdminCompany = Annotated[Company, Depends(get_admin_company)]

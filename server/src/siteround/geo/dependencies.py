from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from siteround.geo.routing.osrm import OsrmClient


@asynccontextmanager
async def manage_osrm_client(app: FastAPI) -> AsyncIterator[None]:
    with OsrmClient(app.state.settings.osrm_url) as app.state.osrm:
        yield


async def get_osrm_client(request: Request) -> OsrmClient:
    osrm: OsrmClient = request.app.state.osrm
    return osrm


Osrm = Annotated[OsrmClient, Depends(get_osrm_client)]

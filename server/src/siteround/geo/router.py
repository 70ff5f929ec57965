from fastapi import APIRouter, Response

from siteround.auth.dependencies import AUTH_ERRORS, ContractedDevice
from siteround.dependencies import DatabaseSession
from siteround.geo import admin_router, schemas
from siteround.geo.dependencies import ContractedDeviceCompany, Routing, manage_routing_service
from siteround.geo.geocoding import service as geocoding

# These read-only routes use POST, which keeps addresses and coordinates out of access logs.
router = APIRouter(tags=["geo"], responses=AUTH_ERRORS, lifespan=manage_routing_service)
router.include_router(admin_router.router)


@router.post("/geocode")
def geocode_queries(
    body: schemas.GeocodeRequest, _device: ContractedDevice, session: DatabaseSession
) -> schemas.GeocodeResponse:
    """Returns one result for each query, in order. Partial text returns candidates."""
    return geocoding.geocode_texts(session, body.queries, body.near)


@router.post("/nearby")
def find_nearby_addresses(
    body: schemas.NearbyRequest, _device: ContractedDevice, session: DatabaseSession
) -> schemas.NearbyResponse:
    """Returns the covered region and the addresses nearest to a point in it."""
    return geocoding.find_nearby_addresses(session, body.near)


@router.post("/matrix", response_model=schemas.MatrixResponse)
async def compute_matrix(
    body: schemas.PointsRequest, company: ContractedDeviceCompany, routing: Routing
) -> Response:
    return await routing.build_matrix_response(company, body.points)


@router.post("/route")
async def compute_route(
    body: schemas.PointsRequest, company: ContractedDeviceCompany, routing: Routing
) -> schemas.RouteResponse:
    """Returns the legs between consecutive points."""
    return await routing.build_route_response(company, body.points)

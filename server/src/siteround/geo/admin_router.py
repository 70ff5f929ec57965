from fastapi import APIRouter, Response

from siteround.auth.dependencies import AUTH_ERRORS, ContractedAdmin
from siteround.dependencies import DatabaseSession
from siteround.geo import schemas
from siteround.geo.dependencies import ContractedAdminCompany, Routing
from siteround.geo.geocoding import service as geocoding

router = APIRouter(prefix="/admin", responses=AUTH_ERRORS)


@router.post("/geocode")
def geocode_admin_queries(
    body: schemas.GeocodeRequest, _admin: ContractedAdmin, session: DatabaseSession
) -> schemas.GeocodeResponse:
    return geocoding.geocode_texts(session, body.queries, body.near)


@router.post("/nearby")
def find_admin_nearby_addresses(
    body: schemas.NearbyRequest, _admin: ContractedAdmin, session: DatabaseSession
) -> schemas.NearbyResponse:
    return geocoding.find_nearby_addresses(session, body.near)


@router.post("/matrix", response_model=schemas.MatrixResponse)
async def compute_admin_matrix(
    body: schemas.PointsRequest, company: ContractedAdminCompany, routing: Routing
) -> Response:
    return await routing.build_matrix_response(company, body.points)


@router.post("/route")
async def compute_admin_route(
    body: schemas.PointsRequest, company: ContractedAdminCompany, routing: Routing
) -> schemas.RouteResponse:
    return await routing.build_route_response(company, body.points)

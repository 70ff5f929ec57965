from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, CurrentDevice
from siteround.companies import admin_router, members, service
from siteround.companies.schemas import Colleague, CompanyProfile
from siteround.dependencies import DatabaseSession

router = APIRouter(tags=["companies"], responses=AUTH_ERRORS)
router.include_router(admin_router.router)


@router.get("/company")
def get_company(device: CurrentDevice, session: DatabaseSession) -> CompanyProfile:
    return service.build_company_profile(session, device.member)


@router.get("/members")
def list_colleagues(device: CurrentDevice, session: DatabaseSession) -> list[Colleague]:
    """Returns the company's other members, by name."""
    return members.list_colleagues(session, device.member)

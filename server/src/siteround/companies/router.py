from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, CurrentDevice
from siteround.companies import service
from siteround.companies.schemas import CompanyProfile
from siteround.dependencies import DatabaseSession

router = APIRouter(tags=["companies"], responses=AUTH_ERRORS)


@router.get("/company")
def get_company(device: CurrentDevice, session: DatabaseSession) -> CompanyProfile:
    return service.build_company_profile(session, device.member)

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from siteround.auth.dependencies import CurrentAdmin
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.media import service

router = APIRouter(prefix="/admin")


@router.get("/members/{member_id}/media/{key}")
def download_company_media(
    member_id: UUID, key: UUID, admin: CurrentAdmin, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    return service.open_company_file(session, admin.company_id, member_id, key, settings)

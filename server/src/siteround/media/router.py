from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from siteround.auth.dependencies import (
    AUTH_ERRORS,
    CurrentDevice,
    TokenDeviceId,
    get_current_device,
)
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.devices.models import Device
from siteround.errors import NotFoundError, UnsupportedMediaTypeError, declare_errors
from siteround.jobs.models import Media
from siteround.media import admin_router, service
from siteround.media.files import MEDIA_FORMATS, stage_upload
from siteround.media.schemas import UploadReceipt
from siteround.transactions import run_in_transaction

router = APIRouter(tags=["media"], responses=AUTH_ERRORS | declare_errors(NotFoundError))

BINARY_SCHEMA = {"type": "string", "format": "binary"}
FORM_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
FORM_CONTENT = {"multipart/form-data": {"schema": FORM_SCHEMA}}
FILE_CONTENT = {
    media_format.content_type: {"schema": BINARY_SCHEMA} for media_format in MEDIA_FORMATS.values()
}
UPLOAD_BODY = {"required": True, "content": {**FORM_CONTENT, **FILE_CONTENT}}

router.include_router(admin_router.router, responses={200: {"content": FILE_CONTENT}})


# An UploadFile parameter would make FastAPI read the whole body before authorization.
@router.put(
    "/media/{key}",
    responses=declare_errors(UnsupportedMediaTypeError),
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_media(
    key: UUID,
    request: Request,
    device_id: TokenDeviceId,
    settings: AppSettings,
    installation_id: Annotated[UUID | None, Query(alias="installationId")] = None,
) -> UploadReceipt:
    """Stores the JPEG or MPEG-4 audio file of a media item that /sync has accepted."""

    def authorize_request(session: Session) -> tuple[Device, Media]:
        device = get_current_device(device_id, session)
        return device, service.authorize_upload(session, device.member, key)

    device, media = await run_in_transaction(request, authorize_request)
    async with stage_upload(request, media.kind, settings) as path:
        revision = await run_in_transaction(
            request, service.store_upload, device, installation_id, key, path, settings
        )
    return UploadReceipt(key=key, revision=revision)


@router.get("/media/{key}", responses={200: {"content": FILE_CONTENT}})
def download_media(
    key: UUID, device: CurrentDevice, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    return service.open_member_file(session, device.member_id, key, settings)

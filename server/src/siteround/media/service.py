"""Authorizes and records media files. A file's key is the id of its media item."""

from pathlib import Path
from uuid import UUID

from fastapi.responses import FileResponse
from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from siteround.companies.contract import check_contract
from siteround.companies.models import Member
from siteround.devices.models import Device
from siteround.errors import ForbiddenError, NotFoundError
from siteround.jobs.models import Job, Media
from siteround.jobs.revisions import lock_jobs_for_writing, record_write
from siteround.jobs.service import is_visible_to_company
from siteround.jobs.storage import record_field_work
from siteround.media.files import (
    MEDIA_FORMATS,
    get_media_path,
    move_staged_file,
)
from siteround.media.models import MediaFile
from siteround.settings import Settings


def get_media(
    session: Session, member_id: UUID, media_id: UUID, *job_conditions: ColumnElement[bool]
) -> tuple[Media, Job]:
    row = session.execute(
        select(Media, Job)
        .join(Job, Job.row_id == Media.job_row_id)
        .where(Media.id == media_id, Job.member_id == member_id, *job_conditions)
    ).first()
    if row is None:
        raise NotFoundError("media_not_found", f"No media item has the id {media_id}")
    media, job = row
    return media, job


def authorize_upload(session: Session, member: Member, media_id: UUID) -> Media:
    """A file that was already accepted may be sent again after scope.media is turned off."""
    check_contract(member.company)
    media, _ = get_media(session, member.id, media_id)
    if not member.company.allows_media and session.get(MediaFile, (member.id, media_id)) is None:
        raise ForbiddenError("media_not_allowed", "Uploading requires scope.media")
    return media


def store_upload(
    session: Session,
    device: Device,
    installation_id: UUID | None,
    media_id: UUID,
    staged_path: Path,
    settings: Settings,
) -> int | None:
    """Move a staged file into place. Return the job's new revision, or None for a repeat."""
    member = device.member
    context = lock_jobs_for_writing(session, member, device.name, installation_id or device.id)
    _, job = get_media(session, member.id, media_id)
    # The insert precedes the move, because it waits for a purge of the same file to finish.
    inserted_id = session.scalar(
        insert(MediaFile)
        .values(member_id=member.id, media_id=media_id)
        .on_conflict_do_nothing()
        .returning(MediaFile.media_id)
    )
    move_staged_file(staged_path, get_media_path(settings, member.id, media_id))
    if inserted_id is None:
        return None
    record_field_work(job)
    record_write(context, job)
    return job.revision


def build_file_response(settings: Settings, media: Media, job: Job) -> FileResponse:
    path = get_media_path(settings, job.member_id, media.id)
    if not path.is_file():
        raise NotFoundError("media_not_uploaded", f"The file of media item {media.id} is absent")
    return FileResponse(path, media_type=MEDIA_FORMATS[media.kind].content_type)


def open_member_file(
    session: Session, member_id: UUID, media_id: UUID, settings: Settings
) -> FileResponse:
    media, job = get_media(session, member_id, media_id, Job.tombstoned_at.is_(None))
    return build_file_response(settings, media, job)


def open_company_file(
    session: Session, company_id: UUID, member_id: UUID, media_id: UUID, settings: Settings
) -> FileResponse:
    media, job = get_media(session, member_id, media_id, is_visible_to_company(company_id))
    return build_file_response(settings, media, job)

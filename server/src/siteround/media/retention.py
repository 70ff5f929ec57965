"""Deletes the media files that no job needs."""

import time
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete, exists, func, update
from sqlalchemy.orm import Session

from siteround.jobs.models import Job, Media
from siteround.media.files import get_media_path, get_staging_directory
from siteround.media.models import MediaFile
from siteround.settings import Settings

# Undo, or a conflict that an offline phone resolves much later, can restore a removed media item.
UNREFERENCED_FILE_RETENTION = timedelta(days=30)
STAGED_FILE_RETENTION = timedelta(days=1)

IS_REFERENCED = exists().where(
    Media.id == MediaFile.media_id,
    Media.job_row_id == Job.row_id,
    Job.member_id == MediaFile.member_id,
)


def mark_unreferenced_files(session: Session) -> None:
    is_marked = MediaFile.unreferenced_at.is_not(None)
    session.execute(update(MediaFile).where(is_marked, IS_REFERENCED).values(unreferenced_at=None))
    session.execute(
        update(MediaFile).where(~is_marked, ~IS_REFERENCED).values(unreferenced_at=func.now())
    )


def purge_unreferenced_files(session: Session, settings: Settings) -> None:
    mark_unreferenced_files(session)
    deleted_rows = session.execute(
        delete(MediaFile)
        .where(MediaFile.unreferenced_at < func.now() - UNREFERENCED_FILE_RETENTION)
        .returning(MediaFile.member_id, MediaFile.media_id)
    )
    for member_id, media_id in deleted_rows:
        get_media_path(settings, member_id, media_id).unlink(missing_ok=True)


def purge_staged_files(settings: Settings) -> None:
    """Delete the files that a killed API process left behind."""
    cutoff = time.time() - STAGED_FILE_RETENTION.total_seconds()
    for path in get_staging_directory(settings).glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff:
                path.unlink()

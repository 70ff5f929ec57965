"""Erases what sync no longer needs."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from siteround.companies.models import Member
from siteround.jobs.models import Job, Stop
from siteround.jobs.revisions import lock_jobs_for_writing
from siteround.sync.models import AppliedItem

DELETED_JOB_RETENTION = timedelta(days=30)
APPLIED_ITEM_RETENTION = timedelta(days=180)

PURGED_JOB_VALUES = {
    "is_purged": True,
    "name": "-",
    "start": {"label": "", "address": "", "lat": 0, "lng": 0},
    "end_mode": "none",
    "end": None,
    "end_leg": None,
}


def purge_next_deleted_job(session: Session) -> bool:
    """Reduce one job whose retention has ended to its tombstone. Return whether there was one."""
    is_expired = (Job.deleted_at < datetime.now(UTC) - DELETED_JOB_RETENTION) & ~Job.is_purged
    job = session.scalar(select(Job).where(is_expired).limit(1))
    if job is None:
        return False
    lock_jobs_for_writing(session, session.get_one(Member, job.member_id), writer_name="")
    # The condition is checked again: a visit may have arrived before the lock was granted.
    purge_job = update(Job).where(Job.row_id == job.row_id, is_expired).values(PURGED_JOB_VALUES)
    if session.scalar(purge_job.returning(Job.row_id)) is not None:
        session.execute(delete(Stop).where(Stop.job_row_id == job.row_id))
    return True


def purge_applied_items(session: Session) -> None:
    cutoff = datetime.now(UTC) - APPLIED_ITEM_RETENTION
    session.execute(delete(AppliedItem).where(AppliedItem.applied_at < cutoff))

"""Serializes the writes to a member's jobs, and tracks who wrote which revision."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.orm import Session

from siteround.companies.models import Member
from siteround.events.service import publish_job_change
from siteround.jobs.models import Job
from siteround.sync.epoch import CURRENT_EPOCH

LOCK_KEY = bindparam("lock_key", type_=BigInteger)
ACQUIRE_WRITE_LOCK = select(CURRENT_EPOCH, func.pg_advisory_xact_lock(LOCK_KEY))
ACQUIRE_READ_LOCK = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))


@dataclass(frozen=True)
class WriteContext:
    """One writer's exclusive access to the jobs of `owner`, until the transaction ends."""

    session: Session
    owner: Member
    epoch: int
    writer_name: str
    # None is the console.
    installation_id: UUID | None


def get_lock_parameters(member_id: UUID) -> dict[str, int]:
    return {"lock_key": int.from_bytes(member_id.bytes[:8], signed=True)}


def lock_jobs_for_writing(
    session: Session, owner: Member, writer_name: str, installation_id: UUID | None = None
) -> WriteContext:
    """The lock is per member, because a job that is being created has no row to lock."""
    epoch = session.scalars(ACQUIRE_WRITE_LOCK, get_lock_parameters(owner.id)).one()
    return WriteContext(session, owner, epoch, writer_name, installation_id)


def lock_jobs_for_reading(session: Session, member_id: UUID) -> None:
    """Make the following queries of a job and its content all see one revision."""
    session.execute(ACQUIRE_READ_LOCK, get_lock_parameters(member_id))


def is_server_copy_newer(context: WriteContext, job: Job, base_revision: int) -> bool:
    """Return whether another writer edited `job` after `base_revision`."""
    is_last_writer = job.writer_installation_id == context.installation_id
    return base_revision < (job.previous_writer_revision if is_last_writer else job.edit_revision)


def get_next_revision(context: WriteContext, job: Job) -> int:
    return max(job.revision, context.epoch) + 1


def record_write(context: WriteContext, job: Job) -> None:
    """Advance the revision, so that phones fetch `job`. This alone causes no conflict."""
    job.revision = get_next_revision(context, job)
    context.session.add(job)
    context.session.flush()
    publish_job_change(context.session, job, context.installation_id)


def record_edit(context: WriteContext, job: Job) -> None:
    """Advance the revision, and make the unsent edits of other writers conflict."""
    if job.writer_installation_id != context.installation_id:
        job.previous_writer_revision = job.edit_revision
    job.writer_installation_id = context.installation_id
    job.writer_name = context.writer_name
    job.edit_revision = get_next_revision(context, job)
    job.edited_at = datetime.now(UTC)
    record_write(context, job)

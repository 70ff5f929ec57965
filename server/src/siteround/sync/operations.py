"""The five outbox operations. Each returns the job's revision after it."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import exists, select

from siteround.errors import ConflictError, ForbiddenError
from siteround.jobs.models import Job, Media, Stop
from siteround.jobs.plans import copy_plan
from siteround.jobs.revisions import WriteContext, is_server_copy_newer, record_write
from siteround.jobs.service import JobNotFoundError, find_job, load_snapshot
from siteround.jobs.sharing import deliver_copy
from siteround.jobs.storage import record_field_work, save_document
from siteround.sync.errors import NewerServerCopyError, WholeJobRequiredError
from siteround.sync.patches import apply_changes
from siteround.sync.schemas import (
    DeleteItem,
    EditPayload,
    JobPayload,
    OutboxItem,
    PatchItem,
    PatchPayload,
    PutItem,
    PutPayload,
    ReturnItem,
    ShareItem,
    SharePayload,
)


def get_job(context: WriteContext, job_id: UUID) -> Job:
    job = find_job(context.session, context.owner.id, job_id)
    if job is None or job.is_purged:
        raise JobNotFoundError(job_id)
    return job


def find_job_to_edit(context: WriteContext, payload: EditPayload) -> Job | None:
    job = find_job(context.session, context.owner.id, payload.job_id)
    if job and not job.is_purged and is_server_copy_newer(context, job, payload.base_revision):
        raise NewerServerCopyError(job)
    return job


def put_job(context: WriteContext, payload: PutPayload) -> int:
    existing_job = find_job_to_edit(context, payload)
    job = save_document(context, existing_job, payload.job, payload.retained_stop_ids)
    if any(stop.status != "pending" or stop.entries or stop.media for stop in payload.job.stops):
        record_field_work(job)
    return job.revision


def patch_job(context: WriteContext, payload: PatchPayload) -> int:
    job = find_job_to_edit(context, payload)
    if job is None or job.is_purged or payload.base_revision > job.revision:
        raise WholeJobRequiredError
    apply_changes(context, job, payload.changes)
    return job.revision


def is_job_started(context: WriteContext, job: Job) -> bool:
    has_status = exists().where(Stop.job_row_id == job.row_id, Stop.status != "pending")
    has_media = exists().where(Media.job_row_id == job.row_id)
    return context.session.scalars(select(has_status | has_media)).one()


def delete_job(context: WriteContext, payload: JobPayload) -> int:
    """Remove a job from the member's phones. The company keeps an assigned or started job."""
    job = find_job(context.session, context.owner.id, payload.job_id)
    if job is None:
        return 0
    if job.tombstoned_at is None:
        job.tombstoned_at = datetime.now(UTC)
        if job.shared_from is None and not is_job_started(context, job):
            job.deleted_at = job.tombstoned_at
        record_write(context, job)
    return job.revision


def share_job(context: WriteContext, payload: SharePayload) -> int:
    sender = context.owner
    if sender.role != "admin" or not sender.company.allows_share:
        raise ForbiddenError("share_not_allowed", "Sharing requires scope.share and the admin role")
    job = get_job(context, payload.job_id)
    document = load_snapshot(context.session, job).job
    stops = [stop for stop in document.stops if stop.withdrawn_at is None]
    deliver_copy(context, payload.recipient_id, copy_plan(document, stops, sender.name))
    return job.revision


def return_job(context: WriteContext, payload: JobPayload) -> int:
    job = get_job(context, payload.job_id)
    if job.shared_from is None:
        raise ConflictError("job_not_shared", f"Job {job.id} was neither shared nor assigned")
    job.returned_at = datetime.now(UTC)
    if job.state != "archived":
        job.state_before_archive = job.state
        job.state = "archived"
    record_write(context, job)
    return job.revision


def apply_operation(context: WriteContext, item: OutboxItem) -> int:
    match item:
        case PutItem():
            return put_job(context, item.payload)
        case PatchItem():
            return patch_job(context, item.payload)
        case DeleteItem():
            return delete_job(context, item.payload)
        case ShareItem():
            return share_job(context, item.payload)
        case ReturnItem():
            return return_job(context, item.payload)

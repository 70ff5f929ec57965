"""The console's writes. A job is named by its owner and its id."""

from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from siteround.companies.models import Member
from siteround.errors import ConflictError, NotFoundError
from siteround.jobs.models import Job, Stop
from siteround.jobs.plans import NO_ROAD_LEG, copy_plan
from siteround.jobs.revisions import WriteContext, lock_jobs_for_writing, record_write
from siteround.jobs.schemas import JobDocument, StopDocument
from siteround.jobs.service import find_job, get_company_job, load_snapshot
from siteround.jobs.sharing import deliver_copy, get_recipient
from siteround.jobs.storage import save_document

StopSelection = Literal["all", "unfinished"]


def assign_job(session: Session, admin: Member, member_id: UUID, document: JobDocument) -> None:
    """Give a member a job from `admin`. Assigning the same id again changes nothing."""
    owner = get_recipient(session, admin.company_id, member_id)
    context = lock_jobs_for_writing(session, owner, admin.name)
    if find_job(session, member_id, document.id) is None:
        stops = [stop.model_copy(update={"seq": seq}) for seq, stop in enumerate(document.stops)]
        values = {"stops": stops, "shared": True, "shared_from": admin.name}
        save_document(context, None, document.model_copy(update=values))


def lock_company_job(
    session: Session, admin: Member, member_id: UUID, job_id: UUID
) -> tuple[WriteContext, Job]:
    """The owner may be a removed member, whose jobs the company keeps."""
    owner = session.get(Member, member_id)
    if owner is None or owner.company_id != admin.company_id:
        raise NotFoundError("member_not_found", f"No member has the id {member_id}")
    context = lock_jobs_for_writing(session, owner, admin.name)
    return context, get_company_job(session, admin.company_id, member_id, job_id)


def withdraw_stops(context: WriteContext, job: Job, stops: list[StopDocument]) -> None:
    update_stops = update(Stop).where(Stop.job_row_id == job.row_id)
    is_withdrawn = Stop.id.in_([stop.id for stop in stops])
    context.session.execute(update_stops.where(is_withdrawn).values(withdrawn_at=datetime.now(UTC)))
    # From the first withdrawn stop on, a leg can have a new origin.
    context.session.execute(update_stops.where(Stop.seq >= stops[0].seq).values(NO_ROAD_LEG))
    job.end_leg = None
    record_write(context, job)


def reassign_job(
    session: Session,
    admin: Member,
    member_id: UUID,
    job_id: UUID,
    recipient_id: UUID,
    selection: StopSelection,
) -> Job:
    """Return the recipient's new job. The original stops are withdrawn, and still accept visits."""
    context, job = lock_company_job(session, admin, member_id, job_id)
    document = load_snapshot(session, job).job
    stops = [
        stop
        for stop in document.stops
        if stop.withdrawn_at is None
        and (selection == "all" or stop.status in ("pending", "arrived"))
    ]
    if not stops:
        raise ConflictError("no_stops_to_reassign", f"Job {job_id} has no stop left to reassign")
    new_job = deliver_copy(context, recipient_id, copy_plan(document, stops, admin.name))
    withdraw_stops(context, job, stops)
    return new_job


def delete_job(session: Session, admin: Member, member_id: UUID, job_id: UUID) -> None:
    """Remove a job from the console and the phones. It still accepts its member's visits."""
    context, job = lock_company_job(session, admin, member_id, job_id)
    job.deleted_at = datetime.now(UTC)
    job.tombstoned_at = job.tombstoned_at or job.deleted_at
    job.visited_after_deletion_at = None
    record_write(context, job)

"""The life cycle of a dispatch: queued, running, ready, sent."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from siteround.audit.service import record_audit_event
from siteround.companies.models import Member
from siteround.dispatch.models import Dispatch
from siteround.dispatch.schemas import Assignment, DispatchRequest, SendReceipt
from siteround.errors import ConflictError, NotFoundError
from siteround.jobs.admin_service import assign_job
from siteround.jobs.sharing import get_recipient
from siteround.task_queue import TaskQueue

QUEUE_TIMEOUT = timedelta(seconds=60)
HEARTBEAT_TIMEOUT = timedelta(seconds=120)
RETENTION = timedelta(days=7)

IS_QUEUED = Dispatch.state == "queued"
IS_RUNNING = Dispatch.state == "running"
HAS_TIMED_OUT = (IS_QUEUED & (Dispatch.updated_at < func.now() - QUEUE_TIMEOUT)) | (
    IS_RUNNING & (Dispatch.updated_at < func.now() - HEARTBEAT_TIMEOUT)
)


def update_dispatch(
    session: Session, dispatch_id: UUID, condition: ColumnElement[bool], values: dict[str, Any]
) -> Dispatch | None:
    """Return None, and change nothing, unless the dispatch satisfies `condition`."""
    statement = update(Dispatch).where(Dispatch.id == dispatch_id, condition).values(values)
    return session.scalar(statement.returning(Dispatch))


def create_dispatch(
    session: Session, admin: Member, request: DispatchRequest, task_queue: TaskQueue
) -> Dispatch:
    for member_id in request.member_ids:
        get_recipient(session, admin.company_id, member_id)
    is_expired = Dispatch.updated_at < func.now() - RETENTION
    session.execute(delete(Dispatch).where(Dispatch.company_id == admin.company_id, is_expired))
    dispatch = Dispatch(company_id=admin.company_id, request=request.model_dump(mode="json"))
    session.add(dispatch)
    session.flush()
    arguments = {"dispatch_id": str(dispatch.id)}
    task_queue.enqueue_task("siteround.dispatch.tasks.plan_dispatch", arguments)
    return dispatch


def lock_dispatch(session: Session, company_id: UUID, dispatch_id: UUID) -> Dispatch:
    query = select(Dispatch).where(Dispatch.company_id == company_id, Dispatch.id == dispatch_id)
    dispatch = session.scalar(query.with_for_update())
    if dispatch is None:
        raise NotFoundError("dispatch_not_found", f"No dispatch has the id {dispatch_id}")
    return dispatch


def poll_dispatch(session: Session, company_id: UUID, dispatch_id: UUID) -> Dispatch:
    """A worker that is down cannot report its failure, so the reader records it."""
    dispatch = lock_dispatch(session, company_id, dispatch_id)
    failure = {"state": "failed", "error_code": "worker_unavailable"}
    return update_dispatch(session, dispatch_id, HAS_TIMED_OUT, failure) or dispatch


def cancel_dispatch(session: Session, company_id: UUID, dispatch_id: UUID) -> None:
    dispatch = lock_dispatch(session, company_id, dispatch_id)
    if dispatch.state == "sent":
        raise ConflictError("dispatch_sent", f"Dispatch {dispatch_id} has already been sent")
    dispatch.state = "cancelled"


def send_dispatch(
    session: Session, admin: Member, dispatch_id: UUID, assignments: list[Assignment]
) -> SendReceipt:
    dispatch = lock_dispatch(session, admin.company_id, dispatch_id)
    if dispatch.state == "sent":
        return SendReceipt(was_already_sent=True)
    if dispatch.state != "ready":
        raise ConflictError("dispatch_not_ready", f"Dispatch {dispatch_id} is {dispatch.state}")
    stop_limit = admin.company.max_stops_per_job
    if any(len(assignment.job.stops) > stop_limit for assignment in assignments):
        raise ConflictError("stop_limit", f"A job exceeds maxStopsPerJob, which is {stop_limit}")
    # Each assignment takes its member's lock, and a fixed order prevents deadlocks.
    for assignment in sorted(assignments, key=lambda assignment: assignment.member_id):
        assign_job(session, admin, assignment.member_id, assignment.job)
    dispatch.state = "sent"
    record_audit_event(session, admin.company_id, admin, "jobs_dispatched", assignments[0].job.name)
    return SendReceipt(was_already_sent=False)

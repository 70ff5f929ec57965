"""Applies a patch. Only the rows that it names are touched, whatever the size of the job."""

from collections.abc import Sequence
from uuid import UUID

from psycopg.errors import CheckViolation
from pydantic import BaseModel
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session
from sqlalchemy.orm.exc import StaleDataError

from siteround.errors import InvalidRequestError
from siteround.jobs.models import Job, Media, Stop, StopChild, StopEntry
from siteround.jobs.revisions import WriteContext, record_edit
from siteround.jobs.schemas import MAX_ENTRIES_PER_STOP, MAX_STOPS_PER_JOB
from siteround.jobs.storage import (
    build_stop_row,
    insert_stops,
    record_field_work,
    upsert_stop_children,
)
from siteround.sync.errors import InvalidChangeError, WholeJobRequiredError
from siteround.sync.schemas import JobChanges, JobFieldChanges


def update_job_fields(job: Job, fields: JobFieldChanges) -> None:
    columns = dict(fields)
    if job.state == "archived" and "state" in columns and "state_before_archive" not in columns:
        # Another phone returned the job, which archived it, and this phone does not know yet.
        columns["state_before_archive"] = columns.pop("state")
    if columns.get("state_before_archive") == "archived":
        raise InvalidChangeError("A change of state to archived requires stateBeforeArchive")
    for name, value in columns.items():
        setattr(job, name, dict(value) if isinstance(value, BaseModel) else value)


def delete_rows(
    session: Session, model: type[Stop | StopChild], job: Job, ids: Sequence[UUID]
) -> None:
    if ids:
        session.execute(delete(model).where(model.job_row_id == job.row_id, model.id.in_(ids)))


def update_content(session: Session, job: Job, changes: JobChanges) -> None:
    insert_stops(session, job, changes.added_stops)
    if changes.changed_stops:
        session.execute(update(Stop), [build_stop_row(job, stop) for stop in changes.changed_stops])
    delete_rows(session, StopEntry, job, changes.removed_entry_ids)
    upsert_stop_children(session, StopEntry, job, changes.saved_entries)
    delete_rows(session, Media, job, changes.removed_media_ids)
    upsert_stop_children(session, Media, job, changes.saved_media)
    # Last, so that the cascade spares children that moved to another stop.
    delete_rows(session, Stop, job, changes.removed_stop_ids)


def check_stop_count(session: Session, job: Job) -> None:
    """The company's own limit is not checked: it may have been lowered since the edit."""
    stop_count = session.scalars(select(func.count()).where(Stop.job_row_id == job.row_id)).one()
    if stop_count > MAX_STOPS_PER_JOB:
        message = f"A job has at most {MAX_STOPS_PER_JOB} stops, got {stop_count}"
        raise InvalidRequestError("stop_limit", message)


def check_entry_counts(session: Session, job: Job, stop_ids: set[UUID]) -> None:
    overfull_stop_id = session.scalar(
        select(StopEntry.stop_id)
        .where(StopEntry.job_row_id == job.row_id, StopEntry.stop_id.in_(stop_ids))
        .group_by(StopEntry.stop_id)
        .having(func.count() > MAX_ENTRIES_PER_STOP)
    )
    if overfull_stop_id is not None:
        message = f"Stop {overfull_stop_id} would have more than {MAX_ENTRIES_PER_STOP} entries"
        raise InvalidRequestError("entry_limit", message)


def has_field_work(changes: JobChanges) -> bool:
    statuses = {stop.status for stop in changes.added_stops}
    statuses |= {stop["status"] for stop in changes.changed_stops if "status" in stop}
    return bool(statuses - {"pending"} or changes.saved_entries or changes.saved_media)


def apply_changes(context: WriteContext, job: Job, changes: JobChanges) -> None:
    session = context.session
    try:
        update_content(session, job, changes)
        update_job_fields(job, changes.fields)
        if has_field_work(changes):
            record_field_work(job)
        record_edit(context, job)
    except StaleDataError as error:
        raise WholeJobRequiredError from error
    except IntegrityError as error:
        if isinstance(error.orig, CheckViolation):
            message = f"The patch violates {error.orig.diag.constraint_name}"
            raise InvalidChangeError(message) from error
        raise WholeJobRequiredError from error
    if changes.added_stops:
        check_stop_count(session, job)
    if changes.saved_entries:
        check_entry_counts(session, job, {entry.stop_id for entry in changes.saved_entries})

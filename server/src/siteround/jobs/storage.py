"""Writes the rows of a job, for phones and for the console."""

from collections.abc import Collection, Mapping, Sequence
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from siteround.jobs.models import Job, Media, Stop, StopChild, StopEntry
from siteround.jobs.revisions import WriteContext, record_edit
from siteround.jobs.schemas import EntryDocument, JobDocument, MediaDocument, StopFields


def build_stop_row(job: Job, fields: Mapping[str, Any]) -> dict[str, Any]:
    """Return the column values for some or all fields of a stop."""
    row = {"job_row_id": job.row_id, **fields}
    place = row.pop("place", {})
    return row | dict(place)


def insert_stops(session: Session, job: Job, stops: Sequence[StopFields]) -> None:
    if stops:
        field_names = set(StopFields.model_fields)
        rows = [
            build_stop_row(job, stop.model_dump(include=field_names, by_alias=False))
            for stop in stops
        ]
        session.execute(insert(Stop).execution_options(render_nulls=True), rows)


def upsert_stop_children(
    session: Session,
    model: type[StopChild],
    job: Job,
    documents: Sequence[EntryDocument | MediaDocument],
) -> None:
    """An existing id can move to another stop, as it does when a merge splits a stop."""
    if documents:
        rows = [{"job_row_id": job.row_id, **dict(document)} for document in documents]
        statement = insert(model).execution_options(render_nulls=True)
        key_names = ["job_row_id", "id"]
        values = {name: statement.excluded[name] for name in rows[0] if name not in key_names}
        session.execute(
            statement.on_conflict_do_update(index_elements=key_names, set_=values), rows
        )


def save_document(
    context: WriteContext,
    job: Job | None,
    document: JobDocument,
    retained_stop_ids: Collection[UUID] = (),
) -> Job:
    """Replace `job` by `document`, or create it. It undoes no assignment, return or withdrawal."""
    session = context.session
    if job is None:
        job = Job(
            company_id=context.owner.company_id,
            member_id=context.owner.id,
            revision=0,
            edit_revision=0,
            previous_writer_revision=0,
        )
    columns = document.model_dump(exclude={"stops"}, by_alias=False)
    for name in ("shared", "shared_from", "returned_at"):
        columns[name] = getattr(job, name) or columns[name]
    for name, value in columns.items():
        setattr(job, name, value)
    job.is_purged = False
    record_edit(context, job)

    replaced_stops = session.execute(
        delete(Stop)
        .where(Stop.job_row_id == job.row_id, Stop.id.not_in(retained_stop_ids))
        .returning(Stop.id, Stop.withdrawn_at)
    )
    withdrawals = {stop.id: stop.withdrawn_at for stop in replaced_stops}
    stops = [
        stop.model_copy(update={"withdrawn_at": withdrawals.get(stop.id) or stop.withdrawn_at})
        for stop in document.stops
    ]
    insert_stops(session, job, stops)
    entries = [entry for stop in stops for entry in stop.entries]
    upsert_stop_children(session, StopEntry, job, entries)
    upsert_stop_children(session, Media, job, [item for stop in stops for item in stop.media])
    return job


def record_field_work(job: Job) -> None:
    """Show a deleted job in the console again, marked, so that the company sees the visit."""
    if job.deleted_at is not None:
        job.deleted_at = None
        job.visited_after_deletion_at = datetime.now(UTC)

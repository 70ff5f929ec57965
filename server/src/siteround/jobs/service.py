"""Reads jobs."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, bindparam, select
from sqlalchemy.orm import Session

from siteround.errors import NotFoundError
from siteround.jobs.models import Job, Media, Stop, StopChild, StopEntry
from siteround.jobs.revisions import lock_jobs_for_reading
from siteround.jobs.schemas import JobDocument, JobIndex, JobSnapshot, JobVersion, Writer
from siteround.media.models import MediaFile
from siteround.sync.epoch import check_epoch, get_epoch

SELECT_JOB = (
    select(Job)
    .where(Job.member_id == bindparam("member_id"), Job.id == bindparam("job_id"))
    .execution_options(populate_existing=True)
)


class JobNotFoundError(NotFoundError):
    def __init__(self, job_id: UUID) -> None:
        super().__init__("job_not_found", f"No job has the id {job_id}")


def is_visible_to_company(company_id: UUID) -> ColumnElement[bool]:
    return (Job.company_id == company_id) & Job.deleted_at.is_(None)


def find_job(session: Session, member_id: UUID, job_id: UUID) -> Job | None:
    """Return the current state of a member's job, even if it is deleted."""
    return session.scalar(SELECT_JOB, {"member_id": member_id, "job_id": job_id})


def get_company_job(session: Session, company_id: UUID, member_id: UUID, job_id: UUID) -> Job:
    job = find_job(session, member_id, job_id)
    if job is None or job.company_id != company_id or job.deleted_at is not None:
        raise JobNotFoundError(job_id)
    return job


def get_job_index(session: Session, member_id: UUID) -> JobIndex:
    rows = session.execute(
        select(Job.id, Job.revision, Job.tombstoned_at.is_not(None).label("deleted"))
        .where(Job.member_id == member_id)
        .order_by(Job.date.desc(), Job.row_id)
    )
    jobs = [JobVersion.model_validate(row) for row in rows]
    return JobIndex(epoch=get_epoch(session), jobs=jobs)


def get_member_snapshot(
    session: Session, member_id: UUID, job_id: UUID, epoch: int | None
) -> JobSnapshot:
    check_epoch(get_epoch(session), epoch)
    lock_jobs_for_reading(session, member_id)
    job = find_job(session, member_id, job_id)
    if job is None or job.tombstoned_at is not None:
        raise JobNotFoundError(job_id)
    return load_snapshot(session, job)


def load_stop_children(
    session: Session, model: type[StopChild], job_row_ids: list[int]
) -> dict[tuple[int, UUID], list[RowMapping]]:
    query = select(model.__table__).where(model.job_row_id.in_(job_row_ids))
    rows_by_stop = defaultdict(list)
    for row in session.execute(query.order_by(model.created_at, model.id)).mappings():
        rows_by_stop[row["job_row_id"], row["stop_id"]].append(row)
    return rows_by_stop


def load_stops(session: Session, job_row_ids: list[int]) -> dict[int, list[dict[str, Any]]]:
    entries = load_stop_children(session, StopEntry, job_row_ids)
    media = load_stop_children(session, Media, job_row_ids)
    query = select(Stop.__table__).where(Stop.job_row_id.in_(job_row_ids))
    stops_by_job = defaultdict(list)
    for row in session.execute(query.order_by(Stop.seq, Stop.id)).mappings():
        key = row["job_row_id"], row["id"]
        stop = {**row, "place": row, "entries": entries[key], "media": media[key]}
        stops_by_job[row["job_row_id"]].append(stop)
    return stops_by_job


def load_uploaded_media_ids(session: Session, job_row_ids: list[int]) -> dict[int, list[UUID]]:
    rows = session.execute(
        select(Job.row_id, Media.id)
        .join(Media, Media.job_row_id == Job.row_id)
        .join(MediaFile, (MediaFile.member_id == Job.member_id) & (MediaFile.media_id == Media.id))
        .where(Job.row_id.in_(job_row_ids))
    )
    media_ids_by_job = defaultdict(list)
    for job_row_id, media_id in rows:
        media_ids_by_job[job_row_id].append(media_id)
    return media_ids_by_job


def load_snapshots(session: Session, jobs: Sequence[Job]) -> list[JobSnapshot]:
    """Load the content of any number of jobs in four queries."""
    job_row_ids = [job.row_id for job in jobs]
    stops = load_stops(session, job_row_ids)
    uploaded_media_ids = load_uploaded_media_ids(session, job_row_ids)
    column_names = JobDocument.model_fields.keys() - {"stops"}
    return [
        JobSnapshot(
            job=JobDocument.model_validate(
                {name: getattr(job, name) for name in column_names} | {"stops": stops[job.row_id]}
            ),
            revision=job.revision,
            changed_at=job.edited_at,
            changed_by=Writer(
                kind="phone" if job.writer_installation_id else "console", name=job.writer_name
            ),
            uploaded_media_ids=uploaded_media_ids[job.row_id],
        )
        for job in jobs
    ]


def load_snapshot(session: Session, job: Job) -> JobSnapshot:
    return load_snapshots(session, [job])[0]

"""Reads a company's jobs for its admins, and audits their actions on them."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.audit.schemas import FieldChange
from siteround.audit.service import record_audit_event
from siteround.companies.models import Member
from siteround.companies.service import can_export
from siteround.errors import ForbiddenError
from siteround.jobs import admin_service
from siteround.jobs.admin_schemas import CompanyJob, ReassignmentRequest
from siteround.jobs.models import Job
from siteround.jobs.revisions import lock_jobs_for_reading
from siteround.jobs.service import get_company_job, is_visible_to_company, load_snapshots


def build_company_jobs(session: Session, jobs: Sequence[Job]) -> list[CompanyJob]:
    owners = session.scalars(select(Member).where(Member.id.in_({job.member_id for job in jobs})))
    names_by_member_id = {owner.id: owner.name for owner in owners}
    return [
        CompanyJob(
            member_id=job.member_id,
            member_name=names_by_member_id[job.member_id],
            is_deleted_from_phone=job.tombstoned_at is not None,
            has_visits_after_deletion=job.visited_after_deletion_at is not None,
            snapshot=snapshot,
        )
        for job, snapshot in zip(jobs, load_snapshots(session, jobs), strict=True)
    ]


def list_jobs(session: Session, company_id: UUID, job_date: date) -> list[CompanyJob]:
    """Take no lock: a concurrent write publishes an event, on which the client reloads that job."""
    query = select(Job).where(is_visible_to_company(company_id), Job.date == job_date)
    return build_company_jobs(session, session.scalars(query.order_by(Job.row_id)).all())


def load_job(session: Session, company_id: UUID, member_id: UUID, job_id: UUID) -> CompanyJob:
    lock_jobs_for_reading(session, member_id)
    return build_company_jobs(session, [get_company_job(session, company_id, member_id, job_id)])[0]


def export_job(session: Session, admin: Member, member_id: UUID, job_id: UUID) -> CompanyJob:
    if not can_export(admin):
        raise ForbiddenError("export_not_allowed", "Exporting requires scope.export")
    exported = load_job(session, admin.company_id, member_id, job_id)
    record_audit_event(session, admin.company_id, admin, "job_exported", exported.snapshot.job.name)
    return exported


def reassign_job(
    session: Session, admin: Member, member_id: UUID, job_id: UUID, request: ReassignmentRequest
) -> CompanyJob:
    job = admin_service.reassign_job(
        session, admin, member_id, job_id, request.recipient_id, request.selection
    )
    job.date = request.date
    [reassigned] = build_company_jobs(session, [job])
    owner_name = session.get_one(Member, member_id).name
    change = FieldChange(field="member", old_value=owner_name, new_value=reassigned.member_name)
    record_audit_event(session, admin.company_id, admin, "job_reassigned", job.name, [change])
    return reassigned


def delete_job(session: Session, admin: Member, member_id: UUID, job_id: UUID) -> None:
    job_name = get_company_job(session, admin.company_id, member_id, job_id).name
    admin_service.delete_job(session, admin, member_id, job_id)
    record_audit_event(session, admin.company_id, admin, "job_deleted", job_name)

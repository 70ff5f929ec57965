import datetime as dt
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from siteround.auth.dependencies import ContractedAdmin, CurrentAdmin
from siteround.dependencies import DatabaseSession
from siteround.errors import ConflictError, NotFoundError, declare_errors
from siteround.jobs import company_jobs
from siteround.jobs.admin_schemas import CompanyJob, ReassignmentRequest

router = APIRouter(prefix="/admin")

JOB_PATH = "/members/{member_id}/jobs/{job_id}"
JOB_ERRORS = declare_errors(NotFoundError)


@router.get("/jobs")
def list_company_jobs(
    date: dt.date, admin: CurrentAdmin, session: DatabaseSession
) -> list[CompanyJob]:
    return company_jobs.list_jobs(session, admin.company_id, date)


@router.get(JOB_PATH, responses=JOB_ERRORS)
def get_company_job(
    member_id: UUID, job_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> CompanyJob:
    return company_jobs.load_job(session, admin.company_id, member_id, job_id)


@router.post(f"{JOB_PATH}/export", responses=JOB_ERRORS)
def export_company_job(
    member_id: UUID, job_id: UUID, admin: ContractedAdmin, session: DatabaseSession
) -> CompanyJob:
    """Authorizes and audits a download. The console writes the file from the response."""
    return company_jobs.export_job(session, admin, member_id, job_id)


@router.post(
    f"{JOB_PATH}/reassignment",
    status_code=HTTPStatus.CREATED,
    responses=JOB_ERRORS | declare_errors(ConflictError),
)
def reassign_company_job(
    member_id: UUID,
    job_id: UUID,
    body: ReassignmentRequest,
    admin: ContractedAdmin,
    session: DatabaseSession,
) -> CompanyJob:
    """Returns the recipient's new job. The original stops are withdrawn, and accept visits."""
    return company_jobs.reassign_job(session, admin, member_id, job_id, body)


@router.delete(JOB_PATH, status_code=HTTPStatus.NO_CONTENT, responses=JOB_ERRORS)
def delete_company_job(
    member_id: UUID, job_id: UUID, admin: ContractedAdmin, session: DatabaseSession
) -> None:
    """A visit that arrives later makes the job visible again, with hasVisitsAfterDeletion."""
    company_jobs.delete_job(session, admin, member_id, job_id)

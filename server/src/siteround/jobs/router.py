from uuid import UUID

from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, ContractedDevice
from siteround.dependencies import DatabaseSession
from siteround.errors import ConflictError, NotFoundError, declare_errors
from siteround.jobs import admin_router, service
from siteround.jobs.schemas import JobIndex, JobSnapshot

router = APIRouter(tags=["jobs"], responses=AUTH_ERRORS)
router.include_router(admin_router.router)


@router.get("/jobs")
def get_job_index(device: ContractedDevice, session: DatabaseSession) -> JobIndex:
    """Returns the revision of each of the member's jobs, deleted ones too, latest date first."""
    return service.get_job_index(session, device.member_id)


@router.get("/jobs/{id}", responses=declare_errors(NotFoundError, ConflictError))
def get_job(
    id: UUID, device: ContractedDevice, session: DatabaseSession, epoch: int | None = None
) -> JobSnapshot:
    """Fails with epoch_changed (409) when `epoch` is not the server's."""
    return service.get_member_snapshot(session, device.member_id, id, epoch)

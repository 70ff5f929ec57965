from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, ContractedAdmin, CurrentAdmin
from siteround.dependencies import DatabaseSession
from siteround.dispatch import service
from siteround.dispatch.schemas import DispatchRequest, DispatchStatus, SendReceipt, SendRequest
from siteround.errors import ConflictError, NotFoundError, declare_errors
from siteround.task_queue import RequestTaskQueue

router = APIRouter(
    prefix="/admin", tags=["dispatch"], responses=AUTH_ERRORS | declare_errors(NotFoundError)
)


@router.post("/dispatches", status_code=HTTPStatus.ACCEPTED)
def create_dispatch(
    body: DispatchRequest,
    admin: ContractedAdmin,
    session: DatabaseSession,
    task_queue: RequestTaskQueue,
) -> DispatchStatus:
    """Queues the split of the stops among the members. It creates no job."""
    return DispatchStatus.model_validate(service.create_dispatch(session, admin, body, task_queue))


@router.get("/dispatches/{dispatch_id}")
def get_dispatch(
    dispatch_id: UUID, admin: CurrentAdmin, session: DatabaseSession
) -> DispatchStatus:
    dispatch = service.poll_dispatch(session, admin.company_id, dispatch_id)
    return DispatchStatus.model_validate(dispatch)


@router.delete(
    "/dispatches/{dispatch_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=declare_errors(ConflictError),
)
def cancel_dispatch(dispatch_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    service.cancel_dispatch(session, admin.company_id, dispatch_id)


@router.post("/dispatches/{dispatch_id}/jobs", responses=declare_errors(ConflictError))
def send_dispatch(
    dispatch_id: UUID, body: SendRequest, admin: ContractedAdmin, session: DatabaseSession
) -> SendReceipt:
    """Assigns the reviewed jobs, all or none. A repeated request creates nothing."""
    return service.send_dispatch(session, admin, dispatch_id, body.assignments)

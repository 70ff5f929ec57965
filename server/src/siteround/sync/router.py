from fastapi import APIRouter, Request
from sqlalchemy.orm import Session

from siteround.auth.dependencies import AUTH_ERRORS, TokenDeviceId, get_current_device
from siteround.companies.contract import check_contract
from siteround.errors import ConflictError, declare_errors
from siteround.sync import service
from siteround.sync.schemas import SyncRequest, SyncResponse
from siteround.transactions import run_in_transaction

router = APIRouter(tags=["sync"], responses=AUTH_ERRORS)


# With ContractedDevice, this most frequent request would use the thread pool five times, not once.
@router.post("/sync", responses=declare_errors(ConflictError))
async def push_outbox_items(
    body: SyncRequest, device_id: TokenDeviceId, request: Request
) -> SyncResponse:
    """Applies each item once. Fails with epoch_changed (409) after a restore from a backup."""

    def apply_request(session: Session) -> SyncResponse:
        device = get_current_device(device_id, session)
        check_contract(device.member.company)
        return service.apply_items(session, device, body)

    return await run_in_transaction(request, apply_request)

from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, ContractedDevice
from siteround.dependencies import DatabaseSession
from siteround.errors import ConflictError, declare_errors
from siteround.sync import service
from siteround.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"], responses=AUTH_ERRORS)


@router.post("/sync", responses=declare_errors(ConflictError))
def push_outbox_items(
    body: SyncRequest, device: ContractedDevice, session: DatabaseSession
) -> SyncResponse:
    """Applies each item once. Fails with epoch_changed (409) after a restore from a backup."""
    return service.apply_items(session, device, body)

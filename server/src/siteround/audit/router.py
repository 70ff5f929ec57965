from typing import Annotated

from fastapi import APIRouter, Query

from siteround.audit import service
from siteround.audit.schemas import AuditEventPage
from siteround.auth.dependencies import AUTH_ERRORS, CurrentAdmin
from siteround.dependencies import DatabaseSession

router = APIRouter(prefix="/admin", tags=["audit"], responses=AUTH_ERRORS)


@router.get("/audit-events")
def list_audit_events(
    admin: CurrentAdmin,
    session: DatabaseSession,
    cursor: Annotated[int | None, Query(ge=1, le=2**53)] = None,
) -> AuditEventPage:
    return service.list_audit_events(session, admin.company_id, cursor)

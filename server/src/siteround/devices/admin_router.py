from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from siteround.auth.dependencies import AUTH_ERRORS, ContractedAdmin, CurrentAdmin
from siteround.companies.members import lock_member
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.devices import link_codes, service
from siteround.devices.schemas import DeviceSummary, IssuedLinkCode, LinkCodeInput, LinkCodeSummary
from siteround.errors import ConflictError, NotFoundError, declare_errors
from siteround.mail.dependencies import RequestMailer

router = APIRouter(prefix="/admin", responses=AUTH_ERRORS)

LINK_CODE_ERRORS = declare_errors(NotFoundError, ConflictError)


@router.get("/link-codes")
def list_link_codes(admin: CurrentAdmin, session: DatabaseSession) -> list[LinkCodeSummary]:
    return link_codes.list_link_codes(session, admin.company_id)


@router.post("/link-codes", status_code=HTTPStatus.CREATED, responses=LINK_CODE_ERRORS)
def create_link_code(
    body: LinkCodeInput,
    admin: ContractedAdmin,
    session: DatabaseSession,
    mailer: RequestMailer,
    settings: AppSettings,
) -> IssuedLinkCode:
    member = lock_member(session, admin.company_id, body.member_id)
    code = link_codes.generate_code()
    if body.send_mail:
        day_count = link_codes.DEFAULT_LIFETIME.days
        mailer.enqueue_mail("link_code", member, code=code, day_count=day_count)
    return link_codes.create_link_code(session, member, code, settings, actor=admin)


@router.delete(
    "/link-codes/{link_code_id}", status_code=HTTPStatus.NO_CONTENT, responses=LINK_CODE_ERRORS
)
def revoke_link_code(link_code_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    link_codes.revoke_link_code(session, admin, link_code_id)


@router.get("/devices")
def list_devices(admin: CurrentAdmin, session: DatabaseSession) -> list[DeviceSummary]:
    return service.list_devices(session, admin.company_id)


@router.delete(
    "/devices/{device_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=declare_errors(NotFoundError),
)
def revoke_device(device_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    device = service.get_linked_device(session, admin.company_id, device_id)
    service.revoke_device(session, device, admin, "device_revoked")

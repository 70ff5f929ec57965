from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from siteround.auth.dependencies import CurrentAdmin
from siteround.auth.service import needs_invitation, send_invitation
from siteround.companies import members, service
from siteround.companies.schemas import (
    Colleague,
    CompanyDetails,
    CompanySettings,
    MemberInput,
    MemberSummary,
)
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.errors import ConflictError, NotFoundError, declare_errors
from siteround.mail.dependencies import RequestMailer

router = APIRouter(prefix="/admin")

MEMBER_ERRORS = declare_errors(NotFoundError, ConflictError)


@router.get("/company")
def get_company_details(admin: CurrentAdmin, session: DatabaseSession) -> CompanyDetails:
    return service.build_company_details(session, admin.company)


@router.put("/company/settings")
def update_company_settings(
    body: CompanySettings, admin: CurrentAdmin, session: DatabaseSession
) -> CompanyDetails:
    return service.update_company(session, admin.company_id, dict(body), admin)


@router.get("/members")
def list_members(admin: CurrentAdmin, session: DatabaseSession) -> list[MemberSummary]:
    return members.list_members(session, admin.company_id)


@router.post("/members", status_code=HTTPStatus.CREATED, responses=declare_errors(ConflictError))
def create_member(
    body: MemberInput,
    admin: CurrentAdmin,
    session: DatabaseSession,
    mailer: RequestMailer,
    settings: AppSettings,
) -> Colleague:
    """A new admin is mailed an invitation."""
    member = members.create_member(session, admin.company, body.name, body.role, body.email, admin)
    if needs_invitation(member):
        send_invitation(session, member, admin, mailer, settings)
    return Colleague.model_validate(member)


@router.put("/members/{member_id}", responses=MEMBER_ERRORS)
def update_member(
    member_id: UUID,
    body: MemberInput,
    admin: CurrentAdmin,
    session: DatabaseSession,
    mailer: RequestMailer,
    settings: AppSettings,
) -> Colleague:
    """Promotion mails an invitation. Demotion ends the member's console sessions."""
    member = members.update_member(session, admin, member_id, body, mailer, settings)
    return Colleague.model_validate(member)


@router.delete("/members/{member_id}", status_code=HTTPStatus.NO_CONTENT, responses=MEMBER_ERRORS)
def remove_member(member_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    """Revokes the member's devices, link codes and console sessions. Its jobs remain."""
    members.remove_member(session, admin, member_id)


@router.post(
    "/members/{member_id}/invitation", status_code=HTTPStatus.NO_CONTENT, responses=MEMBER_ERRORS
)
def resend_invitation(
    member_id: UUID,
    admin: CurrentAdmin,
    session: DatabaseSession,
    mailer: RequestMailer,
    settings: AppSettings,
) -> None:
    member = members.lock_member(session, admin.company_id, member_id)
    send_invitation(session, member, admin, mailer, settings)

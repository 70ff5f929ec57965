"""A company's members and their roles."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from siteround.audit.service import apply_changes, record_audit_event
from siteround.auth.member_tokens import delete_member_tokens
from siteround.auth.models import PasswordToken
from siteround.auth.service import needs_invitation, send_invitation, set_password
from siteround.companies.models import IS_ACTIVE_ADMIN, Company, Member, Role
from siteround.companies.schemas import Colleague, MemberInput, MemberSummary
from siteround.companies.service import lock_company
from siteround.devices.models import IS_ACTIVE_LINK_CODE, IS_LINKED_DEVICE, Device, LinkCode
from siteround.errors import ConflictError, NotFoundError
from siteround.events.service import publish_company_change
from siteround.mail.dependencies import Mailer
from siteround.settings import Settings


def is_member_of(company_id: UUID) -> ColumnElement[bool]:
    return (Member.company_id == company_id) & Member.removed_at.is_(None)


def list_colleagues(session: Session, member: Member) -> list[Colleague]:
    query = select(Member).where(is_member_of(member.company_id), Member.id != member.id)
    colleagues = session.scalars(query.order_by(func.lower(Member.name)))
    return [Colleague.model_validate(colleague) for colleague in colleagues]


def list_members(session: Session, company_id: UUID) -> list[MemberSummary]:
    contacts = (
        select(
            Device.member_id,
            func.count().filter(IS_LINKED_DEVICE).label("device_count"),
            func.max(Device.last_contact_at).label("last_contact_at"),
        )
        .where(Device.member_id == Member.id)
        .group_by(Device.member_id)
        .lateral()
    )
    rows = session.execute(
        select(Member, contacts.c.device_count, contacts.c.last_contact_at)
        .outerjoin(contacts, contacts.c.member_id == Member.id)
        .where(is_member_of(company_id))
        .order_by(func.lower(Member.name))
    )
    return [
        MemberSummary(
            id=member.id,
            name=member.name,
            role=member.role,
            email=member.email,
            is_invitation_pending=needs_invitation(member),
            device_count=device_count or 0,
            last_contact_at=last_contact_at,
        )
        for member, device_count, last_contact_at in rows
    ]


def lock_member(session: Session, company_id: UUID, member_id: UUID) -> Member:
    """Return the current state of a member, holding the lock of its company."""
    lock_company(session, company_id)
    query = select(Member).where(is_member_of(company_id), Member.id == member_id)
    member = session.scalar(query.execution_options(populate_existing=True))
    if member is None:
        raise NotFoundError("member_not_found", f"No member has the id {member_id}")
    return member


def flush_member(session: Session) -> None:
    try:
        session.flush()
    except IntegrityError as error:
        raise ConflictError("email_in_use", "Another admin has this email address") from error


def create_member(
    session: Session,
    company: Company,
    name: str,
    role: Role = "member",
    email: str | None = None,
    actor: Member | None = None,
) -> Member:
    member = Member(company=company, name=name, role=role, email=email)
    session.add(member)
    flush_member(session)
    record_audit_event(session, company.id, actor, "member_added", name)
    publish_company_change(session, company.id)
    return member


def get_or_create_member(session: Session, company_id: UUID, name: str) -> Member:
    company = lock_company(session, company_id)
    query = select(Member).where(is_member_of(company_id), Member.name == name)
    members = session.scalars(query).all()
    if len(members) > 1:
        raise ConflictError(
            "ambiguous_member",
            f"{len(members)} members are named {name!r}: create the code in the console",
        )
    return members[0] if members else create_member(session, company, name)


def end_console_access(session: Session, admin: Member) -> None:
    """An unaccepted invitation may be undeliverable, so another admin must have a password."""
    has_other_admin = exists().where(
        Member.company_id == admin.company_id,
        Member.id != admin.id,
        Member.password_hash.is_not(None),
        IS_ACTIVE_ADMIN,
    )
    if not session.scalar(select(has_other_admin)):
        raise ConflictError("last_admin", "The last admin cannot be demoted or removed")
    set_password(session, admin, None)


def update_member(
    session: Session,
    actor: Member,
    member_id: UUID,
    values: MemberInput,
    mailer: Mailer,
    settings: Settings,
) -> Member:
    member = lock_member(session, actor.company_id, member_id)
    has_new_login = (values.email, values.role) != (member.email, member.role)
    if member.role == "admin" and values.role != "admin":
        end_console_access(session, member)
    changes = apply_changes(member, dict(values))
    flush_member(session)
    if changes:
        record_audit_event(session, actor.company_id, actor, "member_updated", member.name, changes)
        publish_company_change(session, actor.company_id)
    if has_new_login:
        delete_member_tokens(session, PasswordToken, member)
        if needs_invitation(member):
            send_invitation(session, member, actor, mailer, settings)
    return member


def remove_member(session: Session, actor: Member, member_id: UUID) -> None:
    member = lock_member(session, actor.company_id, member_id)
    if member.role == "admin":
        end_console_access(session, member)
    member.removed_at = datetime.now(UTC)
    session.execute(
        update(Device)
        .where(Device.member_id == member.id, IS_LINKED_DEVICE)
        .values(revoked_at=member.removed_at)
    )
    session.execute(
        update(LinkCode)
        .where(LinkCode.member_id == member.id, IS_ACTIVE_LINK_CODE)
        .values(revoked_at=member.removed_at)
    )
    record_audit_event(session, actor.company_id, actor, "member_removed", member.name)
    publish_company_change(session, actor.company_id)

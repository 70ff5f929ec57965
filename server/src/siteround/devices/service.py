"""Linking, token renewal and revocation of devices."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.audit.models import AuditAction
from siteround.audit.service import record_audit_event
from siteround.auth.hashing import compute_sha256
from siteround.auth.tokens import encode_access_token
from siteround.companies.contract import check_contract
from siteround.companies.models import Member
from siteround.companies.service import build_company_profile, get_seated_member_ids, lock_company
from siteround.devices.link_codes import find_link_code
from siteround.devices.models import IS_LINKED_DEVICE, Device, LinkCode
from siteround.devices.schemas import AccessToken, DeviceSummary, LinkRequest, LinkResponse
from siteround.errors import BadRequestError, ForbiddenError, NotFoundError
from siteround.events.service import publish_company_change
from siteround.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(days=30)


def link_device(
    session: Session, request: LinkRequest, idempotency_key: str | None, settings: Settings
) -> LinkResponse:
    link_code = lock_link_code(session, request.code, settings)
    request_hash = compute_sha256(f"{link_code.id} {idempotency_key}") if idempotency_key else None
    device = find_retried_device(session, link_code, request_hash)
    if device is None:
        device = redeem_link_code(session, link_code, request.device_name, request_hash)
    return LinkResponse(
        access_token=encode_access_token(device, settings),
        expires_at=device.token_expires_at,
        member_id=device.member.id,
        role=device.member.role,
        company=build_company_profile(session, device.member),
    )


def lock_link_code(session: Session, code: str, settings: Settings) -> LinkCode:
    """Return the current state of a link code, holding the lock of its company."""
    link_code = find_link_code(session, code, settings)
    if link_code is not None:
        lock_company(session, link_code.member.company_id)
        session.refresh(link_code)
    if link_code is None or link_code.status == "revoked":
        raise BadRequestError("invalid_code", "The link code is unknown or revoked")
    return link_code


def find_retried_device(
    session: Session, link_code: LinkCode, request_hash: str | None
) -> Device | None:
    if request_hash is None:
        return None
    return session.scalar(
        select(Device).where(
            Device.member_id == link_code.member_id,
            Device.link_request_hash == request_hash,
            IS_LINKED_DEVICE,
        )
    )


def check_seat(session: Session, member: Member) -> None:
    seats_allowed = member.company.seats_allowed
    seated_member_ids = get_seated_member_ids(session, member.company_id)
    if member.id not in seated_member_ids and len(seated_member_ids) >= seats_allowed:
        raise ForbiddenError(
            "seat_limit", f"The company's seat limit of {seats_allowed} is reached"
        )


def redeem_link_code(
    session: Session, link_code: LinkCode, device_name: str, request_hash: str | None
) -> Device:
    member = link_code.member
    if link_code.status != "active":
        raise BadRequestError("expired_code", f"The link code is {link_code.status}")
    check_contract(member.company)
    check_seat(session, member)
    link_code.remaining_use_count -= 1
    device = Device(
        member=member,
        name=device_name,
        link_request_hash=request_hash,
        token_expires_at=datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    )
    session.add(device)
    session.flush()
    record_audit_event(session, member.company_id, member, "device_linked", device_name)
    publish_company_change(session, member.company_id)
    return device


def renew_access_token(device: Device, settings: Settings) -> AccessToken:
    """The previous token stays valid until its own expiry, so a lost response can be retried."""
    device.token_expires_at = datetime.now(UTC) + ACCESS_TOKEN_LIFETIME
    return AccessToken(
        access_token=encode_access_token(device, settings), expires_at=device.token_expires_at
    )


def list_devices(session: Session, company_id: UUID) -> list[DeviceSummary]:
    devices = session.scalars(
        select(Device)
        .join(Member)
        .where(Member.company_id == company_id, IS_LINKED_DEVICE)
        .order_by(Device.last_contact_at.desc())
    )
    return [DeviceSummary.model_validate(device) for device in devices]


def get_linked_device(session: Session, company_id: UUID, device_id: UUID) -> Device:
    device = session.scalar(
        select(Device)
        .join(Member)
        .where(Member.company_id == company_id, Device.id == device_id, IS_LINKED_DEVICE)
    )
    if device is None:
        raise NotFoundError("device_not_found", f"No linked device has the id {device_id}")
    return device


def revoke_device(session: Session, device: Device, actor: Member, action: AuditAction) -> None:
    device.revoked_at = datetime.now(UTC)
    record_audit_event(session, actor.company_id, actor, action, device.name)
    publish_company_change(session, actor.company_id)

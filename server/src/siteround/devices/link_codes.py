"""Creation, lookup and revocation of link codes."""

import hmac
import re
import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from siteround.audit.service import record_audit_event
from siteround.auth.hashing import password_hasher
from siteround.companies.models import Member
from siteround.companies.service import lock_company
from siteround.devices.models import IS_ACTIVE_LINK_CODE, LinkCode
from siteround.devices.schemas import IssuedLinkCode, LinkCodeSummary
from siteround.errors import ConflictError, NotFoundError
from siteround.settings import Settings

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8
DEFAULT_LIFETIME = timedelta(days=7)
HISTORY_DURATION = timedelta(days=30)


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(code: str, settings: Settings) -> str:
    """The salt derives from the code and SECRET_KEY, so a lookup is one hash and one index scan."""
    normalized_code = re.sub(r"[\s-]", "", code).upper().encode()
    salt = hmac.digest(
        settings.secret_key.get_secret_value().encode(), b"link code " + normalized_code, "sha256"
    )
    return password_hasher.hash(normalized_code, salt=salt)


def find_link_code(session: Session, code: str, settings: Settings) -> LinkCode | None:
    return session.scalar(select(LinkCode).where(LinkCode.code_hash == hash_code(code, settings)))


def create_link_code(
    session: Session,
    member: Member,
    code: str,
    settings: Settings,
    *,
    use_count: int = 1,
    lifetime: timedelta = DEFAULT_LIFETIME,
    actor: Member | None = None,
) -> IssuedLinkCode:
    link_code = LinkCode(
        member=member,
        code_hash=hash_code(code, settings),
        remaining_use_count=use_count,
        expires_at=datetime.now(UTC) + lifetime,
    )
    session.add(link_code)
    session.flush()
    record_audit_event(session, member.company_id, actor, "link_code_created", member.name)
    return IssuedLinkCode(id=link_code.id, code=code, expires_at=link_code.expires_at)


def list_link_codes(session: Session, company_id: UUID) -> list[LinkCodeSummary]:
    """Return the active codes, then the others created within HISTORY_DURATION, newest first."""
    is_recent = LinkCode.created_at > func.now() - HISTORY_DURATION
    link_codes = session.scalars(
        select(LinkCode)
        .join(Member)
        .where(Member.company_id == company_id, IS_ACTIVE_LINK_CODE | is_recent)
        .order_by(IS_ACTIVE_LINK_CODE.desc(), LinkCode.created_at.desc())
    )
    return [LinkCodeSummary.model_validate(link_code) for link_code in link_codes]


def revoke_link_code(session: Session, admin: Member, link_code_id: UUID) -> None:
    lock_company(session, admin.company_id)
    link_code = session.scalar(
        select(LinkCode)
        .join(Member)
        .where(Member.company_id == admin.company_id, LinkCode.id == link_code_id)
    )
    if link_code is None:
        raise NotFoundError("link_code_not_found", f"No link code has the id {link_code_id}")
    if link_code.status == "used":
        raise ConflictError("link_code_used", "The link code is used: revoke its device instead")
    if link_code.status == "active":
        link_code.revoked_at = datetime.now(UTC)
        record_audit_event(
            session, admin.company_id, admin, "link_code_revoked", link_code.member.name
        )

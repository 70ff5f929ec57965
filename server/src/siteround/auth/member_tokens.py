"""Storage of console sessions and password tokens. Only their hashes are stored."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from siteround.auth.hashing import compute_sha256
from siteround.auth.models import MemberToken
from siteround.companies.models import IS_ACTIVE_ADMIN, Member


def create_token(
    session: Session, model: type[MemberToken], member: Member, lifetime: timedelta
) -> str:
    session.execute(
        delete(model).where(model.member_id == member.id, model.expires_at <= func.now())
    )
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + lifetime
    session.add(model(token_hash=compute_sha256(token), member_id=member.id, expires_at=expires_at))
    return token


def find_admin_by_token(session: Session, model: type[MemberToken], token: str) -> Member | None:
    return session.scalar(
        select(Member)
        .join(model)
        .where(
            model.token_hash == compute_sha256(token),
            model.expires_at > func.now(),
            IS_ACTIVE_ADMIN,
        )
    )


def delete_token(session: Session, model: type[MemberToken], token: str) -> bool:
    """Return whether the token existed. Of concurrent callers, one gets True."""
    statement = delete(model).where(model.token_hash == compute_sha256(token))
    return session.scalar(statement.returning(model.token_hash)) is not None


def delete_member_tokens(session: Session, model: type[MemberToken], member: Member) -> None:
    session.execute(delete(model).where(model.member_id == member.id))

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base


class MemberToken(Base):
    """A random token that stands for a member until it expires or its row is deleted."""

    __abstract__ = True

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class AdminSession(MemberToken):
    """The value of the console's cookie."""

    __tablename__ = "admin_sessions"


class PasswordToken(MemberToken):
    """The secret in an invitation or a password reset link."""

    __tablename__ = "password_tokens"


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

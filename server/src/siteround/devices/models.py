from datetime import UTC, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from siteround.companies.models import Member
from siteround.database import Base

LinkCodeStatus = Literal["active", "used", "expired", "revoked"]


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    linked_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_contact_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Identifies the link code and Idempotency-Key of the request that created the device.
    link_request_hash: Mapped[str | None]
    token_expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(lazy="joined", innerjoin=True)


class LinkCode(Base):
    __tablename__ = "link_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str] = mapped_column(unique=True)
    remaining_use_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship(lazy="joined", innerjoin=True)

    @property
    def status(self) -> LinkCodeStatus:
        if self.revoked_at is not None:
            return "revoked"
        if self.remaining_use_count == 0:
            return "used"
        return "active" if self.expires_at > datetime.now(UTC) else "expired"


IS_LINKED_DEVICE = Device.revoked_at.is_(None) & (Device.token_expires_at > func.now())
IS_ACTIVE_LINK_CODE = (
    LinkCode.revoked_at.is_(None)
    & (LinkCode.remaining_use_count > 0)
    & (LinkCode.expires_at > func.now())
)

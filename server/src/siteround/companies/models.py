from datetime import UTC, date, datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from siteround.database import Base

GRACE_PERIOD = timedelta(days=14)

Role = Literal["member", "admin"]
ContractState = Literal["active", "grace", "expired", "suspended"]
ExportAudience = Literal["nobody", "admins", "everyone"]


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    contract_end_date: Mapped[date]
    is_suspended: Mapped[bool] = mapped_column(default=False)
    seats_allowed: Mapped[int]
    allows_import: Mapped[bool] = mapped_column(default=True)
    allows_share: Mapped[bool] = mapped_column(default=True)
    allows_media: Mapped[bool] = mapped_column(default=True)
    export_audience: Mapped[ExportAudience] = mapped_column(Text, default="everyone")
    max_stops_per_job: Mapped[int] = mapped_column(default=200)
    travel_time_factor: Mapped[float] = mapped_column(default=1.0)

    @property
    def grace_end_date(self) -> date:
        return self.contract_end_date + GRACE_PERIOD

    @property
    def contract_state(self) -> ContractState:
        if self.is_suspended:
            return "suspended"
        today = datetime.now(UTC).date()
        if today <= self.contract_end_date:
            return "active"
        return "grace" if today <= self.grace_end_date else "expired"

    @property
    def has_valid_contract(self) -> bool:
        return self.contract_state in ("active", "grace")


class Member(Base):
    __tablename__ = "members"
    # The email address identifies an admin at sign-in, so it is unique across companies.
    __table_args__ = (
        Index(
            "uq_members_admin_email",
            "email",
            unique=True,
            postgresql_where=text("role = 'admin' AND removed_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    email: Mapped[str | None]
    role: Mapped[Role] = mapped_column(Text, default="member")
    # Set only while the member is an admin who has accepted the invitation.
    password_hash: Mapped[str | None]
    # A removed member keeps its row, because its jobs still name it as their owner.
    removed_at: Mapped[datetime | None]

    company: Mapped[Company] = relationship(lazy="joined", innerjoin=True)


IS_ACTIVE_ADMIN = (Member.role == "admin") & Member.removed_at.is_(None)

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base

AuditAction = Literal[
    "company_created",
    "company_updated",
    "member_added",
    "member_updated",
    "member_removed",
    "invitation_sent",
    "password_set",
    "link_code_created",
    "link_code_revoked",
    "device_linked",
    "device_unlinked",
    "device_revoked",
    "jobs_dispatched",
    "job_reassigned",
    "job_exported",
    "job_deleted",
]


class AuditEvent(Base):
    """Names are copied, so that an event reads the same after a rename or a deletion."""

    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "company_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # None stands for the operator's CLI.
    actor_name: Mapped[str | None]
    action: Mapped[AuditAction] = mapped_column(Text)
    subject: Mapped[str]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

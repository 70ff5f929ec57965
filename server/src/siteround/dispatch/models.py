from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base

DispatchState = Literal["queued", "running", "ready", "failed", "cancelled", "sent"]


class Dispatch(Base):
    """One split of a list of stops among members."""

    __tablename__ = "dispatches"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[DispatchState] = mapped_column(Text, default="queued")
    progress: Mapped[float] = mapped_column(default=0)
    error_code: Mapped[str | None]
    request: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)
    plan: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Also the worker's heartbeat.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())

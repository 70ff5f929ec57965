from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base


class AppliedItem(Base):
    """An accepted outbox item. A retry gets the recorded result and changes nothing."""

    __tablename__ = "applied_items"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    applied_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


class Epoch(Base):
    """One restore from a backup. The greatest value is the server epoch, which is 0 before any."""

    __tablename__ = "epochs"

    value: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)

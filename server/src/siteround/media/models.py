from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base


class MediaFile(Base):
    """A file on disk. It has no foreign key, so that the purge finds it after any deletion."""

    __tablename__ = "media_files"

    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    media_id: Mapped[UUID] = mapped_column(primary_key=True)
    # When the purge first found no media item for the file.
    unreferenced_at: Mapped[datetime | None]

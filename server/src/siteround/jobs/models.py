"""Jobs and their content.

Clients choose every `id`, so an id is unique only within its member or job. Equal ids of two
members name unrelated rows, and a collision can neither change nor reveal another member's data.
"""

import datetime as dt
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Identity,
    Index,
    Text,
    UniqueConstraint,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from siteround.database import Base

ActiveJobState = Literal["draft", "planned", "in_progress", "completed"]
JobState = Literal[ActiveJobState, "archived"]
EndMode = Literal["start", "place", "none"]
StopStatus = Literal["pending", "arrived", "done", "skipped", "failed"]
StatusReason = Literal[
    "nobody_there", "no_access", "wrong_address", "out_of_time", "cancelled", "other"
]
MediaKind = Literal["photo", "voice"]


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("member_id", "id"),
        Index(None, "company_id", "date"),
        CheckConstraint("(end_mode = 'place') = (\"end\" IS NOT NULL)", "end_matches_end_mode"),
        CheckConstraint(
            "(state = 'archived') = (state_before_archive IS NOT NULL)",
            "state_before_archive_matches_state",
        ),
    )

    row_id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    id: Mapped[UUID]

    name: Mapped[str]
    date: Mapped[dt.date]
    departure_time: Mapped[str]
    start: Mapped[dict[str, Any]] = mapped_column(JSONB)
    end_mode: Mapped[EndMode] = mapped_column(Text)
    end: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    end_leg: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    default_dwell_min: Mapped[int]
    manual_order: Mapped[bool]
    state: Mapped[JobState] = mapped_column(Text)
    state_before_archive: Mapped[ActiveJobState | None] = mapped_column(Text)
    pinned_stop_id: Mapped[UUID | None]
    shared: Mapped[bool]
    shared_from: Mapped[str | None]
    returned_at: Mapped[dt.datetime | None]
    total_distance_m: Mapped[int | None] = mapped_column(BigInteger)
    total_duration_s: Mapped[int | None] = mapped_column(BigInteger)

    # Every write advances `revision`. Only an edit (a put or a patch) can cause a conflict.
    revision: Mapped[int] = mapped_column(BigInteger)
    edit_revision: Mapped[int] = mapped_column(BigInteger)
    edited_at: Mapped[dt.datetime]
    # The writer of `edit_revision`. None is the console.
    writer_installation_id: Mapped[UUID | None]
    writer_name: Mapped[str]
    # The last edit by any other writer.
    previous_writer_revision: Mapped[int] = mapped_column(BigInteger)

    # Phones remove a job that has a tombstone. It is never cleared.
    tombstoned_at: Mapped[dt.datetime | None]
    # The console hides a deleted job. Field work that arrives later clears `deleted_at`.
    deleted_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    visited_after_deletion_at: Mapped[dt.datetime | None]
    # The content of a deleted job is erased after a retention period.
    is_purged: Mapped[bool]


class Stop(Base):
    __tablename__ = "stops"
    __table_args__ = (CheckConstraint("window_end > window_start", "window_ends_after_start"),)

    job_row_id: Mapped[int] = mapped_column(
        ForeignKey("jobs.row_id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    label: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    seq: Mapped[int]
    window_start: Mapped[str | None]
    window_end: Mapped[str | None]
    status: Mapped[StopStatus] = mapped_column(Text)
    status_at: Mapped[dt.datetime | None]
    status_reason: Mapped[StatusReason | None] = mapped_column(Text)
    arrived_at: Mapped[dt.datetime | None]
    withdrawn_at: Mapped[dt.datetime | None]
    travel_duration_s: Mapped[int | None]
    travel_distance_m: Mapped[int | None]
    leg_polyline: Mapped[str | None]


class StopChild(Base):
    __abstract__ = True

    job_row_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    stop_id: Mapped[UUID]
    created_at: Mapped[dt.datetime]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[ForeignKeyConstraint, Index]:
        return (
            ForeignKeyConstraint(
                ["job_row_id", "stop_id"], ["stops.job_row_id", "stops.id"], ondelete="CASCADE"
            ),
            Index(None, "stop_id", "job_row_id"),
        )


class StopEntry(StopChild):
    __tablename__ = "stop_entries"

    dwell_min: Mapped[int]
    note: Mapped[str]


class Media(StopChild):
    """The metadata of a photo or a clip. `MediaFile` records that its bytes have arrived."""

    __tablename__ = "media"

    kind: Mapped[MediaKind] = mapped_column(Text)
    duration_s: Mapped[int | None]


Index(None, Media.id)

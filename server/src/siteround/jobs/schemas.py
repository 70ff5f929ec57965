import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from siteround.jobs.models import (
    ActiveJobState,
    EndMode,
    JobState,
    MediaKind,
    StatusReason,
    StopStatus,
)
from siteround.schemas import ApiModel, FailFastList, Instant, Place, UserText, WallClockTime

MAX_STOPS_PER_JOB = 1000
MAX_ENTRIES_PER_STOP = 5
MAX_SAFE_INTEGER = 2**53 - 1

JobName = Annotated[UserText, Field(min_length=1, max_length=60)]
DwellMinutes = Annotated[int, Field(ge=0, le=480)]
StopIndex = Annotated[int, Field(ge=0, lt=MAX_STOPS_PER_JOB)]
Measurement = Annotated[int, Field(ge=0, lt=2**31)]
Total = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Polyline = Annotated[UserText, Field(max_length=1_000_000)]


def check_window_order(window_start: str | None, window_end: str | None) -> None:
    if window_start and window_end and window_end <= window_start:
        raise ValueError("windowEnd must be after windowStart")


class EntryDocument(ApiModel):
    id: UUID
    stop_id: UUID
    dwell_min: DwellMinutes
    note: UserText = Field(max_length=1000)
    created_at: Instant


class MediaDocument(ApiModel):
    id: UUID
    stop_id: UUID
    kind: MediaKind
    duration_s: Measurement | None
    created_at: Instant


class EndLeg(ApiModel):
    travel_duration_s: Measurement
    travel_distance_m: Measurement
    leg_polyline: Polyline | None


class StopFields(ApiModel):
    id: UUID
    place: Place
    seq: StopIndex
    window_start: WallClockTime | None
    window_end: WallClockTime | None
    status: StopStatus
    status_at: Instant | None
    status_reason: StatusReason | None
    arrived_at: Instant | None
    withdrawn_at: Instant | None
    travel_duration_s: Measurement | None
    travel_distance_m: Measurement | None
    leg_polyline: Polyline | None

    @model_validator(mode="after")
    def check_window(self) -> Self:
        check_window_order(self.window_start, self.window_end)
        return self


class StopDocument(StopFields):
    entries: list[EntryDocument] = Field(max_length=MAX_ENTRIES_PER_STOP)
    media: FailFastList[MediaDocument]

    @model_validator(mode="after")
    def check_stop_ids(self) -> Self:
        stop_ids = {entry.stop_id for entry in self.entries} | {item.stop_id for item in self.media}
        if stop_ids - {self.id}:
            raise ValueError("the stopId of each entry and media item must be the id of its stop")
        return self


class JobDocument(ApiModel):
    """A job with its stops, entries and media metadata."""

    id: UUID
    name: JobName
    date: dt.date
    departure_time: WallClockTime
    start: Place
    end_mode: EndMode
    end: Place | None
    end_leg: EndLeg | None
    default_dwell_min: DwellMinutes
    manual_order: bool
    state: JobState
    state_before_archive: ActiveJobState | None
    pinned_stop_id: UUID | None
    shared: bool
    shared_from: Annotated[UserText, Field(max_length=200)] | None
    returned_at: Instant | None
    total_distance_m: Total | None
    total_duration_s: Total | None
    stops: FailFastList[StopDocument] = Field(max_length=MAX_STOPS_PER_JOB)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if (self.end_mode == "place") != (self.end is not None):
            raise ValueError("end must be set exactly when endMode is place")
        if (self.state == "archived") != (self.state_before_archive is not None):
            raise ValueError("stateBeforeArchive must be set exactly when state is archived")
        ids = [stop.id for stop in self.stops]
        ids += [entry.id for stop in self.stops for entry in stop.entries]
        ids += [item.id for stop in self.stops for item in stop.media]
        if len(set(ids)) < len(ids):
            raise ValueError("the ids of stops, entries and media must be unique")
        return self


class Writer(ApiModel):
    kind: Literal["phone", "console"]
    name: str = Field(description="The name of the device, or of the admin.")


class JobSnapshot(ApiModel):
    """The server's copy of a job."""

    job: JobDocument
    revision: int
    changed_at: Instant
    changed_by: Writer
    uploaded_media_ids: list[UUID]


class JobVersion(ApiModel):
    id: UUID
    revision: int
    deleted: bool


class JobIndex(ApiModel):
    epoch: int
    jobs: list[JobVersion]

import datetime as dt
from typing import Annotated, Any, Literal, Self, TypedDict
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator, with_config
from pydantic.alias_generators import to_camel

from siteround.jobs.models import ActiveJobState, EndMode, JobState, StatusReason, StopStatus
from siteround.jobs.schemas import (
    MAX_STOPS_PER_JOB,
    DwellMinutes,
    EndLeg,
    EntryDocument,
    JobDocument,
    JobName,
    JobSnapshot,
    Measurement,
    MediaDocument,
    Polyline,
    StopFields,
    StopIndex,
    Total,
)
from siteround.schemas import ApiModel, FailFastList, Instant, Place, WallClockTime

MAX_ITEMS_PER_REQUEST = 100

# The bound keeps an IN list below PostgreSQL's limit of 65,535 parameters.
IdList = Annotated[FailFastList[UUID], Field(max_length=30_000)]


@with_config(ConfigDict(alias_generator=to_camel))
class JobFieldChanges(TypedDict, total=False):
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
    total_distance_m: Total | None
    total_duration_s: Total | None


class StopReference(TypedDict):
    id: UUID


@with_config(ConfigDict(alias_generator=to_camel))
class StopChanges(StopReference, total=False):
    place: Place
    seq: StopIndex
    window_start: WallClockTime | None
    window_end: WallClockTime | None
    status: StopStatus
    status_at: Instant | None
    status_reason: StatusReason | None
    arrived_at: Instant | None
    travel_duration_s: Measurement | None
    travel_distance_m: Measurement | None
    leg_polyline: Polyline | None


class JobChanges(ApiModel):
    fields: JobFieldChanges = Field(default_factory=JobFieldChanges)
    added_stops: FailFastList[StopFields] = Field(default=[], max_length=MAX_STOPS_PER_JOB)
    changed_stops: FailFastList[StopChanges] = Field(default=[], max_length=MAX_STOPS_PER_JOB)
    removed_stop_ids: IdList = Field(default=[])
    saved_entries: FailFastList[EntryDocument] = Field(default=[])
    removed_entry_ids: IdList = Field(default=[])
    saved_media: FailFastList[MediaDocument] = Field(default=[])
    removed_media_ids: IdList = Field(default=[])


class JobPayload(ApiModel):
    job_id: UUID


class EditPayload(JobPayload):
    base_revision: int = Field(ge=0, description="The revision that the phone edited; 0 if new.")


class PutPayload(EditPayload):
    job: JobDocument
    retained_stop_ids: IdList = Field(
        default=[],
        description="A large job spans several puts. Each retains the stops of the others.",
    )

    @model_validator(mode="after")
    def check_ids(self) -> Self:
        if self.job.id != self.job_id:
            raise ValueError("job.id must equal jobId")
        if len(self.job.stops) + len(self.retained_stop_ids) > MAX_STOPS_PER_JOB:
            raise ValueError(f"a job has at most {MAX_STOPS_PER_JOB} stops")
        if {stop.id for stop in self.job.stops}.intersection(self.retained_stop_ids):
            raise ValueError("retainedStopIds must not name a stop of job.stops")
        return self


class PatchPayload(EditPayload):
    changes: JobChanges


class SharePayload(JobPayload):
    recipient_id: UUID


class PutItem(ApiModel):
    id: UUID
    op: Literal["job.put"]
    payload: PutPayload


class PatchItem(ApiModel):
    id: UUID
    op: Literal["job.patch"]
    payload: PatchPayload


class DeleteItem(ApiModel):
    id: UUID
    op: Literal["job.delete"]
    payload: JobPayload


class ShareItem(ApiModel):
    id: UUID
    op: Literal["job.share"]
    payload: SharePayload


class ReturnItem(ApiModel):
    id: UUID
    op: Literal["job.return"]
    payload: JobPayload


type OutboxItem = Annotated[
    PutItem | PatchItem | DeleteItem | ShareItem | ReturnItem, Field(discriminator="op")
]


class InvalidItem(ApiModel):
    """Any other item. It is rejected alone, and the rest of the request applies."""

    id: UUID
    op: str
    payload: Any


class SyncRequest(ApiModel):
    items: list[Annotated[OutboxItem | InvalidItem, Field(union_mode="left_to_right")]] = Field(
        max_length=MAX_ITEMS_PER_REQUEST
    )
    installation_id: UUID | None = Field(
        default=None, description="Identifies the writer across relinking. Defaults to the device."
    )
    epoch: int | None = Field(default=None, description="The last epoch that the phone has seen.")


class AcceptedResult(ApiModel):
    id: UUID
    status: Literal["accepted"]
    revision: int


class ConflictResult(ApiModel):
    id: UUID
    status: Literal["conflict"]
    server_copy: JobSnapshot | None = Field(description="Set on the job's first conflict only.")


class RejectedResult(ApiModel):
    id: UUID
    status: Literal["rejected"]
    code: str
    message: str


type ItemResult = Annotated[
    AcceptedResult | ConflictResult | RejectedResult, Field(discriminator="status")
]


class SyncResponse(ApiModel):
    epoch: int
    results: list[ItemResult] = Field(description="One result per item, in the request's order.")

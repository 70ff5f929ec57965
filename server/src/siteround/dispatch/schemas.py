from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from siteround.dispatch.models import DispatchState
from siteround.jobs.schemas import DwellMinutes, JobDocument, check_window_order
from siteround.schemas import ApiModel, Coordinates, WallClockTime

MAX_STOP_COUNT = 2000
MAX_MEMBER_COUNT = 200

UnassignedReason = Literal[
    "no_road_route",
    "visit_too_long",
    "window_outside_hours",
    "stop_limit",
    "window_conflict",
    "hours_exceeded",
]


class DispatchStop(Coordinates):
    dwell_min: DwellMinutes
    window_start: WallClockTime | None
    window_end: WallClockTime | None

    @model_validator(mode="after")
    def check_window(self) -> Self:
        check_window_order(self.window_start, self.window_end)
        return self


class DispatchRequest(ApiModel):
    member_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)
    start: Coordinates
    returns_to_start: bool
    departure_time: WallClockTime
    latest_finish_time: WallClockTime
    stops: list[DispatchStop] = Field(min_length=1, max_length=MAX_STOP_COUNT)

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.latest_finish_time <= self.departure_time:
            raise ValueError("latestFinishTime must be after departureTime")
        if len(set(self.member_ids)) < len(self.member_ids):
            raise ValueError("memberIds must be unique")
        return self


class PlannedRoute(ApiModel):
    member_id: UUID
    stop_indexes: list[int] = Field(description="Indexes of the request's stops, in driving order.")


class UnassignedStop(ApiModel):
    stop_index: int
    reason: UnassignedReason


class DispatchPlan(ApiModel):
    """Has one route per member, and names each stop of the request exactly once."""

    routes: list[PlannedRoute]
    unassigned_stops: list[UnassignedStop]


class DispatchStatus(ApiModel):
    id: UUID
    state: DispatchState
    progress: float = Field(description="In 0..1.")
    error_code: str | None = Field(
        description="routing_unavailable, worker_unavailable or planning_failed."
    )
    plan: DispatchPlan | None


class Assignment(ApiModel):
    member_id: UUID
    job: JobDocument


class SendRequest(ApiModel):
    assignments: list[Assignment] = Field(min_length=1, max_length=MAX_MEMBER_COUNT)


class SendReceipt(ApiModel):
    was_already_sent: bool

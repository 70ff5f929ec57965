"""Copies the plan of a job for another member."""

from collections.abc import Sequence
from datetime import datetime
from uuid import uuid4

from siteround.jobs.schemas import JobDocument, StopDocument

NO_ROAD_LEG = {"travel_duration_s": None, "travel_distance_m": None, "leg_polyline": None}
NO_VISIT = {"status": "pending", "status_at": None, "status_reason": None, "arrived_at": None}


def copy_stop_plan(stop: StopDocument, seq: int, started_at: datetime | None) -> StopDocument:
    """A visited stop keeps the entries written before `started_at`, the job's first arrival.

    The stop's own arrival can be too late: Done sets it after the member has written the note.
    """
    stop_id = uuid4()
    entries = [
        entry.model_copy(update={"id": uuid4(), "stop_id": stop_id})
        for entry in stop.entries
        if stop.arrived_at is None or started_at is None or entry.created_at < started_at
    ]
    changes = {"id": stop_id, "seq": seq, "entries": entries, "media": [], "withdrawn_at": None}
    return stop.model_copy(update=changes | NO_VISIT)


def copy_plan(job: JobDocument, stops: Sequence[StopDocument], sender_name: str) -> JobDocument:
    """Return an unvisited job with new ids, over `stops`, which are some or all stops of `job`."""
    started_at = min((stop.arrived_at for stop in job.stops if stop.arrived_at), default=None)
    copied_stops = [copy_stop_plan(stop, seq, started_at) for seq, stop in enumerate(stops)]
    # The legs of `job` bypass its skipped stops.
    has_same_legs = len(stops) == len(job.stops) and all(stop.status != "skipped" for stop in stops)
    if not has_same_legs:
        copied_stops = [stop.model_copy(update=NO_ROAD_LEG) for stop in copied_stops]
    return job.model_copy(
        update={
            "id": uuid4(),
            "stops": copied_stops,
            "end_leg": job.end_leg if has_same_legs else None,
            "state": "draft" if (job.state_before_archive or job.state) == "draft" else "planned",
            "state_before_archive": None,
            "pinned_stop_id": None,
            "shared": True,
            "shared_from": sender_name,
            "returned_at": None,
            "total_distance_m": None,
            "total_duration_s": None,
        }
    )

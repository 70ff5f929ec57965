"""Copies the plan of a job for another member."""

from collections.abc import Sequence
from uuid import uuid4

from siteround.jobs.schemas import JobDocument, StopDocument

NO_ROAD_LEG = {"travel_duration_s": None, "travel_distance_m": None, "leg_polyline": None}
NO_VISIT = {"status": "pending", "status_at": None, "status_reason": None, "arrived_at": None}


def copy_stop_plan(stop: StopDocument, seq: int) -> StopDocument:
    """Entries written before the visit are instructions, and belong to the plan."""
    stop_id = uuid4()
    visited_at = stop.arrived_at or stop.status_at
    entries = [
        entry.model_copy(update={"id": uuid4(), "stop_id": stop_id})
        for entry in stop.entries
        if visited_at is None or entry.created_at < visited_at
    ]
    changes = {"id": stop_id, "seq": seq, "entries": entries, "media": [], "withdrawn_at": None}
    return stop.model_copy(update=changes | NO_VISIT)


def copy_plan(job: JobDocument, stops: Sequence[StopDocument], sender_name: str) -> JobDocument:
    """Return an unvisited job with new ids, over `stops`, which are some or all stops of `job`."""
    copied_stops = [copy_stop_plan(stop, seq) for seq, stop in enumerate(stops)]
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

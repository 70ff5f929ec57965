import time
from typing import Any
from uuid import UUID

from celery import shared_task

from siteround.companies.models import Company
from siteround.dispatch.planner import compute_plan
from siteround.dispatch.schemas import DispatchRequest
from siteround.dispatch.service import IS_QUEUED, IS_RUNNING, update_dispatch
from siteround.geo.routing.matrix import compute_travel_matrix
from siteround.geo.routing.osrm import OsrmClient, OsrmError
from siteround.runtime import open_transaction
from siteround.settings import Settings

PROGRESS_INTERVAL_S = 0.5


class DispatchStoppedError(Exception):
    """The dispatch was cancelled, or timed out, while it was running."""


class StatusWriter:
    """Saves the progress and the outcome of a running dispatch."""

    def __init__(self, settings: Settings, dispatch_id: UUID) -> None:
        self._settings = settings
        self._dispatch_id = dispatch_id
        self._next_progress_time = time.monotonic()

    def save_values(self, values: dict[str, Any]) -> bool:
        """Return whether the dispatch was still running."""
        with open_transaction(self._settings) as session:
            return update_dispatch(session, self._dispatch_id, IS_RUNNING, values) is not None

    def report_progress(self, fraction: float) -> None:
        if time.monotonic() >= self._next_progress_time:
            if not self.save_values({"progress": fraction}):
                raise DispatchStoppedError
            self._next_progress_time = time.monotonic() + PROGRESS_INTERVAL_S


@shared_task
def plan_dispatch(dispatch_id: str) -> None:
    settings = Settings()
    with open_transaction(settings) as session:
        dispatch = update_dispatch(session, UUID(dispatch_id), IS_QUEUED, {"state": "running"})
        if dispatch is None:
            return
        request = DispatchRequest.model_validate(dispatch.request)
        company = session.get_one(Company, dispatch.company_id)

    writer = StatusWriter(settings, dispatch.id)
    try:
        with OsrmClient(settings.osrm_url) as osrm:
            points = [request.start, *request.stops]
            matrix = compute_travel_matrix(osrm, points, company.travel_time_factor)
        stop_limit = company.max_stops_per_job
        plan = compute_plan(request, matrix.durations, stop_limit, writer.report_progress)
        writer.save_values({"state": "ready", "progress": 1, "plan": plan.model_dump(mode="json")})
    except DispatchStoppedError:
        return
    except OsrmError as error:
        writer.save_values({"state": "failed", "error_code": error.code})
    except Exception:
        writer.save_values({"state": "failed", "error_code": "planning_failed"})
        raise

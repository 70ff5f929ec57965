"""Celery configuration, and enqueueing from a request."""

from typing import Annotated, Any

from celery import Celery
from celery.schedules import crontab
from fastapi import Depends, Request
from kombu.exceptions import OperationalError
from sqlalchemy import event

from siteround.dependencies import DatabaseSession
from siteround.errors import ServiceUnavailableError
from siteround.settings import Settings

TASK_PACKAGES = [
    "siteround.auth",
    "siteround.dispatch",
    "siteround.mail",
    "siteround.media",
    "siteround.sync",
]


def create_celery(settings: Settings) -> Celery:
    celery = Celery("siteround", broker=settings.celery_broker_url)
    celery.conf.update(
        task_acks_late=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        broker_connection_retry_on_startup=True,
        # Clock times, in UTC: an interval would start again with each new scheduler container.
        beat_schedule={
            "purge-deleted-media": {
                "task": "siteround.media.tasks.purge_deleted_media",
                "schedule": crontab(minute=0),
            },
            "purge-expired-records": {
                "task": "siteround.sync.tasks.purge_expired_records",
                "schedule": crontab(hour=3, minute=30),
            },
        },
    )
    celery.autodiscover_tasks(TASK_PACKAGES)
    return celery


def send_task(celery: Celery, task_name: str, arguments: dict[str, Any]) -> None:
    # kwargsrepr keeps the arguments, which can hold codes and tokens, out of the worker's log.
    celery.send_task(task_name, kwargs=arguments, kwargsrepr="{...}")


class TaskQueue:
    """Sends tasks to the broker after the request's transaction commits."""

    def __init__(self, request: Request, session: DatabaseSession) -> None:
        self._celery: Celery = request.app.state.celery
        self._session = session

    def enqueue_task(self, task_name: str, arguments: dict[str, Any]) -> None:
        self._require_broker()
        event.listen(
            self._session,
            "after_commit",
            lambda _: send_task(self._celery, task_name, arguments),
            once=True,
        )

    def _require_broker(self) -> None:
        """Fail before the commit, so that no change is saved without its task."""
        try:
            with self._celery.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
        except OperationalError as error:
            raise ServiceUnavailableError(
                "queue_unavailable", "The task broker is unavailable"
            ) from error


RequestTaskQueue = Annotated[TaskQueue, Depends()]

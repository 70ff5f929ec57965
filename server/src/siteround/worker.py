"""The Celery entry point: `celery --app siteround.worker worker`."""

from siteround.settings import Settings
from siteround.task_queue import create_celery

app = create_celery(Settings())

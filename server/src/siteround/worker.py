"""The Celery entry point: `celery --app siteround.worker worker`."""

from siteround.log_filters import install_log_filters
from siteround.settings import Settings
from siteround.task_queue import create_celery

install_log_filters()
app = create_celery(Settings())

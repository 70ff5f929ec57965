from celery import shared_task

from siteround.media.retention import purge_staged_files, purge_unreferenced_files
from siteround.runtime import open_transaction
from siteround.settings import Settings


@shared_task
def purge_deleted_media() -> None:
    settings = Settings()
    with open_transaction(settings) as session:
        purge_unreferenced_files(session, settings)
    purge_staged_files(settings)

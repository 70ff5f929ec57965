from celery import shared_task

from siteround.runtime import open_transaction
from siteround.settings import Settings
from siteround.sync.retention import purge_applied_items, purge_next_deleted_job


@shared_task
def purge_expired_records() -> None:
    """Use one transaction per job, so that no member's sync waits for the whole purge."""
    settings = Settings()
    with open_transaction(settings) as session:
        purge_applied_items(session)
    has_purged_job = True
    while has_purged_job:
        with open_transaction(settings) as session:
            has_purged_job = purge_next_deleted_job(session)

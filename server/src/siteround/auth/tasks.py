from celery import shared_task

from siteround.auth.service import create_password_reset_mail
from siteround.mail.schemas import Language
from siteround.mail.tasks import send_mail
from siteround.runtime import open_transaction
from siteround.settings import Settings
from siteround.task_queue import send_task


@shared_task
def send_password_reset(email: str, language: Language) -> None:
    """The lookup runs here so that neither the API's response nor its timing reveals an account."""
    settings = Settings()
    with open_transaction(settings) as session:
        mail = create_password_reset_mail(session, email, language, settings)
    if mail is not None:
        send_task(send_mail.app, send_mail.name, mail.model_dump())

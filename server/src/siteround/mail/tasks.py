from aiosmtplib import SMTPException
from celery import shared_task
from fastapi_mail.errors import ConnectionErrors

from siteround.mail.schemas import Mail
from siteround.mail.service import deliver_mail
from siteround.settings import Settings


@shared_task(autoretry_for=(ConnectionErrors, SMTPException), retry_backoff=10, max_retries=8)
def send_mail(recipient: str, subject: str, body: str) -> None:
    deliver_mail(Mail(recipient=recipient, subject=subject, body=body), Settings())

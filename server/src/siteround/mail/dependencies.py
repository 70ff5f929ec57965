from typing import Annotated

from fastapi import Depends, Request

from siteround.companies.models import Member
from siteround.mail.schemas import Language, MailTemplate
from siteround.mail.service import render_mail
from siteround.task_queue import RequestTaskQueue


async def get_request_language(request: Request) -> Language:
    return "ko" if request.headers.get("accept-language", "").startswith("ko") else "en"


RequestLanguage = Annotated[Language, Depends(get_request_language)]


class Mailer:
    """Enqueues mail in the language of the request."""

    def __init__(self, task_queue: RequestTaskQueue, language: RequestLanguage) -> None:
        self._task_queue = task_queue
        self._language = language

    def enqueue_mail(self, template: MailTemplate, member: Member, **values: str | int) -> None:
        mail = render_mail(template, self._language, member, **values)
        self._task_queue.enqueue_task("siteround.mail.tasks.send_mail", mail.model_dump())


RequestMailer = Annotated[Mailer, Depends()]

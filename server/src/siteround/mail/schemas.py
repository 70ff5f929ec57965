from typing import Literal

from pydantic import BaseModel

Language = Literal["en", "ko"]
MailTemplate = Literal["invitation", "password_reset", "link_code"]


class Mail(BaseModel):
    recipient: str
    subject: str
    body: str

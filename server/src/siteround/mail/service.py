import asyncio
from importlib.resources import files

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from siteround.companies.models import Member
from siteround.errors import ConflictError
from siteround.mail.schemas import Language, Mail, MailTemplate
from siteround.settings import Settings

IMPLICIT_TLS_PORT = 465


def render_mail(
    template: MailTemplate, language: Language, member: Member, **values: str | int
) -> Mail:
    """A template's first line is the subject. Values go in the body only, never in a header."""
    if member.email is None:
        raise ConflictError("email_missing", f"Member {member.id} has no email address")
    template_path = files("siteround.mail") / "templates" / language / f"{template}.txt"
    subject, body = template_path.read_text(encoding="utf-8").split("\n\n", 1)
    return Mail(
        recipient=member.email,
        subject=subject,
        body=body.format(member_name=member.name, company_name=member.company.name, **values),
    )


def deliver_mail(mail: Mail, settings: Settings) -> None:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_STARTTLS=settings.smtp_starttls and not uses_implicit_tls,
        MAIL_SSL_TLS=uses_implicit_tls,
        MAIL_FROM=settings.smtp_sender,
        MAIL_FROM_NAME="Siteround",
    )
    message = MessageSchema(
        recipients=[mail.recipient], subject=mail.subject, body=mail.body, subtype=MessageType.plain
    )
    asyncio.run(FastMail(config).send_message(message))

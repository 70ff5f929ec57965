"""Publishes change events. PostgreSQL delivers them when the transaction commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from siteround.events.schemas import CompanyEvent, JobEvent, Notification, ResyncEvent

CHANNEL = "siteround_changes"


def publish_notification(session: Session, notification: Notification) -> None:
    session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


def publish_company_change(session: Session, company_id: UUID) -> None:
    """Make the company's phones fetch /company. Sockets of revoked devices close."""
    publish_notification(session, Notification(event=CompanyEvent(), company_id=company_id))


def publish_job_change(
    session: Session,
    *,
    company_id: UUID,
    member_id: UUID,
    job_id: UUID,
    revision: int,
    installation_id: UUID | None = None,
) -> None:
    """Notify the console and the phones of `member_id`, except `installation_id`."""
    notification = Notification(
        event=JobEvent(job_id=job_id, revision=revision),
        company_id=company_id,
        member_id=member_id,
        installation_id=installation_id,
    )
    publish_notification(session, notification)


def publish_resync(session: Session) -> None:
    publish_notification(session, Notification(event=ResyncEvent()))

"""Publishes change events. PostgreSQL delivers them when the transaction commits."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from siteround.events.schemas import CompanyEvent, JobEvent, Notification, ResyncEvent
from siteround.jobs.models import Job

CHANNEL = "siteround_changes"
SEND_NOTIFICATION = select(func.pg_notify(CHANNEL, bindparam("payload")))


def publish_notification(session: Session, notification: Notification) -> None:
    session.execute(SEND_NOTIFICATION, {"payload": notification.model_dump_json()})


def publish_company_change(session: Session, company_id: UUID) -> None:
    """Make the company's phones fetch /company. Sockets of revoked devices close."""
    publish_notification(session, Notification(event=CompanyEvent(), company_id=company_id))


def publish_job_change(session: Session, job: Job, installation_id: UUID | None = None) -> None:
    """Notify the console and the phones of the job's owner, except `installation_id`."""
    event = JobEvent(member_id=job.member_id, job_id=job.id, revision=job.revision)
    publish_notification(
        session,
        Notification(event=event, company_id=job.company_id, installation_id=installation_id),
    )


def publish_resync(session: Session) -> None:
    publish_notification(session, Notification(event=ResyncEvent()))

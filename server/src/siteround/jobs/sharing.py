"""Gives a new job to another member of the same company."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.companies.members import is_member_of
from siteround.companies.models import Member
from siteround.errors import NotFoundError
from siteround.jobs.models import Job
from siteround.jobs.revisions import WriteContext
from siteround.jobs.schemas import JobDocument
from siteround.jobs.storage import save_document


def get_recipient(session: Session, company_id: UUID, member_id: UUID) -> Member:
    member = session.scalar(select(Member).where(is_member_of(company_id), Member.id == member_id))
    if member is None:
        raise NotFoundError("recipient_not_found", f"No member has the id {member_id}")
    return member


def deliver_copy(context: WriteContext, recipient_id: UUID, document: JobDocument) -> Job:
    """Store `document`, whose id is new, as a job of the recipient.

    No other writer knows that id, so the recipient's lock is not needed. Taking it would deadlock
    two members who share with each other at once.
    """
    recipient = get_recipient(context.session, context.owner.company_id, recipient_id)
    return save_document(replace(context, owner=recipient), None, document)

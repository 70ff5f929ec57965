from collections.abc import Mapping, Sequence
from uuid import UUID

from fastapi.encoders import jsonable_encoder
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.audit.models import AuditAction, AuditEvent
from siteround.audit.schemas import AuditEventPage, AuditEventSummary, FieldChange
from siteround.companies.models import Member
from siteround.database import Base

PAGE_SIZE = 50


def apply_changes(row: Base, values: Mapping[str, object]) -> list[FieldChange]:
    """Assign `values` to the attributes of `row`, and return those that differed."""
    changes = []
    for attribute, new_value in values.items():
        old_value = getattr(row, attribute)
        if new_value != old_value:
            setattr(row, attribute, new_value)
            changes.append(
                FieldChange(
                    field=to_camel(attribute),
                    old_value=jsonable_encoder(old_value),
                    new_value=jsonable_encoder(new_value),
                )
            )
    return changes


def record_audit_event(
    session: Session,
    company_id: UUID,
    actor: Member | None,
    action: AuditAction,
    subject: str,
    changes: Sequence[FieldChange] = (),
) -> None:
    """`actor` is None for the operator. `subject` is the name of what `action` applied to."""
    session.add(
        AuditEvent(
            company_id=company_id,
            actor_name=actor.name if actor else None,
            action=action,
            subject=subject,
            changes=[change.model_dump() for change in changes],
        )
    )


def list_audit_events(session: Session, company_id: UUID, cursor: int | None) -> AuditEventPage:
    """Return one page, newest first, starting at the event whose id is `cursor`."""
    query = select(AuditEvent).where(AuditEvent.company_id == company_id)
    if cursor is not None:
        query = query.where(AuditEvent.id <= cursor)
    events = session.scalars(query.order_by(AuditEvent.id.desc()).limit(PAGE_SIZE + 1)).all()
    return AuditEventPage(
        events=[AuditEventSummary.model_validate(event) for event in events[:PAGE_SIZE]],
        next_cursor=events[PAGE_SIZE].id if len(events) > PAGE_SIZE else None,
    )

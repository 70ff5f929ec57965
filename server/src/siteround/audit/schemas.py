from siteround.audit.models import AuditAction
from siteround.schemas import ApiModel, Instant


class FieldChange(ApiModel):
    field: str
    old_value: bool | int | float | str | None
    new_value: bool | int | float | str | None


class AuditEventSummary(ApiModel):
    id: int
    created_at: Instant
    actor_name: str | None
    action: AuditAction
    subject: str
    changes: list[FieldChange]


class AuditEventPage(ApiModel):
    events: list[AuditEventSummary]
    next_cursor: int | None

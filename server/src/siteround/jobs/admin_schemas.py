import datetime as dt
from uuid import UUID

from pydantic import Field

from siteround.jobs.admin_service import StopSelection
from siteround.jobs.schemas import JobSnapshot
from siteround.schemas import ApiModel


class CompanyJob(ApiModel):
    """A job as the company's admins see it."""

    member_id: UUID
    member_name: str
    is_deleted_from_phone: bool
    has_visits_after_deletion: bool
    snapshot: JobSnapshot


class ReassignmentRequest(ApiModel):
    recipient_id: UUID
    selection: StopSelection
    date: dt.date = Field(description="The date of the recipient's new job.")

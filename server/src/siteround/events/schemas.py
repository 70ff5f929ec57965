from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from siteround.schemas import ApiModel


class CompanyEvent(ApiModel):
    """The contract, the scope, a member or a device changed."""

    type: Literal["company"] = "company"


class JobEvent(ApiModel):
    """A job changed, or the server received one of its media files."""

    type: Literal["job"] = "job"
    member_id: UUID
    job_id: UUID
    revision: int


class ResyncEvent(ApiModel):
    """Events may have been missed, so the client must fetch everything that it shows."""

    type: Literal["resync"] = "resync"


ChangeEvent = Annotated[CompanyEvent | JobEvent | ResyncEvent, Field(discriminator="type")]


class Notification(ApiModel):
    """The NOTIFY payload: an event and its audience."""

    event: ChangeEvent
    # None addresses every company.
    company_id: UUID | None = None
    # The installation that made the change, which does not receive the event.
    installation_id: UUID | None = None


class SubscriptionRequest(ApiModel):
    """The first message of a device's socket. A URL would put the token in access logs."""

    access_token: str = Field(repr=False)
    # Defaults to the device, as it does in /sync.
    installation_id: UUID | None = None

from uuid import UUID

from pydantic import BaseModel, Field

from siteround.companies.models import Role
from siteround.companies.schemas import Colleague, CompanyProfile
from siteround.devices.models import LinkCodeStatus
from siteround.schemas import ApiModel, DisplayName, Instant


class LinkRequest(ApiModel):
    code: str = Field(max_length=64, repr=False)
    device_name: DisplayName


class AccessToken(ApiModel):
    access_token: str = Field(repr=False)
    expires_at: Instant


class LinkResponse(AccessToken):
    member_id: UUID
    role: Role
    company: CompanyProfile


class DeviceSummary(ApiModel):
    id: UUID
    name: str
    member: Colleague
    linked_at: Instant
    last_contact_at: Instant


class LinkCodeInput(ApiModel):
    member_id: UUID
    send_mail: bool = False


class IssuedLinkCode(ApiModel):
    """The only response that holds the code itself."""

    id: UUID
    code: str = Field(repr=False)
    expires_at: Instant


class LinkCodeSummary(ApiModel):
    id: UUID
    member: Colleague
    status: LinkCodeStatus
    created_at: Instant
    expires_at: Instant


class CreateLinkCodeOptions(BaseModel):
    member_name: DisplayName
    uses: int = Field(ge=1, le=1_000_000)
    valid_days: int = Field(ge=1, le=365)

from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import BaseModel, Field, model_validator

from siteround.companies.models import ContractState, ExportAudience, Role
from siteround.schemas import ApiModel, DisplayName, EmailAddress, Instant

SeatCount = Annotated[int, Field(ge=0, le=1_000_000)]
ContractEndDate = Annotated[date, Field(lt=date(3000, 1, 1))]


class Scope(ApiModel):
    import_: bool = Field(alias="import")
    export: bool
    share: bool
    media: bool
    max_stops_per_job: int


class CompanyProfile(ApiModel):
    """The company as one member sees it."""

    id: UUID
    name: str
    contract_state: ContractState
    scope: Scope
    seats_used: int
    seats_allowed: int
    member_name: str
    role: Role


class CompanySettings(ApiModel):
    """What an admin can change."""

    allows_import: bool
    allows_share: bool
    allows_media: bool
    export_audience: ExportAudience
    max_stops_per_job: int = Field(ge=1, le=1000)
    travel_time_factor: float = Field(ge=0.5, le=3)


class CompanyDetails(ApiModel):
    """The company as its admins and the operator see it."""

    id: UUID
    name: str
    contract_state: ContractState
    contract_end_date: date
    grace_end_date: date
    seats_used: int
    seats_allowed: int
    settings: CompanySettings


class Colleague(ApiModel):
    id: UUID
    name: str
    role: Role


class MemberInput(ApiModel):
    name: DisplayName
    email: EmailAddress | None = None
    role: Role

    @model_validator(mode="after")
    def require_admin_email(self) -> Self:
        if self.role == "admin" and self.email is None:
            raise ValueError("email is required when role is admin")
        return self


class MemberSummary(Colleague):
    email: str | None
    is_invitation_pending: bool
    device_count: int
    last_contact_at: Instant | None


class CreateCompanyOptions(BaseModel):
    name: DisplayName
    seats: SeatCount
    contract_end: ContractEndDate
    admin_email: EmailAddress
    admin_name: DisplayName


class UpdateCompanyOptions(BaseModel):
    name: DisplayName | None
    seats: SeatCount | None = Field(serialization_alias="seats_allowed")
    contract_end: ContractEndDate | None = Field(serialization_alias="contract_end_date")
    suspend: bool | None = Field(serialization_alias="is_suspended")

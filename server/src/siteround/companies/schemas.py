from uuid import UUID

from pydantic import Field

from siteround.companies.models import ContractState, Role
from siteround.schemas import ApiModel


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

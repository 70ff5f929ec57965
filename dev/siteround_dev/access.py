"""Reads and sets a company's contract state and scope directly."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from siteround.companies.models import GRACE_PERIOD, Company, ContractState
from siteround.companies.schemas import Scope
from siteround.companies.service import update_company
from siteround.schemas import ApiModel

REMAINING_CONTRACT_BY_STATE: dict[ContractState, timedelta] = {
    "active": timedelta(days=365),
    "grace": timedelta(days=-1),
    "expired": -GRACE_PERIOD - timedelta(days=1),
    "suspended": timedelta(days=365),
}


class CompanyAccess(Scope):
    contract_state: ContractState


class AccessChanges(ApiModel):
    """An omitted field keeps its value."""

    contract_state: ContractState | None = None
    import_: bool | None = Field(default=None, alias="import")
    export: bool | None = None
    share: bool | None = None
    media: bool | None = None
    max_stops_per_job: int | None = Field(default=None, ge=1, le=1000)


def build_contract_values(state: ContractState) -> dict[str, object]:
    """Return the attributes of Company from which `state` derives."""
    return {
        "contract_end_date": datetime.now(UTC).date() + REMAINING_CONTRACT_BY_STATE[state],
        "is_suspended": state == "suspended",
    }


def build_company_access(company: Company) -> CompanyAccess:
    return CompanyAccess(
        contract_state=company.contract_state,
        import_=company.allows_import,
        export=company.export_audience != "nobody",
        share=company.allows_share,
        media=company.allows_media,
        max_stops_per_job=company.max_stops_per_job,
    )


def update_access(session: Session, company_id: UUID, changes: AccessChanges) -> None:
    values: dict[str, object] = {
        "allows_import": changes.import_,
        "allows_share": changes.share,
        "allows_media": changes.media,
        "max_stops_per_job": changes.max_stops_per_job,
    }
    if changes.export is not None:
        values["export_audience"] = "everyone" if changes.export else "nobody"
    if changes.contract_state is not None:
        values |= build_contract_values(changes.contract_state)
    given_values = {name: value for name, value in values.items() if value is not None}
    update_company(session, company_id, given_values)

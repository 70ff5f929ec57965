import json
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from siteround.auth.service import create_invitation_url
from siteround.companies import members, service
from siteround.companies.models import Company
from siteround.companies.schemas import CreateCompanyOptions, UpdateCompanyOptions
from siteround.runtime import open_transaction
from siteround.settings import Settings

DEFAULT_CONTRACT_DURATION = timedelta(days=365)

app = typer.Typer(no_args_is_help=True, help="Manage companies, their contracts and seats.")

ContractEndOption = Annotated[
    str | None, typer.Option(metavar="YYYY-MM-DD", help="The last active day of the contract.")
]


@app.command("create")
def create_company(
    name: Annotated[str, typer.Option()],
    seats: Annotated[int, typer.Option(help="How many members may have a linked device.")],
    admin_email: Annotated[str, typer.Option()],
    admin_name: Annotated[str, typer.Option()] = "Administrator",
    contract_end: ContractEndOption = None,
) -> None:
    """Create a company and its first admin. The contract lasts 365 days by default."""
    options = CreateCompanyOptions(
        name=name,
        seats=seats,
        admin_email=admin_email,
        admin_name=admin_name,
        contract_end=contract_end or datetime.now(UTC).date() + DEFAULT_CONTRACT_DURATION,
    )
    settings = Settings()
    with open_transaction(settings) as session:
        company = service.create_company(session, options.name, options.seats, options.contract_end)
        admin = members.create_member(
            session, company, options.admin_name, "admin", options.admin_email
        )
        invitation_url = create_invitation_url(session, admin, settings)
    typer.echo(json.dumps({"id": str(company.id), "invitationUrl": invitation_url}))


@app.command("update")
def update_company(
    company_id: Annotated[UUID, typer.Option()],
    name: Annotated[str | None, typer.Option()] = None,
    seats: Annotated[int | None, typer.Option()] = None,
    contract_end: ContractEndOption = None,
    suspend: Annotated[bool | None, typer.Option("--suspend/--resume")] = None,
) -> None:
    """Change a company's name, seats or contract. Omitted options keep their values."""
    options = UpdateCompanyOptions(
        name=name, seats=seats, contract_end=contract_end, suspend=suspend
    )
    values = options.model_dump(by_alias=True, exclude_none=True)
    with open_transaction(Settings()) as session:
        details = service.update_company(session, company_id, values)
    typer.echo(details.model_dump_json())


@app.command("list")
def list_companies() -> None:
    """Print every company with its id, contract and seats."""
    with open_transaction(Settings()) as session:
        companies = session.scalars(select(Company).order_by(Company.name)).all()
        details = [service.build_company_details(session, company) for company in companies]
    typer.echo(json.dumps([company.model_dump(mode="json") for company in details]))

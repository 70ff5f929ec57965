import json
from datetime import timedelta
from typing import Annotated
from uuid import UUID

import typer

from siteround.companies.members import get_or_create_member
from siteround.devices import link_codes
from siteround.devices.schemas import CreateLinkCodeOptions
from siteround.runtime import open_transaction
from siteround.settings import Settings

app = typer.Typer(no_args_is_help=True, help="Issue link codes.")


@app.command("create")
def create_link_code(
    company_id: Annotated[UUID, typer.Option()],
    member_name: Annotated[str, typer.Option(help="The member is created if it does not exist.")],
    uses: Annotated[int, typer.Option(help="How many devices the code can link.")] = 1,
    valid_days: Annotated[int, typer.Option()] = link_codes.DEFAULT_LIFETIME.days,
) -> None:
    """Print a new link code for a member. Only its hash is stored."""
    options = CreateLinkCodeOptions(member_name=member_name, uses=uses, valid_days=valid_days)
    settings = Settings()
    code = link_codes.generate_code()
    with open_transaction(settings) as session:
        member = get_or_create_member(session, company_id, options.member_name)
        lifetime = timedelta(days=options.valid_days)
        link_codes.create_link_code(
            session, member, code, settings, use_count=options.uses, lifetime=lifetime
        )
    typer.echo(json.dumps({"code": code}))

"""The operator's CLI. Every command prints JSON."""

import json

import typer

from siteround.cli_errors import ErrorReportingGroup
from siteround.companies import commands as companies
from siteround.database import run_migrations
from siteround.devices import commands as devices
from siteround.geo import commands as geo
from siteround.main import create_unconfigured_app
from siteround.settings import Settings
from siteround.sync import commands as sync

app = typer.Typer(
    cls=ErrorReportingGroup,
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(companies.app, name="company")
app.add_typer(devices.app, name="link-code")
app.add_typer(geo.app, name="geo")
app.add_typer(sync.app, name="epoch")


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    run_migrations(Settings().database_url)
    typer.echo(json.dumps({"migrated": True}))


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI description of the API."""
    typer.echo(json.dumps(create_unconfigured_app().openapi(), indent=2))

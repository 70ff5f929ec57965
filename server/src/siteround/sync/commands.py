import json

import typer

from siteround.runtime import open_transaction
from siteround.settings import Settings
from siteround.sync import epoch

app = typer.Typer(no_args_is_help=True, help="Recover from a restored database backup.")


@app.command("show")
def show_epoch() -> None:
    """Print the server epoch."""
    with open_transaction(Settings()) as session:
        typer.echo(json.dumps({"epoch": epoch.get_epoch(session)}))


@app.command("advance")
def advance_epoch() -> None:
    """Make every phone send what the backup lacks. Run it before the API starts again."""
    with open_transaction(Settings()) as session:
        value = epoch.advance_epoch(session)
    typer.echo(json.dumps({"epoch": value}))

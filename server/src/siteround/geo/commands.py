from pathlib import Path
from typing import Annotated

import typer

from siteround.geo.importing.service import import_region
from siteround.runtime import open_transaction
from siteround.settings import Settings

app = typer.Typer(no_args_is_help=True, help="Manage the address data.")


@app.command("import")
def import_region_file(
    file: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help="An .osm.pbf extract or an OpenAddresses .csv file."
        ),
    ],
    name: Annotated[
        str | None, typer.Option(help="Shown in the app. Defaults to the most frequent city.")
    ] = None,
) -> None:
    """Replace the addresses and places that the geocoder searches."""
    with open_transaction(Settings()) as session:
        summary = import_region(session, file, name)
    typer.echo(summary.model_dump_json())

"""Reports the expected failures of a CLI command as one line on stderr, with exit code 1."""

from typing import Any

import typer
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from typer.core import TyperGroup

from siteround.errors import ApiError
from siteround.settings import Settings


def describe_validation_error(error: ValidationError) -> str:
    """Name each invalid value as the operator supplies it: DATABASE_URL, or --admin-email."""
    descriptions = []
    for detail in error.errors():
        field = ".".join(str(segment) for segment in detail["loc"])
        name = field.upper() if error.title == Settings.__name__ else f"--{field.replace('_', '-')}"
        is_missing = detail["type"] == "missing"
        descriptions.append(f"{name} is not set" if is_missing else f"{name}: {detail['msg']}")
    return "; ".join(descriptions)


def describe_database_error(error: DBAPIError) -> str:
    if isinstance(error.orig, UndefinedTable):
        return "The database schema is missing or outdated: run `siteround migrate`"
    return f"The database at DATABASE_URL failed: {str(error.orig).splitlines()[0]}"


class ErrorReportingGroup(TyperGroup):
    def invoke(self, ctx: Any) -> object:  # noqa: ANN401
        try:
            return super().invoke(ctx)
        except ApiError as error:
            message = error.message
        except ValidationError as error:
            message = describe_validation_error(error)
        except DBAPIError as error:
            message = describe_database_error(error)
        typer.echo(f"Error: {message}", err=True)
        raise typer.Exit(1)

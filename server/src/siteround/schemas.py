"""The base model and field types of the HTTP API."""

from datetime import UTC, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    FailFast,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """Uses camelCase in JSON and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def format_instant(instant: datetime) -> str:
    """Return the format of JavaScript's Date.toISOString, so that clients can compare strings."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# PostgreSQL text cannot hold U+0000.
UserText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=60, pattern=r"^[^\x00-\x1f]*$"
    ),
]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
WallClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]

Item = TypeVar("Item")
# An 8 MB body can hold millions of invalid items, whose errors would exhaust the memory.
FailFastList = Annotated[list[Item], FailFast()]


class Coordinates(ApiModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)


class Place(Coordinates):
    label: UserText = Field(max_length=200)
    address: UserText = Field(max_length=500)

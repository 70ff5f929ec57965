"""The records that the file readers produce."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from siteround.errors import BadRequestError
from siteround.geo.geometry import BoundingBox, Point

NAME_TAG = re.compile(r"(?:(?:alt|short|official|int|loc)_)?name(?::[a-z]{2}(?:[-_]\w+)?)?")


class RegionFileError(BadRequestError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_region_file", message)


class Feature(NamedTuple):
    tags: Mapping[str, str]
    """OpenStreetMap tags."""
    point: Point | None
    """None for a relation that is not a complete area."""
    bounds: BoundingBox | None = None

    def list_names(self) -> set[str]:
        """Return the name, its translations and its alternatives."""
        values = (value for key, value in self.tags.items() if NAME_TAG.fullmatch(key))
        return {name for value in values for name in value.split(";")}

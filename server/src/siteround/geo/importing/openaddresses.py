"""Reads an OpenAddresses CSV file."""

import csv
from collections.abc import Iterator
from pathlib import Path

from pydantic import ValidationError

from siteround.geo.geometry import Point
from siteround.geo.importing.features import Feature, RegionFileError
from siteround.schemas import Coordinates

REQUIRED_COLUMNS = ("LON", "LAT", "NUMBER", "STREET")
# DISTRICT is the county, and REGION the state or province.
TAGS_BY_COLUMN = {
    "NUMBER": "addr:housenumber",
    "STREET": "addr:street",
    "CITY": "addr:city",
    "DISTRICT": "addr:district",
    "REGION": "addr:province",
    "POSTCODE": "addr:postcode",
}


def build_row_feature(row: dict[str, str]) -> Feature:
    tags = {tag: row[column] for column, tag in TAGS_BY_COLUMN.items() if row.get(column)}
    if any("\x00" in value for value in tags.values()):
        raise csv.Error("a field contains U+0000")
    try:
        coordinates = Coordinates.model_validate({"lat": row["LAT"], "lng": row["LON"]})
    except ValidationError:
        return Feature(tags, None)
    return Feature(tags, Point(coordinates.lat, coordinates.lng))


def read_openaddresses_features(path: Path) -> Iterator[Feature]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file, strict=True)
        try:
            reader.fieldnames = [column.strip().upper() for column in reader.fieldnames or []]
            missing_columns = [name for name in REQUIRED_COLUMNS if name not in reader.fieldnames]
            if missing_columns:
                raise RegionFileError(f"{path} lacks the columns {', '.join(missing_columns)}")
            yield from map(build_row_feature, reader)
        except UnicodeDecodeError as error:
            raise RegionFileError(f"{path} is not encoded as UTF-8") from error
        except csv.Error as error:
            message = f"{path} is not valid CSV near line {reader.line_num}: {error}"
            raise RegionFileError(message) from error

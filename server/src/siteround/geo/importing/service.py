"""Replaces the imported region."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import asdict
from pathlib import Path

from sqlalchemy import delete, func, select, text, update
from sqlalchemy.orm import Session, aliased

from siteround.database import Base
from siteround.geo.importing.features import Feature, RegionFileError
from siteround.geo.importing.localities import LOCALITY_COLUMNS
from siteround.geo.importing.openaddresses import read_openaddresses_features
from siteround.geo.importing.osm import read_osm_features
from siteround.geo.importing.region_builder import (
    LOCATION_COLUMNS,
    PLACE_NAME_COLUMNS,
    RegionBuilder,
    Row,
)
from siteround.geo.importing.streets import STREET_NAME_COLUMNS
from siteround.geo.models import Locality, Location, PlaceName, Region, StreetName
from siteround.geo.schemas import CoveredRegion

REGION_MODELS = (Region, Location, StreetName, PlaceName, Locality)
LABEL_NEIGHBOR_COUNT = 10


class ImportSummary(CoveredRegion):
    address_count: int
    skipped_address_count: int
    street_count: int
    place_count: int


def read_features(path: Path) -> Iterator[Feature]:
    match path.suffix:
        case ".pbf":
            return read_osm_features(path)
        case ".csv":
            return read_openaddresses_features(path)
    raise RegionFileError(f"{path} must have the extension .osm.pbf or .csv")


def copy_rows(
    session: Session, model: type[Base], columns: Sequence[str], rows: Iterable[Row]
) -> None:
    cursor = session.connection().connection.cursor()
    with cursor.copy(f"COPY {model.__tablename__} ({', '.join(columns)}) FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)


def fill_locality_labels(session: Session) -> None:
    """Give each location that states no city the label of a nearby address."""
    neighbor = aliased(Location)
    neighbors = (
        select(neighbor.locality_label)
        .where(neighbor.number_key.is_not(None))
        .order_by(neighbor.build_distance(Location.lng, Location.mercator_lat))
        .limit(LABEL_NEIGHBOR_COUNT)
        .correlate(Location)
        .subquery()
    )
    nearest_label = select(neighbors).where(neighbors.c.locality_label.is_not(None)).limit(1)
    session.execute(
        update(Location)
        .where(Location.locality_label.is_(None))
        .values(locality_label=nearest_label.scalar_subquery())
        .execution_options(synchronize_session=False)
    )


def import_region(session: Session, path: Path, name: str | None = None) -> ImportSummary:
    """Replace the region in the caller's transaction. Readers see the old one until the commit."""
    features = read_features(path)
    # This lock serializes imports and does not block readers; TRUNCATE would block them.
    session.execute(text(f"LOCK TABLE {Region.__tablename__} IN EXCLUSIVE MODE"))
    for model in REGION_MODELS:
        session.execute(delete(model))

    builder = RegionBuilder()
    copy_rows(session, Location, LOCATION_COLUMNS, builder.build_location_rows(features))
    if builder.address_count == 0:
        raise RegionFileError(f"{path} has no address with a street, a number and coordinates")
    copy_rows(session, StreetName, STREET_NAME_COLUMNS, builder.streets.build_rows())
    copy_rows(session, PlaceName, PLACE_NAME_COLUMNS, builder.place_name_rows)
    copy_rows(session, Locality, LOCALITY_COLUMNS, builder.localities.build_rows(builder.bounds))
    for model in REGION_MODELS:
        session.execute(text(f"ANALYZE {model.__tablename__}"))
    fill_locality_labels(session)

    label_counts = builder.locality_label_counts
    name = name or max(label_counts, key=label_counts.__getitem__, default=path.name.split(".")[0])
    lat, lng = session.execute(select(func.avg(Location.lat), func.avg(Location.lng))).one()
    session.add(Region(name=name, center_lat=lat, center_lng=lng, **asdict(builder.bounds)))
    return ImportSummary(
        name=name,
        bounds=builder.bounds,
        address_count=builder.address_count,
        skipped_address_count=builder.skipped_address_count,
        street_count=len(builder.streets),
        place_count=builder.place_count,
    )

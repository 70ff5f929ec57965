"""Reads streets, addresses and localities by key or position."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from siteround.geo.geometry import HasCoordinates, project_latitude
from siteround.geo.house_numbers import MAX_RANGE_WIDTH, HouseNumber
from siteround.geo.models import Locality, Location, Region, StreetName

MAX_CANDIDATE_COUNT = 8
# One building can have hundreds of rows: one for each flat or business.
NEAREST_ROW_COUNT = 300


def get_region(session: Session) -> Region | None:
    return session.scalar(select(Region))


def find_localities(session: Session, keys: Collection[str]) -> dict[str, list[Locality]]:
    statement = select(Locality).where(Locality.key == any_(literal(list(keys), ARRAY(Text))))
    localities = defaultdict(list)
    for locality in session.scalars(statement):
        localities[locality.key].append(locality)
    return dict(localities)


def find_street_keys(session: Session, name_keys: Collection[str]) -> dict[str, list[str]]:
    """Map each known spelling to the streets that have it."""
    has_name = StreetName.key == any_(literal(list(name_keys), ARRAY(Text)))
    street_keys = defaultdict(list)
    for name in session.scalars(select(StreetName).where(has_name)) if name_keys else []:
        street_keys[name.key].append(name.street_key)
    return dict(street_keys)


def find_addresses(
    session: Session, street_numbers: Collection[tuple[str, int]]
) -> Sequence[Location]:
    """`street_numbers` holds (street_key, number_base) pairs."""
    if not street_numbers:
        return []
    street_keys, number_bases = map(list, zip(*street_numbers, strict=True))
    pairs = (
        func.unnest(literal(street_keys, ARRAY(Text)), literal(number_bases, ARRAY(Integer)))
        .table_valued("street_key", "number_base")
        .render_derived()
    )
    statement = select(Location).where(
        Location.street_key == pairs.c.street_key, Location.number_base == pairs.c.number_base
    )
    return session.scalars(statement.order_by(Location.id)).all()


def find_related_addresses(
    session: Session, street_keys: Sequence[str], number: HouseNumber
) -> Sequence[Location]:
    """Return the rows with a base in `number.range_bases`, and the ranges that may include it."""
    statement = select(Location).where(
        Location.street_key.in_(street_keys),
        Location.number_base.between(number.base - MAX_RANGE_WIDTH, number.range_bases[-1]),
        or_(Location.number_base >= number.base, Location.number_key.contains("-")),
    )
    return session.scalars(statement.order_by(Location.number_key, Location.id)).all()


def build_distance_order(point: HasCoordinates) -> ColumnElement[float]:
    return Location.build_distance(point.lng, project_latitude(point.lat))


# Most keystrokes run this statement, and building it costs as much as running it.
@cache
def build_street_locations_statement(orders_by_position: bool) -> Select[Location]:
    street_keys = bindparam("street_keys", type_=ARRAY(Text))
    order = (
        Location.build_distance(bindparam("near_lng"), bindparam("near_mercator_lat"))
        if orders_by_position
        else func.abs(Location.number_base - bindparam("base"))
    )
    # The integer comes first because it sorts faster than text.
    building_key = (Location.number_base, Location.street_key, Location.locality_label)
    buildings = (
        select(Location.id, Location.street_key, order.label("distance"))
        .where(Location.street_key == any_(street_keys))
        .ext(distinct_on(*building_key))
        .order_by(*building_key, Location.number_key, Location.name.is_not(None), Location.id)
        .subquery()
    )
    rank = func.row_number().over(
        partition_by=buildings.c.street_key, order_by=(buildings.c.distance, buildings.c.id)
    )
    street_index = func.array_position(street_keys, buildings.c.street_key)
    best = (
        select(buildings.c.id, rank.label("rank"), street_index.label("street_index"))
        .order_by("rank", "street_index")
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )
    statement = select(Location).join(best, best.c.id == Location.id)
    return statement.order_by(best.c.rank, best.c.street_index)


def find_street_locations(
    session: Session,
    street_keys: Sequence[str],
    number: HouseNumber | None,
    near: HasCoordinates | None,
) -> Sequence[Location]:
    """Return buildings from each street in turn: those nearest to `near`, or else to `number`."""
    parameters: dict[str, object] = {
        "street_keys": street_keys,
        "base": number.base if number else 0,
    }
    if near:
        parameters |= {"near_lng": near.lng, "near_mercator_lat": project_latitude(near.lat)}
    return session.scalars(build_street_locations_statement(near is not None), parameters).all()


def find_nearest_addresses(session: Session, point: HasCoordinates) -> Sequence[Location]:
    statement = select(Location).where(Location.number_key.is_not(None))
    statement = statement.order_by(build_distance_order(point)).limit(NEAREST_ROW_COUNT)
    return session.scalars(statement).all()

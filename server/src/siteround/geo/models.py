"""The imported region. It is shared by all companies. Keys come from `build_key`."""

from typing import Literal

from sqlalchemy import ColumnElement, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from siteround.database import Base
from siteround.geo.geometry import BoundingBox, Point

# "area" is a locality that addresses do not state, such as a country or a neighbourhood.
LocalityLevel = Literal["postcode", "province", "city", "district", "subdistrict", "area"]
ADDRESS_LEVELS: tuple[LocalityLevel, ...] = (
    "postcode",
    "province",
    "city",
    "district",
    "subdistrict",
)


def build_trigram_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_search_text",
        "search_text",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        # A pending list would slow every search between an import and the next vacuum.
        postgresql_with={"fastupdate": "off"},
    )


class BoundsMixin:
    south: Mapped[float]
    west: Mapped[float]
    north: Mapped[float]
    east: Mapped[float]

    @property
    def bounds(self) -> BoundingBox:
        return BoundingBox(self.south, self.west, self.north, self.east)


class Region(BoundsMixin, Base):
    """Has at most one row."""

    __tablename__ = "geo_regions"

    name: Mapped[str] = mapped_column(primary_key=True)
    center_lat: Mapped[float]
    center_lng: Mapped[float]

    @property
    def center(self) -> Point:
        return Point(self.center_lat, self.center_lng)


class Location(Base):
    """An address, a named place, both, or a point on a street that has no addresses."""

    __tablename__ = "geo_locations"
    __table_args__ = (
        Index(None, "street_key", "number_base"),
        Index(
            "ix_geo_locations_position",
            text("point(lng, mercator_lat)"),
            postgresql_using="gist",
            postgresql_where=text("number_key IS NOT NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    lat: Mapped[float]
    lng: Mapped[float]
    # In the Mercator projection, planar distance orders nearby points correctly.
    mercator_lat: Mapped[float]
    # Half the length of a building or an estate; 0 for a point.
    radius_m: Mapped[float]
    name: Mapped[str | None]
    street: Mapped[str | None]
    street_key: Mapped[str | None]
    number: Mapped[str | None]
    number_key: Mapped[str | None]
    number_base: Mapped[int | None]
    # For display only: "Helsinki" or "서울특별시 강남구". It may come from a nearby address.
    locality_label: Mapped[str | None]
    # The keys of the localities that the source data states, one for each of ADDRESS_LEVELS.
    postcode: Mapped[str | None]
    province: Mapped[str | None]
    city: Mapped[str | None]
    district: Mapped[str | None]
    subdistrict: Mapped[str | None]

    @classmethod
    def build_distance(cls, lng: object, mercator_lat: object) -> ColumnElement[float]:
        """Return the sort key by which ix_geo_locations_position finds the nearest rows."""
        return func.point(cls.lng, cls.mercator_lat).op("<->")(func.point(lng, mercator_lat))


class StreetName(Base):
    """One spelling of a street: its own name, a translation or an abbreviation."""

    __tablename__ = "geo_street_names"
    __table_args__ = (build_trigram_index(__tablename__),)

    key: Mapped[str] = mapped_column(primary_key=True)
    street_key: Mapped[str] = mapped_column(primary_key=True)
    # Null for an abbreviation, which only matches exactly.
    search_text: Mapped[str | None]


class PlaceName(Base):
    """One spelling of a named location."""

    __tablename__ = "geo_place_names"
    __table_args__ = (build_trigram_index(__tablename__),)

    # Not a foreign key: an import writes both tables together, and per-row checks would slow it.
    location_id: Mapped[int] = mapped_column(primary_key=True)
    search_text: Mapped[str] = mapped_column(primary_key=True)


class Locality(BoundsMixin, Base):
    """One spelling of a city, district or other area."""

    __tablename__ = "geo_localities"

    key: Mapped[str] = mapped_column(primary_key=True)
    level: Mapped[LocalityLevel] = mapped_column(Text, primary_key=True)
    canonical_key: Mapped[str] = mapped_column(primary_key=True)

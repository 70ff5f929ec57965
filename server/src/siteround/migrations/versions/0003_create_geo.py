"""Create geo."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def build_bounds_columns() -> list[sa.Column[float]]:
    sides = ("south", "west", "north", "east")
    return [sa.Column(side, sa.Double(), nullable=False) for side in sides]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.create_table(
        "geo_regions",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("center_lat", sa.Double(), nullable=False),
        sa.Column("center_lng", sa.Double(), nullable=False),
        *build_bounds_columns(),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_geo_regions")),
    )
    op.create_table(
        "geo_localities",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.Column("canonical_key", sa.Text(), nullable=False),
        *build_bounds_columns(),
        sa.PrimaryKeyConstraint("key", "level", "canonical_key", name=op.f("pk_geo_localities")),
    )
    op.create_table(
        "geo_locations",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("mercator_lat", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Double(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("street_key", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("number_key", sa.Text(), nullable=True),
        sa.Column("number_base", sa.Integer(), nullable=True),
        sa.Column("locality_label", sa.Text(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("province", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("subdistrict", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geo_locations")),
    )
    op.create_index(
        op.f("ix_geo_locations_street_key_number_base"),
        "geo_locations",
        ["street_key", "number_base"],
    )
    op.create_index(
        "ix_geo_locations_position",
        "geo_locations",
        [sa.text("point(lng, mercator_lat)")],
        postgresql_using="gist",
        postgresql_where=sa.text("number_key IS NOT NULL"),
    )
    op.create_table(
        "geo_street_names",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("street_key", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("key", "street_key", name=op.f("pk_geo_street_names")),
    )
    op.create_table(
        "geo_place_names",
        sa.Column("location_id", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("location_id", "search_text", name=op.f("pk_geo_place_names")),
    )
    for table_name in ("geo_street_names", "geo_place_names"):
        op.create_index(
            f"ix_{table_name}_search_text",
            table_name,
            ["search_text"],
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        )


def downgrade() -> None:
    op.drop_table("geo_place_names")
    op.drop_table("geo_street_names")
    op.drop_table("geo_locations")
    op.drop_table("geo_localities")
    op.drop_table("geo_regions")

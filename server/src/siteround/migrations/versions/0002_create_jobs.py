"""Create jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "epochs",
        sa.Column("value", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("value", name=op.f("pk_epochs")),
    )
    op.create_table(
        "media_files",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("unreferenced_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("member_id", "media_id", name=op.f("pk_media_files")),
    )
    op.create_table(
        "applied_items",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "applied_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_applied_items_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_applied_items")),
    )
    op.create_index(
        op.f("ix_applied_items_applied_at"), "applied_items", ["applied_at"], unique=False
    )
    op.create_table(
        "jobs",
        sa.Column("row_id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("departure_time", sa.Text(), nullable=False),
        sa.Column("start", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("end_mode", sa.Text(), nullable=False),
        sa.Column("end", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "end_leg", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("default_dwell_min", sa.Integer(), nullable=False),
        sa.Column("manual_order", sa.Boolean(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("state_before_archive", sa.Text(), nullable=True),
        sa.Column("pinned_stop_id", sa.Uuid(), nullable=True),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("shared_from", sa.Text(), nullable=True),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("total_distance_m", sa.BigInteger(), nullable=True),
        sa.Column("total_duration_s", sa.BigInteger(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("edit_revision", sa.BigInteger(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("writer_installation_id", sa.Uuid(), nullable=True),
        sa.Column("writer_name", sa.Text(), nullable=False),
        sa.Column("previous_writer_revision", sa.BigInteger(), nullable=False),
        sa.Column("tombstoned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("visited_after_deletion_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_purged", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(state = 'archived') = (state_before_archive IS NOT NULL)",
            name=op.f("ck_jobs_state_before_archive_matches_state"),
        ),
        sa.CheckConstraint(
            "(end_mode = 'place') = (\"end\" IS NOT NULL)",
            name=op.f("ck_jobs_end_matches_end_mode"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_jobs_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_jobs_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("member_id", "id", name=op.f("uq_jobs_member_id_id")),
    )
    op.create_index(op.f("ix_jobs_company_id_date"), "jobs", ["company_id", "date"], unique=False)
    op.create_index(op.f("ix_jobs_deleted_at"), "jobs", ["deleted_at"], unique=False)
    op.create_table(
        "stops",
        sa.Column("job_row_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.Text(), nullable=True),
        sa.Column("window_end", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("status_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("travel_duration_s", sa.Integer(), nullable=True),
        sa.Column("travel_distance_m", sa.Integer(), nullable=True),
        sa.Column("leg_polyline", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "window_end > window_start", name=op.f("ck_stops_window_ends_after_start")
        ),
        sa.ForeignKeyConstraint(
            ["job_row_id"], ["jobs.row_id"], name=op.f("fk_stops_job_row_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_row_id", "id", name=op.f("pk_stops")),
    )
    op.create_table(
        "media",
        sa.Column("job_row_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_row_id", "stop_id"],
            ["stops.job_row_id", "stops.id"],
            name=op.f("fk_media_job_row_id_stop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("job_row_id", "id", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_id"), "media", ["id"], unique=False)
    op.create_index(
        op.f("ix_media_stop_id_job_row_id"), "media", ["stop_id", "job_row_id"], unique=False
    )
    op.create_table(
        "stop_entries",
        sa.Column("job_row_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dwell_min", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_row_id", "stop_id"],
            ["stops.job_row_id", "stops.id"],
            name=op.f("fk_stop_entries_job_row_id_stop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("job_row_id", "id", name=op.f("pk_stop_entries")),
    )
    op.create_index(
        op.f("ix_stop_entries_stop_id_job_row_id"),
        "stop_entries",
        ["stop_id", "job_row_id"],
        unique=False,
    )


def downgrade() -> None:
    for table_name in (
        "stop_entries",
        "media",
        "stops",
        "jobs",
        "applied_items",
        "media_files",
        "epochs",
    ):
        op.drop_table(table_name)

"""Create the account and review tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "verification_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "scope", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "writers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_writers")),
        sa.UniqueConstraint("email", name=op.f("uq_writers_email")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("writer_id", sa.Uuid(), nullable=False),
        sa.Column("script_id", sa.Text(), nullable=False),
        sa.Column("reader_email", sa.Text(), nullable=False),
        sa.Column("mail_status", sa.Text(), nullable=False),
        sa.Column("note_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("draft_fingerprint", sa.Text(), nullable=False),
        sa.Column("draft_language", sa.Text(), nullable=False),
        sa.Column("draft_photo_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("draft_sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["writer_id"], ["writers.id"], name=op.f("fk_invites_writer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(
        "ix_invites_open_expiry",
        "invites",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "ix_invites_open_reader",
        "invites",
        ["writer_id", "script_id", "reader_email"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(op.f("ix_invites_writer_id"), "invites", ["writer_id"], unique=False)
    op.create_table(
        "writer_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("writer_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["writer_id"],
            ["writers.id"],
            name=op.f("fk_writer_sessions_writer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_writer_sessions")),
    )
    op.create_index(
        op.f("ix_writer_sessions_writer_id"), "writer_sessions", ["writer_id"], unique=False
    )
    op.create_table(
        "drafts",
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("compressed_response", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_id"], ["invites.id"], name=op.f("fk_drafts_invite_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("invite_id", name=op.f("pk_drafts")),
    )
    op.create_table(
        "notes",
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("element_id", sa.Text(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_id"], ["invites.id"], name=op.f("fk_notes_invite_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("invite_id", "id", name=op.f("pk_notes")),
        sa.UniqueConstraint("invite_id", "sequence", name=op.f("uq_notes_invite_id_sequence")),
    )
    op.create_table(
        "photos",
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["invite_id"], ["invites.id"], name=op.f("fk_photos_invite_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("invite_id", "id", name=op.f("pk_photos")),
    )


def downgrade() -> None:
    op.drop_table("photos")
    op.drop_table("notes")
    op.drop_table("drafts")
    op.drop_index(op.f("ix_writer_sessions_writer_id"), table_name="writer_sessions")
    op.drop_table("writer_sessions")
    op.drop_index(op.f("ix_invites_writer_id"), table_name="invites")
    op.drop_index(
        "ix_invites_open_reader",
        table_name="invites",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(
        "ix_invites_open_expiry",
        table_name="invites",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_table("invites")
    op.drop_table("writers")
    op.drop_table("verification_codes")

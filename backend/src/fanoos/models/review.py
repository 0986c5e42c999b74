from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from fanoos.models.account import Writer
from fanoos.models.base import Base
from fanoos.schemas.common import Language
from fanoos.schemas.mail import MailStatus


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "ix_invites_open_reader",
            "writer_id",
            "script_id",
            "reader_email",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index("ix_invites_open_expiry", "expires_at", postgresql_where=text("closed_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    writer_id: Mapped[UUID] = mapped_column(ForeignKey(Writer.id, ondelete="CASCADE"), index=True)
    script_id: Mapped[str]
    reader_email: Mapped[str]
    mail_status: Mapped[MailStatus] = mapped_column(Text)
    note_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    verified_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]

    # These describe the latest draft and outlive it.
    draft_id: Mapped[UUID]
    draft_fingerprint: Mapped[str]
    draft_language: Mapped[Language] = mapped_column(Text)
    draft_photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    draft_sent_at: Mapped[datetime]

    def has_ended(self, now: datetime) -> bool:
        """`closed_at` is still null between the expiry and the next cleanup."""
        return self.closed_at is not None or self.expires_at <= now


class InviteRecord(Base):
    """A row that belongs to one invite and is deleted with it."""

    __abstract__ = True

    invite_id: Mapped[UUID] = mapped_column(
        ForeignKey("invites.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Draft(InviteRecord):
    __tablename__ = "drafts"

    # The gzipped body of the reader's script response, so a read neither parses nor encodes.
    compressed_response: Mapped[bytes] = mapped_column(deferred=True)


class Photo(InviteRecord):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    jpeg: Mapped[bytes] = mapped_column(deferred=True)


class Note(InviteRecord):
    __tablename__ = "notes"
    __table_args__ = (UniqueConstraint("invite_id", "sequence"),)

    # Chosen by the reader's browser, so that a retry names the same row.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # 1, 2, 3... in commit order within the invite.
    sequence: Mapped[int]
    element_id: Mapped[str]
    quote: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]

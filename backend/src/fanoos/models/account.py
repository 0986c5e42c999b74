from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanoos.models.base import Base


class Writer(Base):
    __tablename__ = "writers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class WriterSession(Base):
    """One signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "writer_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    writer_id: Mapped[UUID] = mapped_column(ForeignKey(Writer.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class VerificationCode(Base):
    """The latest code sent to `email` for `scope`, which names the purpose and any invite."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    scope: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

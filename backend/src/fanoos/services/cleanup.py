"""Periodic deletion of expired data. Access checks never depend on it having run."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from fanoos.context import get_current_time
from fanoos.models import Invite, VerificationCode, WriterSession, db
from fanoos.services.invites import end_invite

# Longer than every delivery retry together: a message still queued by then was lost with Redis.
MAIL_QUEUE_TIMEOUT = timedelta(minutes=30)


def delete_expired_data() -> None:
    now = get_current_time()
    expired_invites = db.session.scalars(
        select(Invite)
        .where(Invite.closed_at.is_(None), Invite.expires_at <= now)
        .with_for_update(skip_locked=True)
    ).all()
    for invite in expired_invites:
        end_invite(invite)
    db.session.commit()

    db.session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
    db.session.execute(delete(WriterSession).where(WriterSession.expires_at <= now))
    db.session.commit()


def mark_lost_invitations() -> None:
    cutoff_time = get_current_time() - MAIL_QUEUE_TIMEOUT
    db.session.execute(
        update(Invite)
        .where(
            Invite.closed_at.is_(None),
            Invite.mail_status == "queued",
            Invite.draft_sent_at <= cutoff_time,
        )
        .values(mail_status="failed")
    )
    db.session.commit()

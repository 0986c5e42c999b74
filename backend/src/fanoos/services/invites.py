"""Looking up, describing and ending invites."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from fanoos.context import get_current_time
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import Draft, Invite, Photo, db, release_connection
from fanoos.schemas.review import InviteStatus, ReviewInvite
from fanoos.services.events import commit_and_publish

INVITE_LIFETIME = timedelta(days=30)


def find_invite(invite_id: UUID, *, lock: bool = False) -> Invite | None:
    """Every change to an invite or its rows passes `lock`, which orders it against closing."""
    return db.session.get(Invite, invite_id, with_for_update=lock, populate_existing=lock)


def get_own_invite(writer_id: UUID, invite_id: UUID, *, lock: bool = False) -> Invite:
    invite = find_invite(invite_id, lock=lock)
    if invite is None or invite.writer_id != writer_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"invite {invite_id} does not exist")
    return invite


def get_open_invite(invite_id: UUID, *, lock: bool = False) -> Invite:
    """An unknown id counts as ended, because deleting an account deletes its invites."""
    invite = find_invite(invite_id, lock=lock)
    if invite is None or invite.has_ended(get_current_time()):
        raise ApiError(ErrorCode.REVIEW_ENDED, f"invite {invite_id} has ended")
    return invite


def ensure_invite_is_open(invite_id: UUID, *, awaits_body: bool = False) -> None:
    get_open_invite(invite_id)
    if awaits_body:
        release_connection()


def list_invites(writer_id: UUID) -> list[ReviewInvite]:
    invites = db.session.scalars(
        select(Invite).where(Invite.writer_id == writer_id).order_by(Invite.created_at.desc())
    )
    return [describe_invite(invite) for invite in invites]


def close_invite(writer_id: UUID, invite_id: UUID) -> ReviewInvite:
    invite = get_own_invite(writer_id, invite_id, lock=True)
    if invite.closed_at is None:
        end_invite(invite)
    return commit_invite(invite)


def end_invite(invite: Invite) -> None:
    """Close a locked invite and delete its draft and photos. Its notes stay."""
    invite.closed_at = min(get_current_time(), invite.expires_at)
    db.session.execute(delete(Draft).where(Draft.invite_id == invite.id))
    db.session.execute(delete(Photo).where(Photo.invite_id == invite.id))


def commit_invite(invite: Invite) -> ReviewInvite:
    description = describe_invite(invite)
    commit_and_publish(invite.writer_id, "invite", description)
    return description


def get_invite_status(invite: Invite) -> InviteStatus:
    if invite.has_ended(get_current_time()):
        return "closed"
    return "pending" if invite.verified_at is None else "verified"


def describe_invite(invite: Invite) -> ReviewInvite:
    status = get_invite_status(invite)
    return ReviewInvite(
        id=invite.id,
        script_id=invite.script_id,
        remote_draft_id=invite.draft_id,
        email=invite.reader_email,
        status=status,
        mail_status=invite.mail_status,
        note_count=invite.note_count,
        draft_fingerprint=invite.draft_fingerprint,
        photo_count=len(invite.draft_photo_ids),
        created_at=invite.created_at,
        sent_at=invite.draft_sent_at,
        expires_at=invite.expires_at,
        closed_at=(invite.closed_at or invite.expires_at) if status == "closed" else None,
    )

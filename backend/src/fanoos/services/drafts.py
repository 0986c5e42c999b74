"""Sending a draft to a reader, and serving it."""

import gzip
from uuid import UUID, uuid4

from sqlalchemy import select

from fanoos.context import get_current_time, get_settings
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import Draft, Invite, Writer, db
from fanoos.schemas.review import ReaderScript, ReviewRequest, ReviewResult
from fanoos.services.invites import INVITE_LIFETIME, commit_invite, describe_invite, end_invite
from fanoos.services.mail_delivery import enqueue_invitation
from fanoos.services.mail_messages import build_invitation_message
from fanoos.services.photos import delete_unlisted_photos, list_missing_photo_ids
from fanoos.services.rate_limits import enforce_rate_limit

GZIP_LEVEL = 6


def send_review(writer_id: UUID, client_key: str, request: ReviewRequest) -> ReviewResult:
    """Create an invite, or replace the draft of the open invite for the same script and reader."""
    enforce_rate_limit(get_settings().draft_limit_per_writer, f"draft:{writer_id}")
    # The lock serializes a writer's sends, so a retry finds the invite of the first attempt.
    writer = db.session.get(Writer, writer_id, with_for_update=True)
    if writer is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "account is deleted")

    invite = find_open_invite(writer_id, request) or build_invite(writer_id, request)
    needs_invitation = invite.mail_status not in ("queued", "sent")
    if needs_invitation:
        enforce_rate_limit(get_settings().invite_limit_per_writer, f"invite:{writer_id}")
        enforce_rate_limit(get_settings().invite_limit_per_client, f"invite:{client_key}")
        invite.mail_status = "queued"
    replace_draft(invite, writer.email, request)
    missing_photo_ids = list_missing_photo_ids(invite)
    commit_invite(invite)

    if needs_invitation:
        title = request.snapshot.script.title
        enqueue_invitation(invite.id, build_invitation_message(invite, writer.email, title))
    return ReviewResult(
        remote_draft_id=invite.draft_id,
        invite=describe_invite(invite),
        missing_photo_ids=missing_photo_ids,
    )


def find_open_invite(writer_id: UUID, request: ReviewRequest) -> Invite | None:
    invite = db.session.scalar(
        select(Invite)
        .where(
            Invite.writer_id == writer_id,
            Invite.script_id == request.script_id,
            Invite.reader_email == request.email,
            Invite.closed_at.is_(None),
        )
        .with_for_update()
    )
    if invite is not None and invite.has_ended(get_current_time()):
        # An expired invite occupies the unique index of open invites until it is closed.
        end_invite(invite)
        return None
    return invite


def build_invite(writer_id: UUID, request: ReviewRequest) -> Invite:
    now = get_current_time()
    return Invite(
        writer_id=writer_id,
        script_id=request.script_id,
        reader_email=request.email,
        created_at=now,
        expires_at=now + INVITE_LIFETIME,
    )


def replace_draft(invite: Invite, writer_email: str, request: ReviewRequest) -> None:
    invite.draft_id = uuid4()
    invite.draft_fingerprint = request.draft_fingerprint
    invite.draft_language = request.snapshot.script.language
    invite.draft_photo_ids = request.snapshot.list_photo_ids()
    invite.draft_sent_at = get_current_time()
    db.session.add(invite)
    db.session.flush()

    script = ReaderScript(
        writer_email=writer_email,
        sent_at=invite.draft_sent_at,
        expires_at=invite.expires_at,
        snapshot=request.snapshot,
    )
    body = script.model_dump_json(exclude_none=True).encode()
    db.session.merge(
        Draft(invite_id=invite.id, compressed_response=gzip.compress(body, GZIP_LEVEL))
    )
    delete_unlisted_photos(invite)


def get_compressed_script(invite_id: UUID) -> bytes:
    """Return the gzipped JSON of the invite's ReaderScript."""
    body = db.session.scalar(select(Draft.compressed_response).where(Draft.invite_id == invite_id))
    if body is None:
        raise ApiError(ErrorCode.REVIEW_ENDED, f"the draft of invite {invite_id} is deleted")
    return body

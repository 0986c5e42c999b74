from uuid import UUID

from sqlalchemy import select

from fanoos.context import get_current_time
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import Note, db
from fanoos.schemas.limits import MAX_NOTE_COUNT
from fanoos.schemas.review import NoteRequest, ReviewNote
from fanoos.services.events import commit_and_publish
from fanoos.services.invites import get_open_invite, get_own_invite


def add_note(invite_id: UUID, request: NoteRequest) -> ReviewNote:
    # The lock is held until the commit, so notes become visible in sequence order and a
    # `since` cursor cannot pass one that commits later.
    invite = get_open_invite(invite_id, lock=True)
    stored_note = db.session.get(Note, {"invite_id": invite_id, "id": request.id})
    if stored_note is not None:
        return ReviewNote.model_validate(stored_note)
    if invite.note_count >= MAX_NOTE_COUNT:
        raise ApiError(ErrorCode.TOO_MANY_NOTES, f"invite already has {MAX_NOTE_COUNT} notes")

    invite.note_count += 1
    note = Note(
        invite_id=invite_id,
        id=request.id,
        sequence=invite.note_count,
        element_id=request.element_id,
        quote=request.quote,
        body=request.body,
        created_at=get_current_time(),
    )
    db.session.add(note)
    description = ReviewNote.model_validate(note)
    commit_and_publish(invite.writer_id, "note", description)
    return description


def list_notes(invite_id: UUID, since: int = 0) -> list[ReviewNote]:
    notes = db.session.scalars(
        select(Note)
        .where(Note.invite_id == invite_id, Note.sequence > since)
        .order_by(Note.sequence)
    )
    return [ReviewNote.model_validate(note) for note in notes]


def list_writer_notes(writer_id: UUID, invite_id: UUID, since: int) -> list[ReviewNote]:
    return list_notes(get_own_invite(writer_id, invite_id).id, since)

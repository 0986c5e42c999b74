from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field

from fanoos.schemas.common import Email, OpaqueId, Passage, Schema, reject_null_character
from fanoos.schemas.limits import MAX_NOTE_COUNT, MAX_PASSAGE_LENGTH
from fanoos.schemas.mail import MailStatus
from fanoos.schemas.snapshot import Snapshot

InviteStatus = Literal["pending", "verified", "closed"]


class ReviewRequest(Schema):
    script_id: OpaqueId
    email: Email
    snapshot: Snapshot
    draft_fingerprint: OpaqueId = Field(
        description="Returned with the invite, so that the app can tell whether it has edits since."
    )


class ReviewInvite(Schema):
    id: UUID
    script_id: str
    remote_draft_id: UUID
    email: str
    status: InviteStatus
    mail_status: MailStatus
    note_count: int
    draft_fingerprint: str
    photo_count: int
    created_at: datetime
    sent_at: datetime
    expires_at: datetime
    closed_at: datetime | None = Field(description="Equals `expiresAt` if the invite expired.")


class ReviewResult(Schema):
    remote_draft_id: UUID
    invite: ReviewInvite
    missing_photo_ids: list[UUID] = Field(description="Photos of the snapshot to upload next.")


class InviteList(Schema):
    invites: list[ReviewInvite]


class ReaderScript(Schema):
    writer_email: str
    sent_at: datetime
    expires_at: datetime
    snapshot: Snapshot


class NoteRequest(Schema):
    id: UUID = Field(description="Chosen by the client. Repeating it returns the stored note.")
    element_id: OpaqueId
    quote: Annotated[
        str, Field(max_length=MAX_PASSAGE_LENGTH), AfterValidator(reject_null_character)
    ]
    body: Passage


class ReviewNote(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    invite_id: UUID
    sequence: int = Field(description="1, 2, 3... within the invite, without gaps.")
    element_id: str
    quote: str
    body: str
    created_at: datetime


class NoteQuery(Schema):
    since: int = Field(
        default=0, ge=0, le=MAX_NOTE_COUNT, description="Return notes with a higher `sequence`."
    )


class NoteList(Schema):
    notes: list[ReviewNote]

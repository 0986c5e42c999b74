from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from fanoos.routes.guards import allow_body_size, get_client_key, get_writer_session, require_writer
from fanoos.schemas.limits import MAX_PHOTO_BYTES, MAX_SNAPSHOT_BYTES
from fanoos.schemas.review import (
    InviteList,
    NoteList,
    NoteQuery,
    ReviewInvite,
    ReviewRequest,
    ReviewResult,
)
from fanoos.services import drafts, invites, notes, photos

BINARY_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}

blueprint = APIBlueprint("reviews", __name__, url_prefix="/reviews")


@blueprint.post("")
@require_writer
@allow_body_size(MAX_SNAPSHOT_BYTES)
@blueprint.input(ReviewRequest, arg_name="body")
@blueprint.output(ReviewResult, 201)
@blueprint.doc(security="WriterToken", responses=[413, 429])
def send_review(body: ReviewRequest) -> ReviewResult:
    """Invite a reader, or replace the draft of their open invite."""
    return drafts.send_review(get_writer_session().writer_id, get_client_key(), body)


@blueprint.get("")
@require_writer
@blueprint.output(InviteList)
@blueprint.doc(security="WriterToken")
def list_invites() -> InviteList:
    """List the writer's invites, newest first."""
    return InviteList(invites=invites.list_invites(get_writer_session().writer_id))


@blueprint.get("/<uuid:invite_id>/notes")
@require_writer
@blueprint.input(NoteQuery, location="query", arg_name="query")
@blueprint.output(NoteList)
@blueprint.doc(security="WriterToken")
def list_notes(invite_id: UUID, query: NoteQuery) -> NoteList:
    """List the notes of an open or ended invite in sequence order."""
    writer_id = get_writer_session().writer_id
    return NoteList(notes=notes.list_writer_notes(writer_id, invite_id, query.since))


@blueprint.post("/<uuid:invite_id>/close")
@require_writer
@blueprint.output(ReviewInvite)
@blueprint.doc(security="WriterToken")
def close_invite(invite_id: UUID) -> ReviewInvite:
    """End the reader's access and delete the draft and photos."""
    return invites.close_invite(get_writer_session().writer_id, invite_id)


@blueprint.put("/<uuid:invite_id>/photos/<uuid:photo_id>")
@require_writer
@allow_body_size(MAX_PHOTO_BYTES)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(
    security="WriterToken", responses=[400, 410, 413, 429], extensions={"requestBody": BINARY_BODY}
)
def upload_photo(invite_id: UUID, photo_id: UUID) -> Response:
    """Upload a photo that the invite's snapshot lists."""
    photos.save_photo(get_writer_session().writer_id, invite_id, photo_id, request.get_data())
    return Response(status=204)

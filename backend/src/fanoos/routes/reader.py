import gzip
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request

from fanoos.routes.guards import (
    get_path_invite_id,
    limit_code_requests,
    limit_verify_requests,
    require_reader,
)
from fanoos.schemas.auth import ReaderCodeRequest, ReaderSession, VerifyRequest
from fanoos.schemas.review import NoteList, NoteRequest, ReaderScript, ReviewNote
from fanoos.services import drafts, invites, notes, photos, readers

blueprint = APIBlueprint("reader", __name__, url_prefix="/r/<uuid:invite_id>")


@blueprint.before_request
def require_open_invite() -> None:
    """An ended invite answers 410 before the token, the body or a rate limit is looked at."""
    invites.ensure_invite_is_open(get_path_invite_id(), awaits_body=request.method == "POST")


@blueprint.post("/code")
@limit_code_requests
@blueprint.input(ReaderCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[410, 429])
def send_code(invite_id: UUID, body: ReaderCodeRequest) -> Response:
    """Mail a code if the address is the invited one. The answer is the same for any address."""
    readers.send_reader_code(invite_id, body.email)
    return Response(status=204)


@blueprint.post("/verify")
@limit_verify_requests
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(ReaderSession)
@blueprint.doc(responses=[401, 410, 429])
def verify_code(invite_id: UUID, body: VerifyRequest) -> ReaderSession:
    """Exchange a code for a token that opens this invite."""
    return ReaderSession(token=readers.create_reader_token(invite_id, body.email, body.code))


@blueprint.get("/script")
@require_reader
@blueprint.output(ReaderScript)
@blueprint.doc(security="ReaderToken", responses=[410])
def get_script(invite_id: UUID) -> Response:
    """Get the draft."""
    body = drafts.get_compressed_script(invite_id)
    if not request.accept_encodings["gzip"]:
        return Response(gzip.decompress(body), mimetype="application/json")
    return Response(body, mimetype="application/json", headers={"Content-Encoding": "gzip"})


@blueprint.get("/photos/<uuid:photo_id>")
@require_reader
@blueprint.output(FileSchema(), content_type="image/jpeg")
@blueprint.doc(security="ReaderToken", responses=[410])
def get_photo(invite_id: UUID, photo_id: UUID) -> Response:
    """Get a reference photo."""
    return Response(photos.get_photo(invite_id, photo_id), mimetype="image/jpeg")


@blueprint.get("/notes")
@require_reader
@blueprint.output(NoteList)
@blueprint.doc(security="ReaderToken", responses=[410])
def list_notes(invite_id: UUID) -> NoteList:
    """List the reader's own notes."""
    return NoteList(notes=notes.list_notes(invite_id))


@blueprint.post("/notes")
@require_reader
@blueprint.input(NoteRequest, arg_name="body")
@blueprint.output(ReviewNote, 201)
@blueprint.doc(security="ReaderToken", responses=[409, 410])
def add_note(invite_id: UUID, body: NoteRequest) -> ReviewNote:
    """Add a note to a line."""
    return notes.add_note(invite_id, body)

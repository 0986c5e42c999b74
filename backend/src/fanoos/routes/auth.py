from apiflask import APIBlueprint, EmptySchema
from flask import Response

from fanoos.routes.guards import (
    get_writer_session,
    limit_code_requests,
    limit_verify_requests,
    require_writer,
)
from fanoos.schemas.auth import SignInCodeRequest, UserSession, VerifyRequest
from fanoos.services import accounts

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/code")
@limit_code_requests
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output(EmptySchema, 204)
@blueprint.doc(responses=[429])
def send_code(body: SignInCodeRequest) -> Response:
    """Mail a sign-in code."""
    accounts.send_sign_in_code(body.email, body.language)
    return Response(status=204)


@blueprint.post("/verify")
@limit_verify_requests
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(UserSession)
@blueprint.doc(responses=[401, 429])
def verify_code(body: VerifyRequest) -> UserSession:
    """Exchange a sign-in code for a session token."""
    return accounts.create_session(body.email, body.code)


@blueprint.post("/sign-out")
@require_writer
@blueprint.output(EmptySchema, 204)
@blueprint.doc(security="WriterToken")
def revoke_session() -> Response:
    """Revoke the token of this request."""
    accounts.revoke_session(get_writer_session().id)
    return Response(status=204)


@blueprint.delete("/account")
@require_writer
@blueprint.output(EmptySchema, 204)
@blueprint.doc(security="WriterToken")
def delete_account() -> Response:
    """Delete the account with its sessions, invites, drafts, photos and notes."""
    accounts.delete_account(get_writer_session().writer_id)
    return Response(status=204)

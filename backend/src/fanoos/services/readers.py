"""A reader's access to one invite."""

from uuid import UUID

from fanoos.context import get_current_time
from fanoos.errors import ApiError, ErrorCode
from fanoos.services.codes import consume_code, enforce_resend_limit, send_code
from fanoos.services.invites import INVITE_LIFETIME, commit_invite, get_open_invite
from fanoos.services.tokens import create_token, read_token_subject


def get_code_scope(invite_id: UUID) -> str:
    return f"review:{invite_id}"


def send_reader_code(invite_id: UUID, email: str) -> None:
    """An address that was not invited gets the same answer and limit, but no message."""
    invite = get_open_invite(invite_id)
    enforce_resend_limit(email, get_code_scope(invite_id))
    if email == invite.reader_email:
        send_code(email, get_code_scope(invite_id), invite.draft_language)


def create_reader_token(invite_id: UUID, email: str, code: str) -> str:
    consume_code(email, get_code_scope(invite_id), code)
    invite = get_open_invite(invite_id, lock=True)
    invite.verified_at = invite.verified_at or get_current_time()
    commit_invite(invite)
    return create_token("reader", invite_id, INVITE_LIFETIME)


def authenticate_reader(invite_id: UUID, token: str) -> None:
    if read_token_subject(token, "reader") != invite_id:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"token was not issued for invite {invite_id}")

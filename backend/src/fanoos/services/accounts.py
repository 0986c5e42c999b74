from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fanoos.context import get_current_time
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import Writer, WriterSession, db, release_connection
from fanoos.schemas.auth import UserSession
from fanoos.schemas.common import Language
from fanoos.services.codes import consume_code, enforce_resend_limit, send_code
from fanoos.services.tokens import create_token, read_token_subject

SIGN_IN_SCOPE = "sign-in"
SESSION_LIFETIME = timedelta(days=90)


def send_sign_in_code(email: str, language: Language) -> None:
    enforce_resend_limit(email, SIGN_IN_SCOPE)
    send_code(email, SIGN_IN_SCOPE, language)


def create_session(email: str, code: str) -> UserSession:
    """Sign in, creating the account on the first use of `email`."""
    consume_code(email, SIGN_IN_SCOPE, code)
    now = get_current_time()
    writer_id = db.session.scalars(
        insert(Writer)
        .values(email=email, created_at=now)
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=["email"], set_={"email": email})
        .returning(Writer.id)
    ).one()
    session = WriterSession(writer_id=writer_id, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    token = create_token("writer", session.id, SESSION_LIFETIME)
    return UserSession(user_id=writer_id, email=email, token=token)


def authenticate_writer(token: str) -> WriterSession:
    session = db.session.get(WriterSession, read_token_subject(token, "writer"))
    if session is None or session.expires_at <= get_current_time():
        raise ApiError(ErrorCode.UNAUTHORIZED, "session is revoked or expired")
    release_connection()
    return session


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(WriterSession).where(WriterSession.id == session_id))
    db.session.commit()


def delete_account(writer_id: UUID) -> None:
    """Foreign keys cascade to the writer's sessions, invites, drafts, photos and notes."""
    db.session.execute(delete(Writer).where(Writer.id == writer_id))
    db.session.commit()

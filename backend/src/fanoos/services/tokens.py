from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from fanoos.errors import ApiError, ErrorCode

Role = Literal["writer", "reader"]


def create_token(role: Role, subject_id: UUID, lifetime: timedelta) -> str:
    """`subject_id` is a session id for a writer and an invite id for a reader."""
    token: str = create_access_token(
        str(subject_id), additional_claims={"role": role}, expires_delta=lifetime
    )
    return token


def read_token_subject(token: str, role: Role) -> UUID:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is missing, invalid or expired") from error
    if claims.get("role") != role:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"token does not have the role {role!r}")
    return UUID(claims["sub"])

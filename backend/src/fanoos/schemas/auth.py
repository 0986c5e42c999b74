from uuid import UUID

from pydantic import Field

from fanoos.schemas.common import Email, Language, Schema


class ReaderCodeRequest(Schema):
    email: Email


class SignInCodeRequest(Schema):
    email: Email
    language: Language = Field(default="en", description="The language of the message.")


class VerifyRequest(Schema):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class UserSession(Schema):
    user_id: UUID
    email: str
    token: str


class ReaderSession(Schema):
    token: str

from fanoos.models.account import VerificationCode, Writer, WriterSession
from fanoos.models.base import db, release_connection
from fanoos.models.review import Draft, Invite, Note, Photo

__all__ = [
    "Draft",
    "Invite",
    "Note",
    "Photo",
    "VerificationCode",
    "Writer",
    "WriterSession",
    "db",
    "release_connection",
]

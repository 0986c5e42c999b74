from typing import Literal
from uuid import UUID

from pydantic import BaseModel

MailStatus = Literal["queued", "sent", "failed"]


class MailMessage(BaseModel):
    recipient: str
    subject: str
    text: str
    html: str
    # Set on an invitation: the invite whose mail_status records the outcome.
    invite_id: UUID | None = None

import logging
from uuid import UUID

from fanoos.context import MailError, get_services
from fanoos.schemas.mail import MailMessage, MailStatus
from fanoos.services.invites import commit_invite, find_invite

logger = logging.getLogger(__name__)


def enqueue_invitation(invite_id: UUID, message: MailMessage) -> None:
    """The invite is already committed, so a queue failure becomes its mail status."""
    try:
        get_services().mail_queue.enqueue_message(message)
    except MailError as error:
        log_mail_failure(message, error)
        record_mail_status(invite_id, "failed")


def log_mail_failure(message: MailMessage, error: MailError) -> None:
    logger.error("mail was not delivered (invite_id=%s): %s", message.invite_id, error)


def record_mail_status(invite_id: UUID, mail_status: MailStatus) -> None:
    invite = find_invite(invite_id, lock=True)
    if invite is not None:
        invite.mail_status = mail_status
        commit_invite(invite)

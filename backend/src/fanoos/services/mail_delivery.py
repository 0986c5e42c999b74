import logging

from fanoos.context import MailError, get_services
from fanoos.schemas.mail import MailMessage, MailStatus
from fanoos.services.invites import commit_invite, find_invite

logger = logging.getLogger(__name__)


def enqueue_invitation(message: MailMessage) -> None:
    """The invite is already committed, so a queue failure becomes its mail status."""
    try:
        get_services().mail_queue.enqueue_message(message)
    except MailError as error:
        record_mail_failure(message, error)


def deliver_message(message: MailMessage) -> None:
    get_services().mailer.send_message(message)
    record_mail_status(message, "sent")


def record_mail_failure(message: MailMessage, error: MailError) -> None:
    logger.error("mail was not delivered (invite_id=%s): %s", message.invite_id, error)
    record_mail_status(message, "failed")


def record_mail_status(message: MailMessage, mail_status: MailStatus) -> None:
    if message.invite_id is None:
        return
    invite = find_invite(message.invite_id, lock=True)
    if invite is not None:
        invite.mail_status = mail_status
        commit_invite(invite)

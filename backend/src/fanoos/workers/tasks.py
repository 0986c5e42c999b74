from uuid import UUID

import sqlalchemy.exc
from celery import Task, shared_task
from kombu.exceptions import OperationalError

from fanoos.context import MailError, get_services
from fanoos.schemas.mail import MailMessage, MailStatus
from fanoos.services.cleanup import MAIL_QUEUE_TIMEOUT, delete_expired_data, mark_lost_invitations
from fanoos.services.mail_delivery import log_mail_failure, record_mail_status

# Their sum is shorter than a code's lifetime.
RETRY_DELAYS_SECONDS = (2, 10, 60, 240)
STATUS_RETRY_DELAY_SECONDS = 10


@shared_task(bind=True, max_retries=len(RETRY_DELAYS_SECONDS))
def send_mail(task: "Task[[str], None]", message_json: str) -> None:
    message = MailMessage.model_validate_json(message_json)
    mail_status: MailStatus = "sent"
    try:
        get_services().mailer.send_message(message)
    except MailError as error:
        retry_count = task.request.retries
        if not error.is_permanent and retry_count < len(RETRY_DELAYS_SECONDS):
            raise task.retry(exc=error, countdown=RETRY_DELAYS_SECONDS[retry_count]) from None
        log_mail_failure(message, error)
        mail_status = "failed"
    if message.invite_id is not None:
        save_mail_status.delay(message.invite_id, mail_status)


@shared_task(
    autoretry_for=(sqlalchemy.exc.OperationalError,),
    default_retry_delay=STATUS_RETRY_DELAY_SECONDS,
    max_retries=MAIL_QUEUE_TIMEOUT.seconds // STATUS_RETRY_DELAY_SECONDS,
)
def save_mail_status(invite_id: UUID, mail_status: MailStatus) -> None:
    """Apart from `send_mail`, so that a retry after a PostgreSQL outage repeats no message."""
    record_mail_status(invite_id, mail_status)


@shared_task
def run_cleanup() -> None:
    delete_expired_data()
    mark_lost_invitations()


class CeleryMailQueue:
    def enqueue_message(self, message: MailMessage) -> None:
        try:
            # argsrepr replaces the arguments, which hold a code or a title, in Celery's logs.
            send_mail.apply_async((message.model_dump_json(),), argsrepr="(...)")  # type: ignore[call-arg]
        except OperationalError:
            raise MailError("task queue is unreachable") from None

from celery import Task, shared_task
from kombu.exceptions import OperationalError

from fanoos.context import MailError
from fanoos.schemas.mail import MailMessage
from fanoos.services.cleanup import delete_expired_data, mark_lost_invitations
from fanoos.services.mail_delivery import deliver_message, record_mail_failure

# Their sum is shorter than a code's lifetime.
RETRY_DELAYS_SECONDS = (2, 10, 60, 240)


@shared_task(bind=True, max_retries=len(RETRY_DELAYS_SECONDS))
def send_mail(task: "Task[[str], None]", message_json: str) -> None:
    message = MailMessage.model_validate_json(message_json)
    try:
        deliver_message(message)
    except MailError as error:
        retry_count = task.request.retries
        if error.is_permanent or retry_count >= len(RETRY_DELAYS_SECONDS):
            record_mail_failure(message, error)
            return
        raise task.retry(exc=error, countdown=RETRY_DELAYS_SECONDS[retry_count]) from None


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

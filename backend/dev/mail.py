"""Stand-ins for SMTP and the task queue."""

from ipaddress import ip_address

from flask import Blueprint, Response, abort, jsonify, render_template, request

from fanoos.context import MailError, get_services
from fanoos.schemas.mail import MailMessage, MailStatus
from fanoos.services.mail_delivery import log_mail_failure, record_mail_status

LOOPBACK_HOST_NAMES = ("localhost", "127.0.0.1")
# Mail to this domain fails, which shows the app's "Email not delivered" state.
BOUNCING_DOMAIN = "@bounce.test"


class InMemoryMailbox:
    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send_message(self, message: MailMessage) -> None:
        if message.recipient.endswith(BOUNCING_DOMAIN):
            raise MailError("recipient refused", is_permanent=True)
        self.messages.append(message)
        print(f"\nTo: {message.recipient}\nSubject: {message.subject}\n\n{message.text}\n")


class InlineMailQueue:
    def enqueue_message(self, message: MailMessage) -> None:
        mail_status: MailStatus = "sent"
        try:
            get_services().mailer.send_message(message)
        except MailError as error:
            log_mail_failure(message, error)
            mail_status = "failed"
        if message.invite_id is not None:
            record_mail_status(message.invite_id, mail_status)


def create_mailbox_blueprint(mailbox: InMemoryMailbox) -> Blueprint:
    blueprint = Blueprint("mailbox", __name__, url_prefix="/dev", template_folder="templates")

    @blueprint.before_request
    def require_loopback_client() -> None:
        """The host name is checked too, because any web site can resolve to 127.0.0.1."""
        is_loopback_client = ip_address(request.remote_addr or "0.0.0.0").is_loopback
        if not is_loopback_client or request.host.partition(":")[0] not in LOOPBACK_HOST_NAMES:
            abort(404)

    @blueprint.get("/mailbox")
    def get_page() -> Response:
        page = render_template("mailbox.html", messages=mailbox.messages[::-1])
        policy = "default-src 'none'; style-src 'unsafe-inline'"
        return Response(page, headers={"Content-Security-Policy": policy})

    @blueprint.get("/mailbox.json")
    def list_messages() -> Response:
        return jsonify([message.model_dump(mode="json") for message in mailbox.messages[::-1]])

    return blueprint

import smtplib
import ssl
from contextlib import suppress

from flask_mail import Connection, Mail, Message

from fanoos.context import MailError
from fanoos.schemas.mail import MailMessage
from fanoos.settings import SmtpSettings


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any TLS certificate and has no timeout."""

    def __init__(self, settings: SmtpSettings, ssl_context: ssl.SSLContext) -> None:
        super().__init__(Mail())
        self.settings = settings
        self.ssl_context = ssl_context

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        timeout = settings.timeout_seconds
        context = self.ssl_context
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(settings.host, settings.port, timeout=timeout, context=context)
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=timeout)
        if settings.security == "starttls":
            host.starttls(context=context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host

    def __exit__(self, *_exception: object) -> None:
        """A failed QUIT must neither repeat an accepted message nor hide a refusal."""
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings
        self.ssl_context = ssl.create_default_context(cafile=settings.ca_file)

    def send_message(self, message: MailMessage) -> None:
        mime_message = Message(
            subject=message.subject,
            sender=self.settings.sender,
            recipients=[message.recipient],
            body=message.text,
            html=message.html,
        )
        try:
            with VerifiedConnection(self.settings, self.ssl_context) as connection:
                connection.send(mime_message)
        except OSError as error:
            # A server's reply can quote the message, so only the error's type is kept.
            raise MailError(type(error).__name__, is_permanent=is_permanent_error(error)) from None


def is_permanent_error(error: OSError) -> bool:
    """SMTP replies in the 500s are final; every other failure may pass."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, smtplib.SMTPResponseException) and error.smtp_code >= 500

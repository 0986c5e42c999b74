import socket
import ssl

import pytest
import trustme

from fanoos.context import MailError
from fanoos.schemas.mail import MailMessage
from fanoos.services.mail_messages import escape_header
from fanoos.services.smtp_mailer import SmtpMailer
from fanoos.settings import SmtpSettings
from tests.support.network import HOST
from tests.support.smtp_sink import DISCONNECT, SmtpSink

TLS_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def send_message(app):
    def send(port, *, subject="Subject", security="none", **options):
        settings = SmtpSettings(
            host=HOST, port=port, sender="Fanoos <mail@example.com>", security=security, **options
        )
        message = MailMessage(
            recipient="reader@example.com", subject=subject, text="نص", html="<p>نص</p>"
        )
        with app.app_context():
            SmtpMailer(settings).send_message(message)

    return send


@pytest.fixture
def sink():
    with SmtpSink() as sink:
        yield sink


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(params=list(TLS_OPTION_BY_SECURITY))
def security(request):
    return request.param


@pytest.fixture
def tls_sink(certificate_authority, security):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    with SmtpSink(**{TLS_OPTION_BY_SECURITY[security]: context}) as sink:
        yield sink


def test_message_has_a_text_and_an_html_part(send_message, sink):
    send_message(sink.port)

    parts = [sink.messages[0].get_body([kind]).get_content() for kind in ("plain", "html")]
    assert parts == ["نص", "<p>نص</p>"]


def test_long_arabic_subject_arrives_unchanged(send_message, sink):
    subject = " ".join(["آخر قطار"] * 15)

    send_message(sink.port, subject=subject)

    assert sink.messages[0]["Subject"] == subject


def test_encoded_word_in_a_subject_stays_text(send_message, sink):
    send_message(sink.port, subject=escape_header("é =?utf-8?q?a=0Ab?="))

    assert sink.messages[0]["Subject"] == "é =\N{WORD JOINER}?utf-8?q?a=0Ab?="


def test_trusted_certificate_is_accepted(send_message, tls_sink, security, certificate_authority):
    with certificate_authority.cert_pem.tempfile() as ca_file:
        send_message(tls_sink.port, security=security, ca_file=ca_file)

    assert len(tls_sink.messages) == 1


def test_untrusted_certificate_is_refused(send_message, tls_sink, security):
    with pytest.raises(MailError, match="SSLCertVerificationError"):
        send_message(tls_sink.port, security=security)


def test_server_without_starttls_is_refused(send_message, sink):
    with pytest.raises(MailError, match="SMTPNotSupportedError"):
        send_message(sink.port, security="starttls")


def test_silent_server_times_out(send_message):
    with socket.create_server((HOST, 0)) as listener, pytest.raises(MailError):
        send_message(listener.getsockname()[1], timeout_seconds=0.1)


@pytest.mark.parametrize(
    ("reply", "is_permanent"), [("451 Try later", False), (DISCONNECT, False), ("550 No", True)]
)
def test_only_a_5xx_reply_is_permanent(send_message, sink, reply, is_permanent):
    sink.failures = [reply]

    with pytest.raises(MailError) as error:
        send_message(sink.port)

    assert error.value.is_permanent is is_permanent


def test_accepted_message_counts_as_sent_when_quit_fails(send_message, sink):
    sink.answers_quit = False

    send_message(sink.port)

    assert len(sink.messages) == 1


def test_refusal_stays_permanent_when_quit_fails(send_message, sink):
    sink.failures = ["550 No"]
    sink.answers_quit = False

    with pytest.raises(MailError) as error:
        send_message(sink.port)

    assert error.value.is_permanent

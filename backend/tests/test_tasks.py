from unittest.mock import DEFAULT, Mock

import celery
import pytest
from sqlalchemy.exc import OperationalError

from fanoos.context import MailError
from fanoos.services.invites import find_invite
from fanoos.workers.tasks import run_cleanup, send_mail
from tests.support.api import create_client, get_token, list_invites, send_review


@pytest.fixture(autouse=True)
def run_tasks_inline(monkeypatch):
    monkeypatch.setitem(celery.current_app.conf, "task_always_eager", True)


@pytest.fixture
def queued_message(build_app, writer_client):
    mail_queue = Mock()
    send_review(create_client(build_app(mail_queue=mail_queue), get_token(writer_client)))
    return mail_queue.enqueue_message.call_args.args[0]


@pytest.mark.parametrize(
    ("outcomes", "expected_attempt_count", "expected_status"),
    [
        pytest.param([MailError("busy"), None], 2, "sent", id="temporary failure"),
        pytest.param([MailError("refused", is_permanent=True)], 1, "failed", id="refusal"),
        pytest.param([MailError("busy")] * 9, 5, "failed", id="lasting failure"),
    ],
)
def test_send_mail_retries_temporary_failures(
    build_app, writer_client, queued_message, outcomes, expected_attempt_count, expected_status
):
    mailer = Mock(send_message=Mock(side_effect=outcomes))

    with build_app(mailer=mailer).app_context():
        send_mail.apply((queued_message.model_dump_json(),))

    assert mailer.send_message.call_count == expected_attempt_count
    assert list_invites(writer_client)[0]["mailStatus"] == expected_status


def test_message_sent_during_a_database_outage_is_sent_once_and_recorded(
    app, mailbox, writer_client, queued_message, monkeypatch
):
    outcomes = [OperationalError(None, None, ConnectionError()), DEFAULT]
    failing_lookup = Mock(wraps=find_invite, side_effect=outcomes)
    monkeypatch.setattr("fanoos.services.mail_delivery.find_invite", failing_lookup)

    with app.app_context():
        send_mail.apply((queued_message.model_dump_json(),))

    assert mailbox.messages.count(queued_message) == 1
    assert list_invites(writer_client)[0]["mailStatus"] == "sent"


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, "queued"), (30, "failed")])
def test_cleanup_reports_a_message_that_the_queue_lost(
    app, clock, writer_client, queued_message, minutes, expected_status
):
    clock.advance_time(minutes=minutes)

    with app.app_context():
        run_cleanup.apply()

    assert list_invites(writer_client)[0]["mailStatus"] == expected_status


def test_sending_again_repeats_an_invitation_that_was_not_queued(build_app, writer_client):
    mail_queue = Mock(enqueue_message=Mock(side_effect=MailError("unreachable")))
    failing_client = create_client(build_app(mail_queue=mail_queue), get_token(writer_client))

    statuses = [send_review(client)["mailStatus"] for client in (failing_client, writer_client)]

    assert statuses == ["failed", "sent"]

from uuid import uuid4

import pytest

from tests.support.api import get_error, list_invites, list_note_bodies, post_note
from tests.support.builders import WRITER_EMAIL, build_review_request
from tests.support.database_proxy import DatabaseProxy

# PostgreSQL's CommandComplete message for a COMMIT.
COMMIT_ACKNOWLEDGEMENT = b"C\x00\x00\x00\x0bCOMMIT"


@pytest.fixture
def proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        yield proxy
        proxy.shutdown()


@pytest.fixture
def app(proxy, build_app):
    return build_app(settings={"database_url": proxy.url})


def test_outage_during_a_note_returns_503(proxy, reader_client, invite):
    proxy.triggers = [b"INSERT INTO notes"]

    assert get_error(post_note(reader_client, invite)) == (503, "service_unavailable")


def test_outage_logs_no_note_text(proxy, reader_client, invite, caplog):
    proxy.triggers = [b"INSERT INTO notes"]

    post_note(reader_client, invite, body="The butler did it.")

    assert "OperationalError" in caplog.text
    assert "butler" not in caplog.text


def test_notes_continue_without_a_gap_after_an_outage(proxy, writer_client, reader_client, invite):
    post_note(reader_client, invite, body="Before")
    proxy.triggers = [b"INSERT INTO notes"]
    post_note(reader_client, invite, body="During")
    proxy.restore_service()

    assert post_note(reader_client, invite, body="After").json["sequence"] == 2
    assert list_note_bodies(writer_client, invite) == ["Before", "After"]


def test_retry_after_an_unacknowledged_commit_stores_one_note(
    proxy, writer_client, reader_client, invite
):
    note_id = str(uuid4())
    proxy.triggers = [b"INSERT INTO notes", COMMIT_ACKNOWLEDGEMENT]
    first_response = post_note(reader_client, invite, id=note_id, body="First attempt")
    proxy.restore_service()

    second_response = post_note(reader_client, invite, id=note_id, body="Second attempt")

    assert (first_response.status_code, second_response.status_code) == (503, 201)
    assert list_note_bodies(writer_client, invite) == ["First attempt"]


def test_outage_during_a_send_creates_no_invite(proxy, writer_client):
    proxy.triggers = [b"INSERT INTO drafts"]
    response = writer_client.post("/reviews", json=build_review_request())
    proxy.restore_service()

    assert response.status_code == 503
    assert list_invites(writer_client) == []


def test_outage_during_a_resend_keeps_the_earlier_draft(
    proxy, writer_client, reader_client, invite
):
    proxy.triggers = [b"DELETE FROM photos"]
    writer_client.post("/reviews", json=build_review_request(action="Snow falls."))
    proxy.restore_service()

    script = reader_client.get(f"/r/{invite['id']}/script").json

    assert script["snapshot"]["elements"][1]["text"] == "Rain falls."


def test_outage_does_not_sign_the_writer_out(proxy, writer_client):
    proxy.is_down = True

    assert get_error(writer_client.get("/reviews")) == (503, "service_unavailable")


def test_retries_during_an_outage_do_not_use_up_the_code_limit(proxy, client):
    proxy.is_down = True
    for _ in range(5):
        client.post("/auth/code", json={"email": WRITER_EMAIL})
    proxy.restore_service()

    assert client.post("/auth/code", json={"email": WRITER_EMAIL}).status_code == 204


def test_reader_page_is_served_during_an_outage(proxy, client, invite):
    proxy.is_down = True

    response = client.get(f"/r/{invite['id']}")

    assert (response.status_code, response.mimetype) == (503, "text/html")


@pytest.mark.parametrize(("is_down", "expected_status"), [(False, 200), (True, 503)])
def test_health_follows_the_database(proxy, client, is_down, expected_status):
    proxy.is_down = is_down

    assert client.get("/health").status_code == expected_status

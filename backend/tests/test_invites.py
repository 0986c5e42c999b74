import pytest

from tests.support.api import (
    get_error,
    list_invites,
    list_note_bodies,
    post_note,
    run_concurrently,
    send_review,
    sign_in_writer,
)
from tests.support.builders import READER_EMAIL, WRITER_EMAIL, build_review_request


def test_new_invite_is_pending_for_30_days(invite):
    assert (invite["status"], invite["expiresAt"]) == ("pending", "2027-02-04T12:00:00Z")


def test_invite_is_verified_once_the_reader_has_signed_in(writer_client, reader_client):
    assert list_invites(writer_client)[0]["status"] == "verified"


def test_invite_counts_its_notes(writer_client, reader_client, invite):
    post_note(reader_client, invite)
    post_note(reader_client, invite)

    assert list_invites(writer_client)[0]["noteCount"] == 2


def test_concurrent_retries_create_one_invite_and_one_message(writer_client, mailbox):
    invites = run_concurrently(lambda: send_review(writer_client), 6)

    assert len({invite["id"] for invite in invites}) == 1
    assert [message.recipient for message in mailbox.messages] == [WRITER_EMAIL, READER_EMAIL]


def test_sending_again_replaces_the_snapshot(writer_client, reader_client, invite):
    send_review(writer_client, action="Snow falls.")

    script = reader_client.get(f"/r/{invite['id']}/script").json

    assert script["snapshot"]["elements"][1]["text"] == "Snow falls."


def test_sending_again_keeps_the_notes(writer_client, reader_client, invite):
    post_note(reader_client, invite, body="Keep me.")

    assert list_note_bodies(writer_client, send_review(writer_client)) == ["Keep me."]


def test_sending_again_keeps_the_expiry(writer_client, invite, clock):
    clock.advance_time(days=10)

    assert send_review(writer_client)["expiresAt"] == "2027-02-04T12:00:00Z"


def test_sending_after_closure_creates_a_new_invite(writer_client, invite, clock):
    writer_client.post(f"/reviews/{invite['id']}/close")
    clock.advance_time(minutes=1)

    send_review(writer_client)

    assert [item["status"] for item in list_invites(writer_client)] == ["pending", "closed"]


def test_sending_after_expiry_creates_a_new_invite(writer_client, invite, clock):
    clock.advance_time(days=30)

    send_review(writer_client)

    assert [item["status"] for item in list_invites(writer_client)] == ["pending", "closed"]


def test_each_script_has_its_own_invite(writer_client, invite):
    assert send_review(writer_client, script_id="script-2")["id"] != invite["id"]


def test_writer_lists_only_their_own_invites(app, mailbox, invite):
    assert list_invites(sign_in_writer(app, mailbox, "other@example.com")) == []


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "notes"), ("POST", "close"), ("PUT", "photos/{id}")]
)
def test_another_writers_invite_is_not_found(app, mailbox, invite, method, path):
    other_client = sign_in_writer(app, mailbox, "other@example.com")

    response = other_client.open(f"/reviews/{{id}}/{path}".format(id=invite["id"]), method=method)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "setting", ["invite_limit_per_writer", "invite_limit_per_client", "draft_limit_per_writer"]
)
def test_invite_over_a_rate_limit_is_not_created(build_app, mailbox, setting):
    client = sign_in_writer(build_app(settings={setting: "1/day"}), mailbox, WRITER_EMAIL)
    send_review(client)

    response = client.post("/reviews", json=build_review_request(email="second@example.com"))

    assert get_error(response) == (429, "rate_limited")
    assert len(list_invites(client)) == 1


def test_refused_invitation_is_reported_as_failed(writer_client):
    assert send_review(writer_client, email="reader@bounce.test")["mailStatus"] == "failed"

from uuid import uuid4

import pytest

from fanoos.models import Draft, Photo, VerificationCode
from fanoos.services.cleanup import delete_expired_data
from tests.support.api import count_rows, list_invites, list_note_bodies, post_note, send_review
from tests.support.builders import build_image

PHOTO_ID = str(uuid4())
READER_ROUTES = [
    ("GET", ""),
    ("POST", "/code"),
    ("POST", "/verify"),
    ("GET", "/script"),
    ("GET", "/notes"),
    ("POST", "/notes"),
    ("GET", f"/photos/{PHOTO_ID}"),
]


@pytest.fixture
def invite(writer_client):
    invite = send_review(writer_client, photo_ids=[PHOTO_ID])
    writer_client.put(f"/reviews/{invite['id']}/photos/{PHOTO_ID}", data=build_image())
    return invite


def get_reader_statuses(clients, invite):
    return {
        client.open(f"/r/{invite['id']}{path}", method=method).status_code
        for client in clients
        for method, path in READER_ROUTES
    }


def run_cleanup(app):
    with app.app_context():
        delete_expired_data()


def test_closed_invite_returns_410_on_every_route(client, writer_client, reader_client, invite):
    writer_client.post(f"/reviews/{invite['id']}/close")

    assert get_reader_statuses([client, reader_client], invite) == {410}


def test_expired_invite_returns_410_before_any_cleanup(client, reader_client, invite, clock):
    clock.advance_time(days=30)

    assert get_reader_statuses([client, reader_client], invite) == {410}


def test_expired_invite_is_listed_as_closed_at_its_expiry(writer_client, invite, clock):
    clock.advance_time(days=31)

    (expired_invite,) = list_invites(writer_client)

    assert (expired_invite["status"], expired_invite["closedAt"]) == ("closed", invite["expiresAt"])


def test_closing_deletes_the_draft_and_photos(app, writer_client, invite):
    writer_client.post(f"/reviews/{invite['id']}/close")

    assert (count_rows(app, Draft), count_rows(app, Photo)) == (0, 0)


def test_closing_keeps_the_notes(writer_client, reader_client, invite):
    post_note(reader_client, invite, body="Keep me.")

    writer_client.post(f"/reviews/{invite['id']}/close")

    assert list_note_bodies(writer_client, invite) == ["Keep me."]


def test_closing_twice_keeps_the_first_time(writer_client, invite, clock):
    writer_client.post(f"/reviews/{invite['id']}/close")
    clock.advance_time(days=1)

    response = writer_client.post(f"/reviews/{invite['id']}/close")

    assert response.json["closedAt"] == "2027-01-05T12:00:00Z"


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (30, 0)])
def test_cleanup_deletes_only_expired_drafts_and_photos(app, invite, clock, days, expected_count):
    clock.advance_time(days=days)

    run_cleanup(app)

    assert (count_rows(app, Draft), count_rows(app, Photo)) == (expected_count, expected_count)


def test_cleanup_deletes_expired_codes(app, client, clock):
    client.post("/auth/code", json={"email": "visitor@example.com"})
    clock.advance_time(minutes=10)

    run_cleanup(app)

    assert count_rows(app, VerificationCode) == 0

from uuid import uuid4

import pytest

from tests.support.api import get_error, list_note_bodies, post_note, run_concurrently


def test_writer_gets_the_note_with_its_line(writer_client, reader_client, invite):
    note_id = str(uuid4())
    post_note(reader_client, invite, id=note_id, body="<b>Why</b> 'rain'?")

    assert writer_client.get(f"/reviews/{invite['id']}/notes").json["notes"] == [
        {
            "id": note_id,
            "inviteId": invite["id"],
            "sequence": 1,
            "elementId": "action-1",
            "quote": "Rain falls.",
            "body": "<b>Why</b> 'rain'?",
            "createdAt": "2027-01-05T12:00:00Z",
        }
    ]


def test_reader_lists_their_own_notes(reader_client, invite):
    note = post_note(reader_client, invite).json

    assert reader_client.get(f"/r/{invite['id']}/notes").json["notes"] == [note]


def test_since_separates_notes_of_the_same_instant(writer_client, reader_client, invite):
    first_note = post_note(reader_client, invite, body="First").json
    post_note(reader_client, invite, body="Second")

    assert list_note_bodies(writer_client, invite, first_note["sequence"]) == ["Second"]


def test_concurrent_notes_get_consecutive_sequences(reader_client, invite):
    sequences = run_concurrently(lambda: post_note(reader_client, invite).json["sequence"], 12)

    assert sorted(sequences) == list(range(1, 13))


def test_concurrent_retries_store_one_note(writer_client, reader_client, invite):
    note_id = str(uuid4())

    responses = run_concurrently(lambda: post_note(reader_client, invite, id=note_id), 6)

    assert {response.status_code for response in responses} == {201}
    assert list_note_bodies(writer_client, invite) == ["Good."]


def test_body_length_counts_code_points(reader_client, invite):
    assert post_note(reader_client, invite, body="🎬" * 2000).status_code == 201


@pytest.mark.parametrize(
    "body", ["", " \n", "a" * 2001, "a\0b"], ids=["empty", "blank", "long", "null"]
)
def test_invalid_body_is_refused(reader_client, invite, body):
    assert get_error(post_note(reader_client, invite, body=body)) == (400, "invalid_request")


def test_note_over_the_count_limit_is_refused(reader_client, invite, monkeypatch):
    monkeypatch.setattr("fanoos.services.notes.MAX_NOTE_COUNT", 1)
    post_note(reader_client, invite)

    assert get_error(post_note(reader_client, invite)) == (409, "too_many_notes")

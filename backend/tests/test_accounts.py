import pytest

from fanoos.models import Draft, Invite, Note, Writer, WriterSession
from tests.support.api import count_rows, get_error, list_invites, post_note, sign_in_writer
from tests.support.builders import WRITER_EMAIL


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_token_returns_401(client, header):
    response = client.get("/reviews", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_second_device_opens_the_same_account(app, mailbox, invite):
    second_client = sign_in_writer(app, mailbox, WRITER_EMAIL)

    assert list_invites(second_client) == [invite]


def test_sign_out_revokes_the_token(writer_client):
    writer_client.post("/auth/sign-out")

    assert writer_client.get("/reviews").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(app, mailbox, writer_client):
    sign_in_writer(app, mailbox, WRITER_EMAIL).post("/auth/sign-out")

    assert writer_client.get("/reviews").status_code == 200


def test_session_expires_after_90_days(writer_client, clock):
    clock.advance_time(days=90)

    assert writer_client.get("/reviews").status_code == 401


def test_account_deletion_removes_all_of_its_data(app, writer_client, reader_client, invite):
    post_note(reader_client, invite)

    writer_client.delete("/auth/account")

    row_counts = [count_rows(app, model) for model in (Writer, WriterSession, Invite, Draft, Note)]
    assert row_counts == [0, 0, 0, 0, 0]


def test_account_deletion_ends_its_reviews(writer_client, reader_client, invite):
    writer_client.delete("/auth/account")

    assert reader_client.get(f"/r/{invite['id']}/script").status_code == 410

import pytest

from tests.support.api import get_token, post_note, sign_in_reader, sign_in_writer


def connect_socket(app, auth):
    return app.extensions["socketio"].test_client(app, auth=auth)


def list_events(socket):
    return [(event["name"], event["args"][0]) for event in socket.get_received()]


def test_writer_receives_a_new_note(app, writer_client, reader_client, invite):
    socket = connect_socket(app, {"token": get_token(writer_client)})

    note = post_note(reader_client, invite).json

    assert list_events(socket) == [("note", note)]


def test_writer_learns_that_the_reader_verified(app, mailbox, writer_client, invite):
    socket = connect_socket(app, {"token": get_token(writer_client)})

    sign_in_reader(app, mailbox, invite)

    assert list_events(socket) == [("invite", invite | {"status": "verified"})]


def test_another_writer_receives_nothing(app, mailbox, reader_client, invite):
    other_client = sign_in_writer(app, mailbox, "other@example.com")
    socket = connect_socket(app, {"token": get_token(other_client)})

    post_note(reader_client, invite)

    assert list_events(socket) == []


def test_open_socket_receives_nothing_after_sign_out(app, writer_client, reader_client, invite):
    socket = connect_socket(app, {"token": get_token(writer_client)})
    writer_client.post("/auth/sign-out")

    post_note(reader_client, invite)

    assert list_events(socket) == []


def test_reader_token_is_refused(app, reader_client):
    assert not connect_socket(app, {"token": get_token(reader_client)}).is_connected()


@pytest.mark.parametrize("auth", [None, "token", {"token": 1}, {"token": "a.b.c"}])
def test_malformed_handshake_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()

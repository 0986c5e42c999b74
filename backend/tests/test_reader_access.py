import pytest

from tests.support.api import get_error, get_latest_code, send_review
from tests.support.builders import READER_EMAIL

PROTECTED_ROUTES = [
    ("GET", "/r/{id}/script"),
    ("GET", "/r/{id}/notes"),
    ("POST", "/r/{id}/notes"),
    ("GET", "/r/{id}/photos/{id}"),
]
WRITER_ROUTES = [
    ("GET", "/reviews"),
    ("POST", "/reviews"),
    ("GET", "/reviews/{id}/notes"),
    ("POST", "/reviews/{id}/close"),
    ("PUT", "/reviews/{id}/photos/{id}"),
    ("POST", "/auth/sign-out"),
    ("DELETE", "/auth/account"),
]


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES + WRITER_ROUTES)
def test_invite_id_alone_grants_nothing(client, invite, method, path):
    assert client.open(path.format(**invite), method=method).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_reader_token_opens_no_other_invite(writer_client, reader_client, method, path):
    other_invite = send_review(writer_client, script_id="script-2")

    assert reader_client.open(path.format(**other_invite), method=method).status_code == 401


@pytest.mark.parametrize(("method", "path"), WRITER_ROUTES)
def test_reader_token_opens_no_writer_route(reader_client, invite, method, path):
    assert reader_client.open(path.format(**invite), method=method).status_code == 401


def test_writer_token_opens_no_reader_route(writer_client, invite):
    assert writer_client.get(f"/r/{invite['id']}/script").status_code == 401


def test_uninvited_address_gets_no_message(client, mailbox, invite):
    mailbox.messages.clear()

    client.post(f"/r/{invite['id']}/code", json={"email": "stranger@example.com"})

    assert mailbox.messages == []


@pytest.mark.parametrize("email", [READER_EMAIL, "stranger@example.com"])
def test_every_address_gets_the_same_answers(client, invite, email):
    responses = [client.post(f"/r/{invite['id']}/code", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_uninvited_address_cannot_use_the_readers_code(client, mailbox, invite):
    client.post(f"/r/{invite['id']}/code", json={"email": READER_EMAIL})
    body = {"email": "stranger@example.com", "code": get_latest_code(mailbox)}

    assert get_error(client.post(f"/r/{invite['id']}/verify", json=body)) == (401, "invalid_code")


@pytest.mark.parametrize(
    ("issuer", "verifier"), [("/auth", "/r/{0}"), ("/r/{0}", "/auth"), ("/r/{0}", "/r/{1}")]
)
def test_code_is_bound_to_purpose_and_invite(client, writer_client, mailbox, issuer, verifier):
    invite_ids = [send_review(writer_client, script_id=script_id)["id"] for script_id in "ab"]
    client.post(issuer.format(*invite_ids) + "/code", json={"email": READER_EMAIL})
    body = {"email": READER_EMAIL, "code": get_latest_code(mailbox)}

    assert client.post(verifier.format(*invite_ids) + "/verify", json=body).status_code == 401


def test_page_has_a_strict_content_security_policy(client, invite):
    policy = client.get(f"/r/{invite['id']}").content_security_policy

    assert (policy.default_src, policy.script_src) == ("'none'", "'self'")


def test_page_is_not_indexed(client, invite):
    assert client.get(f"/r/{invite['id']}").headers["X-Robots-Tag"] == "noindex, nofollow"


def test_truncated_link_gets_the_page_with_404(client):
    response = client.get("/r/0b1c")

    assert (response.status_code, response.text) == (404, "<title>Reader</title>")

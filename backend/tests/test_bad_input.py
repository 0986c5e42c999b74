"""Malformed and oversized input, sent to every route that the OpenAPI file lists."""

import copy
from io import BytesIO

import pytest

from fanoos.app import create_api
from tests.support.api import get_error
from tests.support.builders import READER_EMAIL, build_note_request, build_review_request

OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in create_api().spec["paths"].items()
    for method, operation in operations.items()
}
BODY_ROUTES = [route for route, operation in OPERATIONS.items() if "requestBody" in operation]
BODILESS_ROUTES = [route for route in OPERATIONS if route not in BODY_ROUTES]

OVERSIZED_BODY = b" " * (10 * 1024 * 1024 + 1)
MALFORMED_BODIES = [
    b"",
    b"{",
    b"{}",
    b"null",
    b"[]",
    b'"text"',
    b"\xff\xfe\x00",
    b"[" * 20_000,
    b"9" * 20_000,
    b'{"email": NaN}',
    b'{"email": "\\ud800@example.com", "text": "\\ud800", "mode": "tighter"}',
]
VALID_BODY_BY_PATH = {
    "/auth/code": {"email": READER_EMAIL, "language": "en"},
    "/auth/verify": {"email": READER_EMAIL, "code": "123456"},
    "/r/{invite_id}/code": {"email": READER_EMAIL},
    "/r/{invite_id}/verify": {"email": READER_EMAIL, "code": "123456"},
    "/r/{invite_id}/notes": build_note_request(),
    "/reviews": build_review_request(),
    "/polish": {"text": "Rain falls.", "mode": "tighter", "language": "en"},
}
UNEXPECTED_VALUES = [None, True, -1, 10**400, "", " ", "\0", "a\r\nb", "{0}", "a" * 3000, [[]], {}]


@pytest.fixture
def app(build_app):
    limit_names = ["draft_limit_per_writer", "polish_limit_per_client"]
    return build_app(settings=dict.fromkeys(limit_names, "1000/minute"))


@pytest.fixture
def send_request(writer_client, reader_client, invite):
    def send(method, path, **options):
        client = reader_client if path.startswith("/r/") else writer_client
        url = path.format(invite_id=invite["id"], photo_id=invite["id"])
        return client.open(url, method=method, **options)

    return send


def generate_mutations(value):
    """Yield copies of a JSON value in which one field or item holds an unexpected value."""
    if not isinstance(value, dict | list):
        return
    for key in value if isinstance(value, dict) else range(len(value)):
        for replacement in [*UNEXPECTED_VALUES, *generate_mutations(value[key])]:
            mutation = copy.copy(value)
            mutation[key] = replacement
            yield mutation


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_malformed_body_returns_400_in_the_error_shape(send_request, method, path):
    for body in MALFORMED_BODIES:
        response = send_request(method, path, data=body, content_type="application/json")

        assert (response.status_code, set(response.json)) == (400, {"code", "message"}), body[:40]


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_oversized_body_returns_413(send_request, method, path):
    response = send_request(method, path, data=OVERSIZED_BODY, content_type="application/json")

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
def test_oversized_chunked_body_is_refused(send_request, method, path):
    response = send_request(
        method,
        path,
        input_stream=BytesIO(OVERSIZED_BODY),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code in (400, 413)


@pytest.mark.parametrize(("method", "path"), BODILESS_ROUTES)
def test_route_without_a_body_ignores_one(send_request, method, path):
    response = send_request(method, path, data=OVERSIZED_BODY, content_type="application/json")

    assert response.status_code in (200, 204, 404)


@pytest.mark.parametrize("path", [path for method, path in BODY_ROUTES if method == "POST"])
def test_unexpected_field_value_never_causes_a_server_error(send_request, path):
    for body in generate_mutations(VALID_BODY_BY_PATH[path]):
        assert send_request("POST", path, json=body).status_code < 500, body


@pytest.mark.parametrize(
    "email",
    [
        "reader",
        "a@b",
        "a@example.com\nBcc: b@example.com",
        "A <a@example.com>",
        "=?a?=@example.com",
    ],
)
def test_invalid_email_has_its_own_error_code(client, email):
    assert get_error(client.post("/auth/code", json={"email": email})) == (400, "invalid_email")


@pytest.mark.parametrize("since", ["yesterday", "-1", "9" * 30, "%00"])
def test_invalid_since_returns_400(send_request, since):
    response = send_request("GET", "/reviews/{invite_id}/notes?since=" + since)

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("path", ["/unknown", "/r/1/script", "/reader/%00", "/reader/a.js"])
def test_unknown_path_returns_404_in_the_error_shape(client, path):
    assert get_error(client.get(path)) == (404, "not_found")


def test_unknown_method_returns_405_in_the_error_shape(client):
    assert get_error(client.delete("/polish")) == (405, "method_not_allowed")

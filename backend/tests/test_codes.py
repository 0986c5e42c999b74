import pytest
from sqlalchemy import select

from fanoos.models import VerificationCode, db
from tests.support.api import get_error, get_latest_code, get_wrong_code, run_concurrently
from tests.support.builders import WRITER_EMAIL


def request_code(client, email=WRITER_EMAIL, **options):
    return client.post("/auth/code", json={"email": email}, **options)


def verify_code(client, code, email=WRITER_EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return get_latest_code(mailbox)


def test_correct_code_opens_a_session(client, code):
    response = verify_code(client, code)

    assert response.status_code == 200
    assert set(response.json) == {"userId", "email", "token"}


def test_email_is_matched_without_case_or_surrounding_spaces(client, code):
    assert verify_code(client, code, " Writer@Example.COM ").json["email"] == WRITER_EMAIL


def test_wrong_code_returns_401(client, code):
    assert get_error(verify_code(client, get_wrong_code(code))) == (401, "invalid_code")


def test_code_is_single_use(client, code):
    verify_code(client, code)

    assert verify_code(client, code).status_code == 401


def test_code_is_bound_to_its_email(client, code):
    assert verify_code(client, code, "other@example.com").status_code == 401


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_ten_minutes(client, clock, code, seconds, expected_status):
    clock.advance_time(seconds=seconds)

    assert verify_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_only_five_concurrent_attempts_are_compared(app, code):
    run_concurrently(lambda: verify_code(app.test_client(), get_wrong_code(code)), 20)

    with app.app_context():
        assert db.session.scalar(select(VerificationCode.failed_attempt_count)) == 5


def test_only_one_concurrent_use_of_a_code_succeeds(app, code):
    statuses = run_concurrently(lambda: verify_code(app.test_client(), code).status_code, 8)

    assert sorted(statuses) == [200] + [401] * 7


def test_resend_replaces_the_earlier_code(client, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _limit: next(numbers))
    request_code(client)
    request_code(client)

    assert verify_code(client, "111111").status_code == 401
    assert verify_code(client, "222222").status_code == 200


def test_code_is_stored_as_a_hash(app, code):
    with app.app_context():
        code_hash = db.session.scalar(select(VerificationCode.code_hash))

    assert len(code_hash) == 32
    assert code.encode() not in code_hash


def test_known_and_unknown_addresses_get_the_same_answer(client, writer_client):
    responses = [request_code(client, email) for email in (WRITER_EMAIL, "new@example.com")]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_sixth_code_for_an_address_is_refused_from_any_client(client):
    for index in range(5):
        request_code(client, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"})

    response = request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_codes_are_limited_per_client(build_app, first_address, second_address, expected_status):
    client = build_app(settings={"code_limit_per_client": "1/hour"}).test_client()
    request_code(client, "a@example.com", environ_base={"REMOTE_ADDR": first_address})

    response = request_code(client, "b@example.com", environ_base={"REMOTE_ADDR": second_address})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_proxy(build_app, proxy_count, expected_status):
    settings = {"code_limit_per_client": "1/hour", "trusted_proxy_count": proxy_count}
    client = build_app(settings=settings).test_client()
    request_code(client, headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(client, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


def test_attempts_are_limited_per_client(build_app):
    client = build_app(settings={"verify_limit_per_client": "1/hour"}).test_client()
    verify_code(client, "000000", "a@example.com")

    assert verify_code(client, "000000", "b@example.com").status_code == 429

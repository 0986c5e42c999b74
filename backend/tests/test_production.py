"""Two gunicorn workers, a Celery worker, Redis and an SMTP sink, used over real sockets."""

import re
import signal
import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace
from uuid import uuid4

import pytest
from redis import Redis

from tests.support.api import extract_code
from tests.support.builders import build_note_request, build_review_request
from tests.support.deployment import build_headers, run_deployment, stop_process
from tests.support.network import HOST, wait_until
from tests.support.smtp_sink import DISCONNECT

pytestmark = pytest.mark.production


def create_email():
    return f"{uuid4()}@example.com"


@pytest.fixture(scope="module")
def deployment():
    with run_deployment() as deployment:
        yield deployment


@pytest.fixture
def review(deployment):
    writer_token = deployment.verify_email("/auth", create_email())
    request = build_review_request(email=create_email())
    invite_id, reader_token = deployment.invite_reader(writer_token, request)
    return SimpleNamespace(id=invite_id, writer_token=writer_token, reader_token=reader_token)


def post_note(deployment, review, body):
    headers = build_headers(review.reader_token)
    note = build_note_request(body=body)
    return deployment.client.post(f"/r/{review.id}/notes", json=note, headers=headers)


def request_code(deployment, email):
    return deployment.client.post("/auth/code", json={"email": email})


def test_notes_reach_the_writer_from_every_worker(deployment, review):
    bodies = {f"Note {index}" for index in range(30)}

    with deployment.receive_events(review.writer_token, "note") as events:
        with ThreadPoolExecutor(10) as executor:
            executor.map(lambda body: post_note(deployment, review, body), bodies)

        assert {events.get(timeout=10)["body"] for _ in bodies} == bodies


def test_code_is_sent_again_after_smtp_drops_the_connection(deployment):
    deployment.smtp.failures = [DISCONNECT]

    token = deployment.verify_email("/auth", create_email())

    assert deployment.client.get("/reviews", headers=build_headers(token)).status_code == 200


def test_worker_tells_the_writer_of_a_refused_invitation(deployment, review):
    deployment.smtp.failures = ["550 No such user"]

    with deployment.receive_events(review.writer_token, "invite") as events:
        deployment.send_review(review.writer_token, build_review_request(email=create_email()))

        assert {events.get(timeout=10)["mailStatus"] for _ in range(2)} == {"queued", "failed"}


def test_malformed_chunk_returns_400(deployment):
    with socket.create_connection((HOST, deployment.port), timeout=10) as connection:
        connection.sendall(
            b"POST /auth/code HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
            b"Transfer-Encoding: chunked\r\n\r\nnot a size\r\n"
        )

        assert connection.recv(1024).startswith(b"HTTP/1.1 400")


def test_logs_hold_no_code_token_or_text(deployment, review):
    email = create_email()
    deployment.smtp.failures = ["451 Try later"]
    request_code(deployment, email)
    code = extract_code(deployment.smtp.pop_text(email))
    post_note(deployment, review, "The butler did it.")

    log = deployment.log_path.read_text()

    assert "send_mail" in log
    secrets = [review.writer_token, review.reader_token, email, "Last Ferry", "Rain", "butler"]
    assert [secret for secret in secrets if secret in log] == []
    assert code not in re.findall(r"\d+", log)


def test_unresponsive_redis_returns_503_before_the_client_times_out(deployment):
    deployment.redis_process.send_signal(signal.SIGSTOP)
    try:
        response = request_code(deployment, create_email())
    finally:
        deployment.redis_process.send_signal(signal.SIGCONT)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_note_is_acknowledged_while_redis_is_unresponsive(deployment, review):
    deployment.redis_process.send_signal(signal.SIGSTOP)
    try:
        response = post_note(deployment, review, "Still here.")
    finally:
        deployment.redis_process.send_signal(signal.SIGCONT)

    assert response.status_code == 201


def test_invite_is_kept_when_redis_fails_while_queueing_its_mail(deployment, review):
    # The rate limiter's keys stay usable, so the request fails only at its last step.
    redis = Redis.from_url(deployment.environment["REDIS_URL"])
    redis.execute_command("ACL SETUSER default -lpush", "(+lpush ~LIMITS*)")
    try:
        request = build_review_request(email=create_email())
        invite = deployment.send_review(review.writer_token, request)
    finally:
        redis.execute_command("ACL SETUSER default +lpush")

    assert (invite["status"], invite["mailStatus"]) == ("pending", "failed")


def test_note_written_while_redis_is_stopped_reaches_the_writer(deployment, review):
    stop_process(deployment.redis_process)
    try:
        post_note(deployment, review, "Still here.")
    finally:
        deployment.start_redis()

    headers = build_headers(review.writer_token)
    notes = deployment.client.get(f"/reviews/{review.id}/notes", headers=headers).json()["notes"]
    assert [note["body"] for note in notes] == ["Still here."]


def test_sign_in_works_after_redis_restarts(deployment):
    stop_process(deployment.redis_process)
    deployment.start_redis()
    wait_until(lambda: deployment.client.get("/health").is_success)

    token = deployment.verify_email("/auth", create_email())

    assert deployment.client.get("/reviews", headers=build_headers(token)).status_code == 200


@pytest.mark.parametrize("variable", ["SECRET_KEY", "PUBLIC_BASE_URL"])
def test_server_refuses_to_start_without_a_required_variable(deployment, variable):
    environment = deployment.environment | {variable: ""}

    result = subprocess.run(
        [sys.executable, "-m", "fanoos.main"], env=environment, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert variable.lower() in result.stderr

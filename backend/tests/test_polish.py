import logging

import pytest

from fanoos.services.model_rewriter import ModelRewriter
from fanoos.settings import PolishSettings
from tests.support.api import get_error
from tests.support.model_server import FakeModelServer, Reply, build_completion

REQUEST = {"text": "Well, it is only one way.", "mode": "tighter"}
COMPLETION = build_completion("One way.")


@pytest.fixture
def model_server():
    with FakeModelServer() as server:
        yield server
        server.shutdown()


@pytest.fixture
def request_polish(build_app, model_server):
    def request(*replies, body=REQUEST, **options):
        model_server.replies = list(replies)
        rewriter = ModelRewriter(PolishSettings(base_url=model_server.base_url, **options))
        return build_app(rewriter=rewriter).test_client().post("/polish", json=body)

    return request


def test_proposal_needs_no_account(request_polish):
    assert request_polish(Reply(COMPLETION)).json == {"text": "One way."}


def test_passage_is_sent_apart_from_the_instructions(request_polish, model_server):
    request_polish(Reply(COMPLETION))

    ((path, body),) = model_server.requests
    assert path == "/v1/chat/completions"
    assert "language, dialect, meaning and voice" in body["messages"][0]["content"]
    assert body["messages"][1] == {"role": "user", "content": REQUEST["text"]}


@pytest.mark.parametrize("options", [{}, {"model": "small", "reasoning_effort": "none"}])
def test_optional_fields_are_sent_only_when_set(request_polish, model_server, options):
    request_polish(Reply(COMPLETION), **options)

    assert set(model_server.requests[0][1]) == {"messages", "max_tokens", *options}


def test_leading_think_block_is_removed(request_polish):
    reply = Reply(build_completion("<think>\nShorter.\n</think>\nOne way."))

    assert request_polish(reply).json == {"text": "One way."}


def test_control_characters_are_removed(request_polish):
    assert request_polish(Reply(build_completion("One\a way.\0"))).json == {"text": "One way."}


@pytest.mark.parametrize(
    ("passage", "expected_text"), [("Well, one way.", "One way."), ("Well,\none way.", "One\nway.")]
)
def test_line_breaks_stay_only_if_the_passage_has_one(request_polish, passage, expected_text):
    reply = Reply(build_completion("One\r\nway."))

    assert request_polish(reply, body=REQUEST | {"text": passage}).json == {"text": expected_text}


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Reply(build_completion("One", "length")), id="cut short"),
        pytest.param(Reply(build_completion("One way.", None)), id="no finish reason"),
        pytest.param(Reply(build_completion(None)), id="no content"),
        pytest.param(Reply(build_completion("<think>Hmm")), id="reasoning only"),
        pytest.param(Reply({"choices": []}), id="no choices"),
        pytest.param(Reply({"error": "no model"}), id="error string"),
        pytest.param(Reply({"error": {"message": "bad key"}}, 401), id="upstream 401"),
        pytest.param(Reply(COMPLETION, is_truncated=True), id="stopped mid-response"),
    ],
)
def test_unusable_reply_returns_503(request_polish, reply):
    assert get_error(request_polish(reply)) == (503, "polish_unavailable")


@pytest.mark.parametrize(("busy_count", "expected_status"), [(1, 200), (2, 503)])
def test_busy_server_is_retried_once(request_polish, busy_count, expected_status):
    busy_replies = [Reply({}, 503, {"Retry-After": "0"})] * busy_count

    assert request_polish(*busy_replies, Reply(COMPLETION)).status_code == expected_status


def test_retry_after_beyond_the_deadline_is_not_awaited(request_polish):
    response = request_polish(Reply({}, 429, {"Retry-After": "60"}), Reply(COMPLETION))

    assert response.status_code == 503


def test_deadline_covers_a_reply_that_keeps_arriving(request_polish):
    response = request_polish(Reply(COMPLETION, seconds_per_byte=0.05), deadline_seconds=0.3)

    assert response.status_code == 503


def test_failure_logs_no_passage(request_polish, caplog):
    caplog.set_level(logging.INFO)

    request_polish(Reply({"error": REQUEST["text"]}, 400))

    assert "status 400" in caplog.text
    assert REQUEST["text"] not in caplog.text


def test_missing_model_server_returns_503(build_app):
    response = build_app(rewriter=None).test_client().post("/polish", json=REQUEST)

    assert get_error(response) == (503, "polish_unavailable")


def test_polish_is_limited_per_client(build_app):
    client = build_app(settings={"polish_limit_per_client": "1/minute"}).test_client()

    statuses = [client.post("/polish", json=REQUEST).status_code for _ in range(2)]

    assert statuses == [200, 429]

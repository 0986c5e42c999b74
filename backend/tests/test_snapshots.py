import gzip
import json
from uuid import uuid4

import pytest

from tests.support.api import get_error, send_review
from tests.support.builders import build_review_request, build_snapshot


def test_reader_gets_the_snapshot_and_its_details(reader_client, invite):
    assert reader_client.get(f"/r/{invite['id']}/script").json == {
        "writerEmail": "writer@example.com",
        "sentAt": "2027-01-05T12:00:00Z",
        "expiresAt": "2027-02-04T12:00:00Z",
        "snapshot": build_snapshot(),
    }


def test_script_is_gzipped_when_the_client_accepts_it(writer_client, reader_client, invite):
    send_review(writer_client, language="ar", action="لا تفتح الباب.")

    response = reader_client.get(f"/r/{invite['id']}/script", headers={"Accept-Encoding": "gzip"})

    script = json.loads(gzip.decompress(response.data))
    assert script["snapshot"]["elements"][1]["text"] == "لا تفتح الباب."


def test_script_is_not_cached(reader_client, invite):
    assert reader_client.get(f"/r/{invite['id']}/script").headers["Cache-Control"] == "no-store"


def test_fields_outside_the_allowlist_are_dropped(writer_client, reader_client, invite):
    request = build_review_request()
    request["snapshot"]["script"]["titlePage"] = {"contact": "555 0100"}
    request["snapshot"]["scenes"][0]["notes"] = "She is lying."
    writer_client.post("/reviews", json=request)

    assert reader_client.get(f"/r/{invite['id']}/script").json["snapshot"] == build_snapshot()


def test_formatting_fields_reach_the_reader(writer_client, reader_client, invite):
    request = build_review_request()
    request["snapshot"]["elements"][1] |= {
        "emphasisRanges": [{"style": "bold", "start": 0, "end": 4}],
        "styleOverrides": {"startIndent": 90},
        "alignment": "center",
        "revisionMark": "revision-1",
    }
    writer_client.post("/reviews", json=request)

    assert reader_client.get(f"/r/{invite['id']}/script").json["snapshot"] == request["snapshot"]


@pytest.mark.parametrize(
    ("options", "expected_limit"),
    [
        ({"title": "a" * 121}, "120"),
        ({"action": "a" * 20_001}, "20000"),
        ({"photo_ids": [str(uuid4()) for _ in range(201)]}, "200"),
    ],
)
def test_snapshot_over_a_limit_is_refused_with_that_limit(writer_client, options, expected_limit):
    response = writer_client.post("/reviews", json=build_review_request(**options))

    assert get_error(response) == (400, "invalid_request")
    assert expected_limit in response.json["message"]

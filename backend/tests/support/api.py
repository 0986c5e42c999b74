"""The steps that users take, written against Flask's test client."""

import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import func, select

from fanoos.models import db
from tests.support.builders import build_note_request, build_review_request


def extract_code(text):
    return re.search(r"^(\d{6})\s*$", text, re.MULTILINE).group(1)


def get_latest_code(mailbox):
    return extract_code(mailbox.messages[-1].text)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def get_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


def verify_email(app, mailbox, path_prefix, email):
    client = app.test_client()
    client.post(f"{path_prefix}/code", json={"email": email})
    body = {"email": email, "code": get_latest_code(mailbox)}
    return create_client(app, client.post(f"{path_prefix}/verify", json=body).json["token"])


def sign_in_writer(app, mailbox, email):
    return verify_email(app, mailbox, "/auth", email)


def sign_in_reader(app, mailbox, invite):
    return verify_email(app, mailbox, f"/r/{invite['id']}", invite["email"])


def send_review(writer_client, **options):
    return writer_client.post("/reviews", json=build_review_request(**options)).json["invite"]


def list_invites(writer_client):
    return writer_client.get("/reviews").json["invites"]


def post_note(reader_client, invite, **overrides):
    return reader_client.post(f"/r/{invite['id']}/notes", json=build_note_request(**overrides))


def list_note_bodies(writer_client, invite, since=0):
    response = writer_client.get(f"/reviews/{invite['id']}/notes?since={since}")
    return [note["body"] for note in response.json["notes"]]


def get_error(response):
    return response.status_code, response.json["code"]


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def run_concurrently(action, call_count):
    barrier = Barrier(call_count)

    def run_action(_index):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(run_action, range(call_count)))

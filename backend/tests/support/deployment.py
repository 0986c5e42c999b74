"""The production arrangement on loopback, with a database, Redis and SMTP sink of its own."""

import os
import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from queue import Queue
from tempfile import TemporaryDirectory

import httpx
import socketio

from dev.databases import create_database, drop_database
from tests.support.api import extract_code
from tests.support.network import HOST, find_free_port, is_listening, wait_until
from tests.support.smtp_sink import SmtpSink

BACKEND_DIRECTORY = Path(__file__).parents[2]
# httpx would otherwise load the certificate store again for each client.
SSL_CONTEXT = httpx.create_ssl_context()


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def stop_process(process):
    process.terminate()
    try:
        process.wait(15)
    except subprocess.TimeoutExpired:
        process.kill()


class Deployment:
    def __init__(self, exit_stack):
        self.exit_stack = exit_stack
        self.directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        self.log_path = self.directory / "processes.log"
        self.smtp = exit_stack.enter_context(SmtpSink())
        self.port = find_free_port()
        self.redis_port = find_free_port()
        self.base_url = f"http://{HOST}:{self.port}"
        self.client = self.create_client({})
        database_name = f"fanoos_deployment_{os.getpid()}"
        exit_stack.callback(drop_database, database_name)
        self.environment = os.environ | {
            "DATABASE_URL": create_database(database_name),
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}",
            "SECRET_KEY": secrets.token_urlsafe(32),
            "PUBLIC_BASE_URL": self.base_url,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Fanoos <mail@example.com>",
            "POLISH_BASE_URL": "",
        }

    def create_client(self, headers):
        # Without keep-alive, successive requests reach different workers.
        headers = headers | {"Connection": "close"}
        return httpx.Client(
            base_url=self.base_url, timeout=10, headers=headers, verify=SSL_CONTEXT, trust_env=False
        )

    def start_process(self, *command):
        with self.log_path.open("ab") as log:
            process = subprocess.Popen(
                command, cwd=BACKEND_DIRECTORY, env=self.environment, stdout=log, stderr=log
            )
        self.exit_stack.callback(stop_process, process)
        return process

    def start_module(self, command_line):
        return self.start_process(sys.executable, "-m", *command_line.split())

    def start_redis(self):
        options = ["--bind", HOST, "--port", str(self.redis_port), "--dir", self.directory]
        self.redis_process = self.start_process("redis-server", *options, "--save", "")
        wait_until(lambda: is_listening(self.redis_port))

    def verify_email(self, path_prefix, email):
        self.client.post(f"{path_prefix}/code", json={"email": email}).raise_for_status()
        body = {"email": email, "code": extract_code(self.smtp.pop_text(email))}
        return self.client.post(f"{path_prefix}/verify", json=body).json()["token"]

    def send_review(self, writer_token, request):
        response = self.client.post("/reviews", json=request, headers=build_headers(writer_token))
        return response.raise_for_status().json()["invite"]

    def invite_reader(self, writer_token, request):
        """Return the invite id and the token of a reader who has followed the invitation."""
        invite_id = self.send_review(writer_token, request)["id"]
        self.smtp.pop_text(request["email"])
        return invite_id, self.verify_email(f"/r/{invite_id}", request["email"])

    @contextmanager
    def receive_events(self, writer_token, event_name):
        events = Queue()
        client = socketio.Client(handle_sigint=False)
        client.on(event_name, events.put)
        client.connect(
            self.base_url, auth={"token": writer_token}, transports=["websocket"], wait_timeout=10
        )
        try:
            yield events
        finally:
            client.disconnect()


@contextmanager
def run_deployment(wsgi_app="fanoos.main:app", **environment):
    with ExitStack() as exit_stack:
        deployment = Deployment(exit_stack)
        deployment.environment |= environment
        deployment.start_redis()
        if deployment.start_module("flask --app fanoos.main db upgrade").wait() != 0:
            raise RuntimeError(deployment.log_path.read_text())
        deployment.start_module(f"gunicorn -w 2 -b {HOST}:{deployment.port} {wsgi_app}")
        deployment.start_module("celery -A fanoos.main:celery_app worker -c 1 -l info")
        wait_until(lambda: is_listening(deployment.port))
        deployment.client.get("/health", timeout=60).raise_for_status()
        yield deployment

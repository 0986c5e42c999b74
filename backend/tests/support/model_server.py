import json
import time
from contextlib import suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from tests.support.network import HOST


@dataclass
class Reply:
    body: object
    status: int = 200
    headers: dict = field(default_factory=dict)
    seconds_per_byte: float = 0
    is_truncated: bool = False


def build_completion(content, finish_reason="stop"):
    return {"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]}


class ReplyHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((self.path, json.loads(request_body)))
        reply = self.server.replies.pop(0)
        body = json.dumps(reply.body).encode()
        self.send_response_only(reply.status)
        for name, value in {"Content-Length": len(body), **reply.headers}.items():
            self.send_header(name, value)
        self.end_headers()
        with suppress(ConnectionError):
            for byte in body[:5] if reply.is_truncated else body:
                self.wfile.write(bytes([byte]))
                time.sleep(reply.seconds_per_byte)


class FakeModelServer(ThreadingHTTPServer):
    """A loopback chat completions server that answers with `replies` in order."""

    def __init__(self):
        super().__init__((HOST, 0), ReplyHandler)
        self.base_url = f"http://{HOST}:{self.server_port}/v1"
        self.replies = []
        self.requests = []
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

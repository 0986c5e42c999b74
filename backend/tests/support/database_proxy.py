import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

import psycopg
from sqlalchemy import make_url

from tests.support.network import HOST


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        proxy = self.server
        with proxy.connect_upstream() as upstream, suppress(ConnectionError):
            while not proxy.is_down:
                source = select.select([self.request, upstream], [], [])[0][0]
                data = source.recv(65536)
                if proxy.triggers and proxy.triggers[0] in data:
                    proxy.triggers.pop(0)
                    proxy.is_down = not proxy.triggers
                if not data or proxy.is_down:
                    return
                (upstream if source is self.request else self.request).sendall(data)


class DatabaseProxy(ThreadingTCPServer):
    """Forwards to PostgreSQL, and goes down once the traffic has held each of `triggers`."""

    daemon_threads = True

    def __init__(self, database_url):
        super().__init__((HOST, 0), ForwardingHandler)
        with psycopg.connect(database_url) as connection:
            self.upstream_host, self.upstream_port = connection.info.host, connection.info.port
        query = {"sslmode": "disable", "gssencmode": "disable"}
        url = make_url(database_url).set(host=HOST, port=self.server_address[1], query=query)
        self.url = url.render_as_string(hide_password=False)
        self.restore_service()
        Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def restore_service(self):
        self.triggers = []
        self.is_down = False

    def connect_upstream(self):
        if not self.upstream_host.startswith("/"):
            return socket.create_connection((self.upstream_host, self.upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return upstream

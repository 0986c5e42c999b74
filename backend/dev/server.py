"""A single-process server that needs only PostgreSQL."""

import io
import os
import secrets
import socket
import sys
from contextlib import suppress
from pathlib import Path

import psutil
import psycopg
from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from limits.storage import MemoryStorage

from dev.databases import create_database
from dev.mail import InlineMailQueue, InMemoryMailbox, create_mailbox_blueprint
from dev.rewriter import FakeRewriter
from fanoos.app import create_app
from fanoos.context import Services
from fanoos.services.cleanup import delete_expired_data
from fanoos.services.model_rewriter import create_model_rewriter
from fanoos.settings import PolishSettings, Settings

DEFAULT_PORT = 8000
DEFAULT_DATABASE_NAME = "fanoos_dev"
SECRET_KEY_PATH = Path(__file__).with_name(".secret-key")
# One machine plays every writer and reader.
CLIENT_RATE_LIMIT = "1000/minute"
VIRTUAL_INTERFACE_PREFIXES = ("lo", "docker", "br-", "bridge", "veth", "virbr", "tun", "utun")


def find_network_address() -> str:
    """Return the IPv4 address at which a phone on the same network reaches this machine."""
    for interface_name, addresses in psutil.net_if_addrs().items():
        if interface_name.lower().startswith(VIRTUAL_INTERFACE_PREFIXES):
            continue
        for address in addresses:
            if address.family == socket.AF_INET and not address.address.startswith("169.254."):
                return address.address
    return "localhost"


def load_secret_key() -> str:
    """The key is random because the network reaches this server, and kept so sessions last."""
    if not SECRET_KEY_PATH.exists():
        SECRET_KEY_PATH.write_text(secrets.token_urlsafe(32))
    return SECRET_KEY_PATH.read_text()


def get_port() -> int:
    return int(os.environ.get("FANOOS_API_PORT", DEFAULT_PORT))


def get_public_base_url() -> str:
    return os.environ.get("PUBLIC_BASE_URL") or f"http://{find_network_address()}:{get_port()}"


def create_dev_app() -> Flask:
    settings = Settings(
        database_url=create_database(os.environ.get("FANOOS_DATABASE", DEFAULT_DATABASE_NAME)),
        secret_key=load_secret_key(),
        public_base_url=get_public_base_url(),
        trusted_proxy_count=0,
        code_limit_per_client=CLIENT_RATE_LIMIT,
        verify_limit_per_client=CLIENT_RATE_LIMIT,
        invite_limit_per_client=CLIENT_RATE_LIMIT,
        polish_limit_per_client=CLIENT_RATE_LIMIT,
    )
    mailbox = InMemoryMailbox()
    services = Services(
        mailer=mailbox,
        mail_queue=InlineMailQueue(),
        rewriter=create_model_rewriter(PolishSettings()) or FakeRewriter(),
        rate_limit_storage=MemoryStorage(),
    )
    app = create_app(settings, services)
    app.register_blueprint(create_mailbox_blueprint(mailbox))
    # The app's browser preview is served from another port.
    CORS(app, resources=r"/(auth|reviews|polish|health).*")
    return app


def run_server() -> None:
    if isinstance(sys.stdout, io.TextIOWrapper):
        sys.stdout.reconfigure(encoding="utf-8", line_buffering=True)
    try:
        app = create_dev_app()
    except psycopg.Error as error:
        sys.exit(
            f"{error}\nStart PostgreSQL, or set DATABASE_URL to a server and a role that may "
            "create databases, such as postgresql://user:password@localhost/postgres"
        )

    with app.app_context():
        upgrade()
        delete_expired_data()
    print(f"API and reader pages: {get_public_base_url()}")
    print(f"Mailbox: http://localhost:{get_port()}/dev/mailbox")
    with suppress(KeyboardInterrupt):
        app.extensions["socketio"].run(app, host="0.0.0.0", port=get_port(), debug=False)

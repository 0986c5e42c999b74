import os
from datetime import UTC, datetime, timedelta

import psycopg
import pytest
from flask_migrate import upgrade
from limits.storage import MemoryStorage

from dev.databases import create_database, drop_database
from dev.mail import InlineMailQueue, InMemoryMailbox
from dev.rewriter import FakeRewriter
from fanoos.app import configure_database, create_api, create_app
from fanoos.context import Services
from fanoos.models import db
from fanoos.settings import Settings
from tests.support.api import send_review, sign_in_reader, sign_in_writer
from tests.support.builders import WRITER_EMAIL


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 5, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(scope="session")
def database_url():
    name = f"fanoos_test_{os.getpid()}"
    url = create_database(name)
    app = create_api()
    configure_database(app, url)
    with app.app_context():
        upgrade()
        db.engine.dispose()
    yield url
    drop_database(name)


@pytest.fixture(scope="session")
def database_connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailbox():
    return InMemoryMailbox()


@pytest.fixture
def build_app(database_url, database_connection, clock, mailbox, tmp_path):
    """Return a factory of apps that share one migrated, initially empty database."""
    (tmp_path / "index.html").write_text("<title>Reader</title>")
    apps = []

    def build(*, settings=None, **services):
        default_settings = {
            "database_url": database_url,
            "secret_key": "0123456789abcdef0123456789abcdef",
            "public_base_url": "https://fanoos.example",
            "reader_directory": tmp_path,
        }
        default_services = {
            "mailer": mailbox,
            "mail_queue": InlineMailQueue(),
            "rewriter": FakeRewriter(),
            "rate_limit_storage": MemoryStorage(),
            "clock": clock,
        }
        app = create_app(
            Settings(**default_settings | (settings or {})), Services(**default_services | services)
        )
        apps.append(app)
        return app

    yield build
    for app in apps:
        with app.app_context():
            db.engine.dispose()
    database_connection.execute("DELETE FROM writers; DELETE FROM verification_codes")


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def writer_client(app, mailbox):
    return sign_in_writer(app, mailbox, WRITER_EMAIL)


@pytest.fixture
def invite(writer_client):
    return send_review(writer_client)


@pytest.fixture
def reader_client(app, mailbox, invite):
    return sign_in_reader(app, mailbox, invite)

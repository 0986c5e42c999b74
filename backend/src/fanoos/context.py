"""What an entry point hands to `create_app`, and how code inside the app reaches it."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from flask import current_app
from limits.storage import Storage

from fanoos.schemas.mail import MailMessage
from fanoos.schemas.polish import PolishRequest
from fanoos.settings import Settings


class MailError(Exception):
    """A message could not be queued or delivered. The text never quotes the message."""

    def __init__(self, reason: str, *, is_permanent: bool = False) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class RewriteError(Exception):
    """No usable proposal was produced. The text never quotes the passage."""


class Mailer(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Deliver `message` now, or raise MailError."""


class MailQueue(Protocol):
    def enqueue_message(self, message: MailMessage) -> None:
        """Schedule the delivery of `message`, or raise MailError."""


class Rewriter(Protocol):
    def rewrite_passage(self, request: PolishRequest) -> str:
        """Return the proposed text, or raise RewriteError."""


def get_system_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True, kw_only=True)
class Services:
    mailer: Mailer
    mail_queue: MailQueue
    rewriter: Rewriter | None
    rate_limit_storage: Storage
    # The Redis URL through which several processes share Socket.IO events.
    event_queue_url: str | None = None
    clock: Callable[[], datetime] = get_system_time


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["fanoos.settings"]
    return settings


def get_services() -> Services:
    services: Services = current_app.extensions["fanoos.services"]
    return services


def get_current_time() -> datetime:
    return get_services().clock()

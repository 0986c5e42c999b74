"""Decorators that run before a route reads its body."""

from collections.abc import Callable
from functools import wraps
from ipaddress import IPv6Address, IPv6Network
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import g, request

from fanoos.context import get_settings
from fanoos.models import WriterSession
from fanoos.services.accounts import authenticate_writer
from fanoos.services.rate_limits import enforce_rate_limit
from fanoos.services.readers import authenticate_reader

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class Guard:
    """Turns a function that raises to refuse a request into a route decorator."""

    def __init__(self, check_request: Callable[[], None]) -> None:
        self.check_request = check_request

    def __call__(self, view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def run_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            self.check_request()
            return view(*args, **kwargs)

        return run_view


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return ""
    return authorization.token or ""


def get_client_key() -> str:
    """Identify the client for rate limits. An IPv6 subscriber controls a whole /64 network."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_path_invite_id() -> UUID:
    invite_id: UUID = (request.view_args or {})["invite_id"]
    return invite_id


def get_writer_session() -> WriterSession:
    """Return the session that `require_writer` authenticated."""
    session: WriterSession = g.writer_session
    return session


@Guard
def require_writer() -> None:
    g.writer_session = authenticate_writer(get_bearer_token())


@Guard
def require_reader() -> None:
    authenticate_reader(get_path_invite_id(), get_bearer_token())


@Guard
def limit_code_requests() -> None:
    enforce_rate_limit(get_settings().code_limit_per_client, f"code:{get_client_key()}")


@Guard
def limit_verify_requests() -> None:
    enforce_rate_limit(get_settings().verify_limit_per_client, f"verify:{get_client_key()}")


@Guard
def limit_polish_requests() -> None:
    enforce_rate_limit(get_settings().polish_limit_per_client, f"polish:{get_client_key()}")


def allow_body_size(max_bytes: int) -> Guard:
    def set_max_content_length() -> None:
        request.max_content_length = max_bytes

    return Guard(set_max_content_length)

"""The Socket.IO endpoint, on which a writer's app receives `invite` and `note` events."""

from flask import Flask
from flask_socketio import ConnectionRefusedError, SocketIO, join_room

from fanoos.errors import ApiError, ErrorCode
from fanoos.routes.error_handlers import OUTAGE_ERRORS
from fanoos.schemas.limits import MAX_BODY_BYTES
from fanoos.services.accounts import authenticate_writer


def register_socket(app: Flask, event_queue_url: str | None) -> None:
    socketio = SocketIO(
        app,
        message_queue=event_queue_url,
        # Long polling would need every request of a client to reach the same worker.
        transports=["websocket"],
        # The token travels in the handshake, never in a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_BODY_BYTES,
    )
    socketio.on_event("connect", accept_connection)


def accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_writer(token if isinstance(token, str) else "")
    except ApiError as error:
        raise ConnectionRefusedError(error.code) from error
    except OUTAGE_ERRORS as error:
        raise ConnectionRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    join_room(str(session.id))

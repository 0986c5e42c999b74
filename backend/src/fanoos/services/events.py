from typing import Literal
from uuid import UUID

import gevent
from flask import current_app
from flask_socketio import SocketIO
from sqlalchemy import select

from fanoos.context import get_current_time
from fanoos.models import WriterSession, db
from fanoos.schemas.common import Schema

PUBLISH_TIMEOUT_SECONDS = 2


def commit_and_publish(writer_id: UUID, event: Literal["invite", "note"], payload: Schema) -> None:
    """Commit the open transaction, then send `event` to the writer's connected devices.

    Each session has its own room, so a socket that outlives its session receives nothing.
    Delivery is best effort: the app catches up over HTTP.
    """
    session_ids = db.session.scalars(
        select(WriterSession.id).where(
            WriterSession.writer_id == writer_id, WriterSession.expires_at > get_current_time()
        )
    ).all()
    db.session.commit()
    socketio: SocketIO = current_app.extensions["socketio"]
    # An unresponsive Redis must not hold back the response for a change that is committed.
    with gevent.Timeout(PUBLISH_TIMEOUT_SECONDS, exception=False):
        for session_id in session_ids:
            socketio.emit(event, payload.model_dump(mode="json"), to=str(session_id))

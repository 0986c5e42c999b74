"""Serves the built files of apps/reader."""

from uuid import UUID

from flask import Blueprint, Response, send_from_directory

from fanoos.context import get_settings
from fanoos.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from fanoos.routes.error_handlers import OUTAGE_ERRORS
from fanoos.services.invites import ensure_invite_is_open

HASHED_FILE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
PUBLIC_FILE_MAX_AGE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("reader_pages", __name__)


@blueprint.get("/r/<invite_id>")
def get_page(invite_id: str) -> Response:
    """The page is sent with every status, because it explains each one to the reader."""
    page_path = get_settings().reader_directory / "index.html"
    if not page_path.is_file():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "READER_DIRECTORY has no index.html")
    return Response(page_path.read_bytes(), get_page_status(invite_id), mimetype="text/html")


@blueprint.get("/reader/<path:file_path>")
def get_file(file_path: str) -> Response:
    is_hashed = file_path.startswith("assets/")
    max_age = HASHED_FILE_MAX_AGE_SECONDS if is_hashed else PUBLIC_FILE_MAX_AGE_SECONDS
    return send_from_directory(get_settings().reader_directory, file_path, max_age=max_age)


def get_page_status(invite_id: str) -> int:
    try:
        ensure_invite_is_open(UUID(invite_id))
    except ValueError:
        return 404
    except ApiError as error:
        return STATUS_BY_ERROR_CODE[error.code]
    except OUTAGE_ERRORS:
        return 503
    return 200

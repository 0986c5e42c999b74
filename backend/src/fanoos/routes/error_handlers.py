"""Maps every failure to an ErrorResponse."""

import logging
import traceback

import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from flask import Response, jsonify, request
from limits.errors import StorageError
from werkzeug.exceptions import HTTPException

from fanoos.context import MailError
from fanoos.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from fanoos.schemas.common import ErrorResponse

# PostgreSQL or Redis is unreachable, and the same request may succeed later.
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    StorageError,
    MailError,
)
OUTAGE_RETRY_AFTER_SECONDS = 5
MAX_MESSAGE_LENGTH = 500

logger = logging.getLogger(__name__)


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_outage)
    app.register_error_handler(Exception, handle_unexpected_error)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=str(error)[:MAX_MESSAGE_LENGTH])
    response = jsonify(body.model_dump(mode="json"))
    response.status_code = STATUS_BY_ERROR_CODE[error.code]
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """`error.detail` has the shape {location: {field path: [reason]}}."""
    (reasons_by_field,) = dict(error.detail).values()
    message = "; ".join(f"{field}: {reasons[0]}" for field, reasons in reasons_by_field.items())
    is_email_only = list(reasons_by_field) == ["email"]
    code = ErrorCode.INVALID_EMAIL if is_email_only else ErrorCode.INVALID_REQUEST
    return build_error_response(ApiError(code, message))


def handle_http_exception(exception: HTTPException) -> Response:
    match exception.code:
        case 404:
            error = ApiError(ErrorCode.NOT_FOUND, "path does not exist")
        case 405:
            error = ApiError(ErrorCode.METHOD_NOT_ALLOWED, f"path has no {request.method} method")
        case 413:
            message = f"request body exceeds {request.max_content_length} bytes"
            error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
        case _:
            return handle_unreadable_body(exception)
    return build_error_response(error)


def handle_unreadable_body(_error: Exception) -> Response:
    return build_error_response(
        ApiError(ErrorCode.INVALID_REQUEST, "request body is incomplete or not JSON")
    )


def handle_outage(error: Exception) -> Response:
    logger.error("%s failed with %s", request.endpoint, type(error).__name__)
    return build_error_response(
        ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "a backing service is unreachable",
            retry_after_seconds=OUTAGE_RETRY_AFTER_SECONDS,
        )
    )


def handle_unexpected_error(error: Exception) -> Response:
    # An exception's text can quote a token or script text, so only its type and stack are logged.
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s failed with %s\n%s", request.endpoint, type(error).__name__, stack)
    return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error"))

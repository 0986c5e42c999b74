from enum import StrEnum


class ErrorCode(StrEnum):
    """Identifies a failure to the clients, which show their own translated text for it."""

    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHOTO = "invalid_photo"
    INVALID_CODE = "invalid_code"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    TOO_MANY_NOTES = "too_many_notes"
    REVIEW_ENDED = "review_ended"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"
    POLISH_UNAVAILABLE = "polish_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INVALID_EMAIL: 400,
    ErrorCode.INVALID_PHOTO: 400,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.TOO_MANY_NOTES: 409,
    ErrorCode.REVIEW_ENDED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.POLISH_UNAVAILABLE: 503,
}


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str, *, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.retry_after_seconds = retry_after_seconds

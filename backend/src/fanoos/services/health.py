from sqlalchemy import select

from fanoos.context import get_services
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import db


def check_health() -> None:
    db.session.execute(select(1))
    if not get_services().rate_limit_storage.check():
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "rate limit storage is unreachable")

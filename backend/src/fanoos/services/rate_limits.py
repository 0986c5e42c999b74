import math
import time

from limits import parse_many
from limits.strategies import MovingWindowRateLimiter

from fanoos.context import get_services
from fanoos.errors import ApiError, ErrorCode


def enforce_rate_limit(rate_limit: str, key: str) -> None:
    """Count one use of `key` against `rate_limit`, such as "5/hour;15/day"."""
    limiter = MovingWindowRateLimiter(get_services().rate_limit_storage)
    for window in parse_many(rate_limit):
        if not limiter.hit(window, key):
            reset_time = limiter.get_window_stats(window, key).reset_time
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"rate limit of {window} exceeded",
                retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
            )

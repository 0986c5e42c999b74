import logging

from fanoos.context import RewriteError, get_services
from fanoos.errors import ApiError, ErrorCode
from fanoos.schemas.polish import PolishRequest

logger = logging.getLogger(__name__)


def polish_passage(request: PolishRequest) -> str:
    rewriter = get_services().rewriter
    if rewriter is None:
        raise ApiError(ErrorCode.POLISH_UNAVAILABLE, "no model server is configured")
    try:
        return rewriter.rewrite_passage(request)
    except RewriteError as error:
        logger.warning("rewrite failed: %s", error)
        # The upstream status is never forwarded: the app would read a 401 as signed out.
        raise ApiError(ErrorCode.POLISH_UNAVAILABLE, "the model server gave no proposal") from error

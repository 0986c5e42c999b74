"""One-time codes. A code is valid for one email and one scope: sign-in, or a single invite."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from fanoos.context import get_current_time, get_services, get_settings
from fanoos.errors import ApiError, ErrorCode
from fanoos.models import VerificationCode, db
from fanoos.schemas.common import Language
from fanoos.services.mail_messages import build_code_message
from fanoos.services.rate_limits import enforce_rate_limit

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def enforce_resend_limit(email: str, scope: str) -> None:
    # Connecting first keeps retries during a PostgreSQL outage from using up the limit.
    db.session.connection()
    enforce_rate_limit(get_settings().code_limit_per_address, f"code:{scope}:{email}")


def send_code(email: str, scope: str, language: Language) -> None:
    """Mail a new code, which replaces any earlier code of `email` and `scope`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(email, scope, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(VerificationCode)
        .values(email=email, scope=scope, **values)
        .on_conflict_do_update(index_elements=["email", "scope"], set_=values)
    )
    db.session.commit()
    get_services().mail_queue.enqueue_message(build_code_message(email, code, language))


def consume_code(email: str, scope: str, code: str) -> None:
    """Delete a correct code in the open transaction, which the caller commits.

    Every failure raises the same error, so the answer does not reveal whether `email` has a code.
    """
    error = ApiError(ErrorCode.INVALID_CODE, "code is wrong, used, expired or out of attempts")
    # The row lock serializes concurrent attempts, so each one sees the previous count.
    record = db.session.get(VerificationCode, (email, scope), with_for_update=True)
    if (
        record is None
        or record.expires_at <= get_current_time()
        or record.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise error
    if not hmac.compare_digest(record.code_hash, hash_code(email, scope, code)):
        record.failed_attempt_count += 1
        db.session.commit()
        raise error
    db.session.delete(record)


def hash_code(email: str, scope: str, code: str) -> bytes:
    """The hash is keyed because all six-digit codes can be tried against a plain one."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{scope}\n{email}\n{code}".encode(), "sha256")

"""The production entry point, for gunicorn (`app`), Celery (`celery_app`) and `flask db`."""

import logging

from gunicorn.http.errors import ParseException
from limits.storage import RedisStorage

from fanoos.app import create_app
from fanoos.context import Services
from fanoos.routes.error_handlers import handle_unreadable_body
from fanoos.services.model_rewriter import create_model_rewriter
from fanoos.services.smtp_mailer import SmtpMailer
from fanoos.settings import PolishSettings, RedisSettings, Settings, SmtpSettings
from fanoos.workers.celery_app import REDIS_TIMEOUT_SECONDS, create_celery_app
from fanoos.workers.tasks import CeleryMailQueue

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

redis_url = RedisSettings().url
services = Services(
    mailer=SmtpMailer(SmtpSettings()),
    mail_queue=CeleryMailQueue(),
    rewriter=create_model_rewriter(PolishSettings()),
    rate_limit_storage=RedisStorage(
        redis_url,
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    ),
    event_queue_url=redis_url,
)
app = create_app(Settings(), services)
# gunicorn raises this from inside a route that reads a body with malformed chunks.
app.register_error_handler(ParseException, handle_unreadable_body)
celery_app = create_celery_app(app, redis_url)

from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask.json.provider import DefaultJSONProvider
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate
from pydantic_core import from_json
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from fanoos.context import Services
from fanoos.models import db
from fanoos.openapi import configure_openapi
from fanoos.routes import auth, health, polish, reader, reader_pages, reviews
from fanoos.routes.error_handlers import register_error_handlers
from fanoos.routes.headers import add_security_headers
from fanoos.routes.socket import register_socket
from fanoos.schemas.limits import MAX_BODY_BYTES
from fanoos.settings import Settings

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parents[2] / "migrations"


class StrictJsonProvider(DefaultJSONProvider):
    """Rejects deep nesting, NaN and lone surrogates with the ValueError that Flask maps to 400."""

    ensure_ascii = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)


def create_api() -> APIFlask:
    """Create the routes without any service, which is enough to generate the OpenAPI file."""
    app = APIFlask(
        "fanoos",
        title="Fanoos",
        version="1.0.0",
        static_folder=None,  # type: ignore[arg-type]
        spec_path=None,
        docs_path=None,
        json_errors=False,
    )
    app.json = StrictJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    for module in (health, auth, reviews, reader, reader_pages, polish):
        app.register_blueprint(module.blueprint)
    app.after_request(add_security_headers)
    register_error_handlers(app)
    configure_openapi(app)
    return app


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = create_api()
    app.extensions["fanoos.settings"] = settings
    app.extensions["fanoos.services"] = services
    app.config["JWT_SECRET_KEY"] = settings.secret_key.get_secret_value()
    JWTManager(app)
    Mail(app)
    configure_database(app, settings.database_url)
    register_socket(app, services.event_queue_url)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app


def configure_database(app: APIFlask, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Parameters hold addresses, notes and drafts, which must stay out of logged errors.
        "hide_parameters": True,
        "pool_pre_ping": True,
        "pool_size": 10,
        "max_overflow": 0,
        # Each wait is shorter than the clients' 10 s timeout, so that they receive the 503.
        "pool_timeout": 5,
        "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 5000},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))

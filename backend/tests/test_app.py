import json
from pathlib import Path
from unittest.mock import Mock

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from pydantic import ValidationError

from fanoos.app import create_api
from fanoos.models import db
from fanoos.settings import Settings
from tests.support.api import get_error


def test_migrations_match_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_openapi_file_matches_the_routes():
    openapi_path = Path(__file__).parents[1] / "openapi.json"

    assert json.loads(openapi_path.read_bytes()) == create_api().spec


def test_short_secret_key_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="secret_key") as error:
        Settings(database_url="", public_base_url="https://a.example", secret_key="hunter2")

    assert "hunter2" not in str(error.value)


def test_unexpected_error_is_logged_without_its_text(build_app, caplog):
    rewriter = Mock(rewrite_passage=Mock(side_effect=KeyError("Rain falls.")))
    client = build_app(rewriter=rewriter).test_client()

    response = client.post("/polish", json={"text": "Rain falls.", "mode": "looser"})

    assert get_error(response) == (500, "internal_error")
    assert "KeyError" in caplog.text
    assert "Rain falls." not in caplog.text + response.text

"""Creates databases for development and tests on the PostgreSQL server at DATABASE_URL."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

# libpq's defaults: the local socket and the current user, or the PG* variables.
DEFAULT_SERVER_URL = "postgresql:///postgres"


def get_server_url() -> str:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def create_database(name: str) -> str:
    """Create the database `name` unless it exists, and return its URL."""
    with psycopg.connect(get_server_url(), autocommit=True, connect_timeout=5) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if cursor.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    return make_url(get_server_url()).set(database=name).render_as_string(hide_password=False)


def drop_database(name: str) -> None:
    with psycopg.connect(get_server_url(), autocommit=True) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))

"""Creates and drops PostgreSQL databases."""

import psycopg
from psycopg import sql
from sqlalchemy import URL

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing(url: URL) -> None:
    try:
        _connect(url).close()
    except psycopg.OperationalError:
        with _connect(url.set(database="postgres")) as connection:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database)))


def drop_database(url: URL) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect(url.set(database="postgres")) as connection:
        connection.execute(statement.format(sql.Identifier(url.database)))


def _connect(url: URL) -> psycopg.Connection:
    conninfo = url.set(drivername="postgresql").render_as_string(hide_password=False)
    return psycopg.connect(conninfo, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)

"""Temporary PostgreSQL databases and a statement recorder."""

import os
import uuid
from contextlib import contextmanager

from sqlalchemy import create_engine, event, text
from sqlalchemy.pool import NullPool

from waybill.config import parse_database_url
from waybill.models import Base

DEFAULT_SERVER_URL = "postgresql://127.0.0.1/postgres"


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL, then drop it."""
    server_url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    name = f"waybill_test_{uuid.uuid4().hex[:12]}"
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        yield server_url.set(database=name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


def read_all_rows(engine):
    with engine.connect() as connection:
        return {
            table.name: connection.execute(table.select().order_by(*table.primary_key)).all()
            for table in Base.metadata.sorted_tables
        }


@contextmanager
def record_statements(engine):
    """Yield a list that collects the SQL of every statement that `engine` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)

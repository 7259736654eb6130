import flask_migrate
import pytest
from sqlalchemy import inspect, text

from tests.support.database import create_temporary_database
from waybill.models import db

# PostgreSQL's own description of the schema. Unlike Alembic's comparison, it includes check
# constraints and the predicates of partial indexes.
SCHEMA_DEFINITIONS = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     collation_name, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


def read_schema():
    with db.engine.connect() as connection:
        definitions = connection.scalars(SCHEMA_DEFINITIONS)
        return {definition for definition in definitions if "alembic_version" not in definition}


@pytest.fixture
def use_empty_database(create_other_app):
    with (
        create_temporary_database() as database_url,
        create_other_app(DATABASE_URL=database_url).app_context(),
    ):
        yield


@pytest.mark.usefixtures("use_empty_database")
def test_migrations_build_the_schema_of_the_models(shared_app):
    with shared_app.app_context():
        expected_schema = read_schema()

    flask_migrate.upgrade()

    assert read_schema() == expected_schema


@pytest.mark.usefixtures("use_empty_database")
def test_migrations_can_be_reverted():
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]

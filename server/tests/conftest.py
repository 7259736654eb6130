from functools import partial

import pytest
from flask import has_request_context
from hypothesis import HealthCheck, settings

from tests.support.client import ApiClient, create_bearer_client
from tests.support.cluster import run_cluster
from tests.support.database import create_temporary_database, delete_all_rows, record_statements
from tests.support.factories import create_account, create_company, create_trip
from tests.support.gateways import clear_recordings, create_recording_gateways
from waybill.api.rate_limits import limiter
from waybill.app import create_app
from waybill.config import load_config
from waybill.models import Role, db
from waybill.services import transaction
from waybill.services.identity.sessions import create_session

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
settings.load_profile("seeded")


def create_test_app(server_settings, file_directory):
    config = {**load_config(server_settings), "TESTING": True}
    app = create_app(config, create_recording_gateways(file_directory))
    app.test_client_class = ApiClient
    return app


@pytest.fixture(scope="session")
def server_settings(tmp_path_factory):
    """The environment variables of the application under test, whose database lasts one run."""
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "SECRET_KEY": "a secret key that only the tests use",
            "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
        }


@pytest.fixture(scope="session")
def shared_app(server_settings, tmp_path_factory):
    app = create_test_app(server_settings, tmp_path_factory.mktemp("files"))
    with app.app_context():
        db.create_all()
    return app


@pytest.fixture(scope="session")
def cluster(shared_app, server_settings):
    """Two server processes on the test database. They start when a test first needs them."""
    with run_cluster(server_settings) as running_cluster:
        yield running_cluster


@pytest.fixture
def app(shared_app):
    """The application with an active context and an empty database."""
    with shared_app.app_context():
        yield shared_app
        db.session.remove()
        delete_all_rows(db.engine)
    clear_recordings(shared_app.extensions["gateways"])
    limiter.reset()


@pytest.fixture
def create_other_app(server_settings, tmp_path):
    """Return a function that builds a second application, with some settings replaced."""

    yield lambda **overrides: create_test_app({**server_settings, **overrides}, tmp_path)
    # The limiter is a global that keeps the storage of the newest application.
    create_test_app(server_settings, tmp_path)


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def client(app):
    """A client without credentials."""
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that signs an account in. Its client exposes the tokens as `session`."""

    def create_signed_in_client(account):
        session = create_session(account)
        db.session.commit()
        client = create_bearer_client(app, session.access_token)
        client.session = session
        return client

    return create_signed_in_client


@pytest.fixture
def discard_request_writes(monkeypatch):
    """Roll each request back in place of its commit, so that all start from the same rows."""
    commit = transaction.commit_transaction

    def end_transaction():
        (transaction.rollback_transaction if has_request_context() else commit)()

    monkeypatch.setattr(transaction, "commit_transaction", end_transaction)


@pytest.fixture
def count_statements(app):
    """`with count_statements() as statements:` collects the SQL that the block executes."""
    return partial(record_statements, db.engine)


@pytest.fixture
def company(app):
    return create_company()


@pytest.fixture
def other_company(app):
    return create_company()


@pytest.fixture
def captain(company):
    return create_account(company, Role.CAPTAIN)


@pytest.fixture
def operator(company):
    return create_account(company, Role.OPERATOR)


@pytest.fixture
def agent(app):
    return create_account(None, Role.AGENT)


@pytest.fixture
def trip(company, captain):
    return create_trip(company, captain)


@pytest.fixture
def captain_client(create_client, captain):
    return create_client(captain)


@pytest.fixture
def operator_client(create_client, operator):
    return create_client(operator)


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)

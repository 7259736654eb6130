import pytest
from sqlalchemy import create_engine, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.pool import NullPool

from tests.support.factories import count_rows
from tests.support.photos import encode_image, upload_photo
from waybill.config import MAX_JSON_BODY_BYTES
from waybill.models import Company, db
from waybill.services.errors import RuleError
from waybill.services.transaction import (
    MAX_ATTEMPT_COUNT,
    run_after_commit,
    run_in_transaction,
)

pytestmark = pytest.mark.usefixtures("app")


def execute_elsewhere(statement):
    """Run `statement` on a connection outside the application's pool."""
    with create_engine(db.engine.url, poolclass=NullPool).connect() as connection:
        return connection.scalar(text(statement))


def test_callback_runs_when_the_write_is_visible():
    company_counts = []

    def add_company():
        db.session.add(Company(name="Coastline", code="COAST"))
        run_after_commit(
            lambda: company_counts.append(execute_elsewhere("SELECT count(*) FROM companies"))
        )

    run_in_transaction(add_company)

    assert company_counts == [1]


def test_error_discards_writes_and_callbacks():
    calls = []

    def add_company_and_fail():
        db.session.add(Company(name="Coastline", code="COAST"))
        db.session.flush()
        run_after_commit(lambda: calls.append("callback"))
        raise RuleError("refused", "Refused")

    with pytest.raises(RuleError):
        run_in_transaction(add_company_and_fail)
    run_in_transaction(lambda: None)

    assert (count_rows(Company), calls) == (0, [])


def test_failing_callback_does_not_stop_the_next():
    calls = []

    def register_callbacks():
        run_after_commit(lambda: 1 / 0)
        run_after_commit(lambda: calls.append("second"))

    run_in_transaction(register_callbacks)

    assert calls == ["second"]


def test_attempts_are_bounded(company):
    code, attempts = company.code, []

    def add_duplicate():
        attempts.append(code)
        db.session.add(Company(name="Duplicate", code=code))

    with pytest.raises(IntegrityError):
        run_in_transaction(add_duplicate)

    assert len(attempts) == MAX_ATTEMPT_COUNT


def close_all_connections():
    execute_elsewhere(
        "SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )


def test_request_succeeds_after_the_database_closed_every_connection(operator_client):
    close_all_connections()

    response = operator_client.post("/buses", json={"plate": "A 1", "model": "Volvo", "seats": 9})

    assert response.status_code == 201


def test_repeated_attempt_accepts_an_upload_above_the_json_limit(operator_client, operator):
    photo = encode_image() + bytes(2 * MAX_JSON_BODY_BYTES)
    close_all_connections()

    assert upload_photo(operator_client, f"support_{operator.id}", photo).status_code == 201

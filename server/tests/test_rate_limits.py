import pytest
import requests

from tests.support.client import get_error
from tests.support.factories import PASSWORD, PASSWORD_HASH, create_account
from tests.support.processes import GunicornProcess, RedisProcess, build_production_settings
from waybill.services.identity import passwords

DEPOT_ADDRESS = "192.0.2.1"
WRONG_CREDENTIALS = {"email": "ana@example.com", "password": "wrong"}


@pytest.fixture(autouse=True)
def use_cheap_dummy_hash(monkeypatch):
    monkeypatch.setattr(passwords, "_get_dummy_hash", lambda: PASSWORD_HASH)


@pytest.fixture
def sign_in(client):
    def post_credentials(email, password="wrong", address=DEPOT_ADDRESS, headers=None):
        return client.post(
            "/auth/login",
            json={"email": email, "password": password},
            environ_base={"REMOTE_ADDR": address},
            headers=headers,
        )

    return post_credentials


def test_ten_failures_block_the_account_at_that_address(sign_in, captain):
    statuses = {sign_in(captain.email.upper()).status_code for _ in range(10)}

    assert statuses == {401}
    assert get_error(sign_in(captain.email, PASSWORD)) == (429, "rate_limited")


def test_failures_at_one_address_do_not_lock_the_owner_out(sign_in, captain):
    for _ in range(50):
        sign_in(captain.email, address="198.51.100.1")

    assert sign_in(captain.email, PASSWORD).status_code == 200


def test_failures_from_many_addresses_block_the_account(sign_in, captain):
    for host in range(30):
        sign_in(captain.email, address=f"198.51.100.{host}")

    assert sign_in(captain.email, PASSWORD).status_code == 429


def test_failures_on_many_accounts_block_the_address(sign_in):
    statuses = [sign_in(f"guess{number}@example.com").status_code for number in range(301)]

    assert statuses == [401] * 300 + [429]


def test_one_phone_that_keeps_failing_does_not_block_its_depot(sign_in, captain, company):
    for _ in range(310):
        sign_in(captain.email)

    assert sign_in(create_account(company).email, PASSWORD).status_code == 200


def test_successful_sign_ins_are_not_counted(sign_in, captain):
    assert {sign_in(captain.email, PASSWORD).status_code for _ in range(35)} == {200}


def test_forwarded_address_is_ignored_without_a_trusted_proxy(sign_in, captain):
    for host in range(10):
        sign_in(captain.email, headers={"X-Forwarded-For": f"198.51.100.{host}"})

    assert sign_in(captain.email).status_code == 429


@pytest.mark.usefixtures("app")
def test_address_comes_from_the_trusted_proxy_and_not_from_the_client(create_other_app):
    client = create_other_app(TRUSTED_PROXY_COUNT="1").test_client()

    def get_status(forwarded_for):
        headers = {"X-Forwarded-For": forwarded_for}
        return client.post("/auth/login", json=WRONG_CREDENTIALS, headers=headers).status_code

    for host in range(10):
        get_status(f"198.51.100.{host}, {DEPOT_ADDRESS}")

    assert (get_status(DEPOT_ADDRESS), get_status("192.0.2.2")) == (429, 401)


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize("outage", ["stopped", "suspended"])
def test_limit_holds_during_a_redis_outage(server_settings, outage):
    # The limiter is a global that remembers an outage, so this server has a process of its own.
    with (
        RedisProcess() as redis,
        GunicornProcess(build_production_settings(server_settings, redis.url)) as server,
        getattr(redis, outage)(),
    ):
        login_url = f"{server.url}/auth/login"
        responses = [requests.post(login_url, json=WRONG_CREDENTIALS) for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]


def test_password_confirmations_share_one_limit(captain_client):
    for _ in range(10):
        captain_client.delete("/me", json={"password": "wrong"})

    body = {"current_password": PASSWORD, "new_password": "another password"}
    assert captain_client.post("/me/password", json=body).status_code == 429


def test_sign_in_is_refused_when_the_hashing_queue_times_out(sign_in, captain, monkeypatch):
    monkeypatch.setattr(passwords, "QUEUE_TIMEOUT_SECONDS", 0)

    with passwords._hashing_lock:
        assert get_error(sign_in(captain.email, PASSWORD)) == (503, "service_unavailable")

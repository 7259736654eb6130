from tests.support.client import get_error
from tests.support.processes import RedisProcess, find_free_port


def test_health_reports_each_dependency(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json == {"status": "ok", "database": "ok", "redis": "not_configured"}


def test_health_follows_a_redis_outage(create_other_app):
    with RedisProcess() as redis:
        client = create_other_app(REDIS_URL=redis.url).test_client()
        with redis.suspended():
            during_outage = client.get("/health")
        after_outage = client.get("/health")

    assert during_outage.status_code == 200
    assert during_outage.json == {"status": "degraded", "database": "ok", "redis": "unavailable"}
    assert after_outage.json == {"status": "ok", "database": "ok", "redis": "ok"}


def test_unreachable_database_gives_503(create_other_app):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/waybill"
    client = create_other_app(DATABASE_URL=database_url).test_client()

    health = client.get("/health")
    sign_in = client.post("/auth/login", json={"email": "ana@example.com", "password": "password"})

    assert (health.status_code, health.json["database"]) == (503, "unavailable")
    assert get_error(sign_in) == (503, "service_unavailable")

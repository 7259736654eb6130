import pytest

from waybill.config import ConfigError, load_production_config

SETTINGS = {
    "DATABASE_URL": "postgresql://waybill@127.0.0.1/waybill",
    "SECRET_KEY": "s" * 32,
    "UPLOAD_DIRECTORY": "uploads",
    "REDIS_URL": "redis://127.0.0.1",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_DEFAULT_SENDER": "waybill@example.com",
}


@pytest.mark.parametrize("name", SETTINGS)
def test_missing_setting_is_named(name):
    settings = {key: value for key, value in SETTINGS.items() if key != name}

    with pytest.raises(ConfigError, match=f"Missing required settings: {name}$"):
        load_production_config(settings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "waybill"),
        ("MAIL_PORT", "smtp"),
        ("MAIL_USE_TLS", "maybe"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("DATABASE_POOL_SIZE", "0"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ConfigError, match=f"^{name} must"):
        load_production_config({**SETTINGS, name: value})


def test_plain_postgresql_url_selects_psycopg():
    url = load_production_config(SETTINGS)["SQLALCHEMY_DATABASE_URI"]

    assert url.drivername == "postgresql+psycopg"


def test_mail_is_encrypted_by_default():
    assert load_production_config(SETTINGS)["MAIL_USE_TLS"] is True

"""Turns environment variables into the Flask configuration."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError
from sqlalchemy.pool import QueuePool

REQUIRED_SETTINGS = ("DATABASE_URL", "SECRET_KEY", "UPLOAD_DIRECTORY")
REQUIRED_PRODUCTION_SETTINGS = (
    *REQUIRED_SETTINGS,
    "REDIS_URL",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)
MIN_SECRET_KEY_LENGTH = 32
MAX_JSON_BODY_BYTES = 1024 * 1024
REDIS_TIMEOUT_SECONDS = 0.2
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
DATABASE_POOL_TIMEOUT_SECONDS = 10
BOOLEAN_VALUES = {"true": True, "1": True, "false": False, "0": False}

Settings = Mapping[str, str]


class ConfigError(Exception):
    """A setting is missing or invalid."""


def load_production_config(settings: Settings) -> dict[str, Any]:
    """Like `load_config`, and also requires the settings of the production gateways."""
    _require_settings(settings, REQUIRED_PRODUCTION_SETTINGS)
    return load_config(settings)


def load_config(settings: Settings) -> dict[str, Any]:
    _require_settings(settings, REQUIRED_SETTINGS)
    if len(settings["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

    database_url = parse_database_url(settings["DATABASE_URL"])
    pool_size = _read_integer(settings, "DATABASE_POOL_SIZE", default=10, minimum=1)
    return {
        "SECRET_KEY": settings["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": _build_engine_options(database_url, pool_size),
        "REDIS_URL": settings.get("REDIS_URL") or None,
        "UPLOAD_DIRECTORY": settings["UPLOAD_DIRECTORY"],
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "TRUSTED_PROXY_COUNT": _read_integer(settings, "TRUSTED_PROXY_COUNT", default=0, minimum=0),
        "ACCESS_TOKEN_SECONDS": _read_integer(
            settings, "ACCESS_TOKEN_SECONDS", default=15 * 60, minimum=1
        ),
        **_build_rate_limit_config(settings),
        **_build_mail_config(settings),
    }


def parse_database_url(value: str) -> URL:
    """Parse DATABASE_URL, selecting psycopg 3 for a PostgreSQL URL that names no driver."""
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise ConfigError("DATABASE_URL must look like postgresql://user@host/database") from None
    if url.drivername in ("postgres", "postgresql"):
        return url.set(drivername="postgresql+psycopg")
    if url.get_backend_name() == "sqlite" and url.database in (None, "", ":memory:"):
        # Flask-SQLAlchemy would share one connection between concurrent requests for these names.
        return make_url("sqlite:///file:/waybill?mode=memory&uri=true")
    return url


def _build_engine_options(database_url: URL, pool_size: int) -> dict[str, Any]:
    options = {
        "hide_parameters": True,
        "max_overflow": 0,
        "pool_timeout": DATABASE_POOL_TIMEOUT_SECONDS,
    }
    if database_url.get_backend_name() == "sqlite":
        # SQLite has no row locks. A single connection serialises the transactions instead.
        connect_args: dict[str, Any] = {"check_same_thread": False}
        return {**options, "poolclass": QueuePool, "pool_size": 1, "connect_args": connect_args}
    connect_args = {"connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS}
    return {**options, "pool_size": pool_size, "connect_args": connect_args}


def _build_rate_limit_config(settings: Settings) -> dict[str, Any]:
    if not settings.get("REDIS_URL"):
        return {"RATELIMIT_STORAGE_URI": "memory://"}
    return {
        "RATELIMIT_STORAGE_URI": settings["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def _build_mail_config(settings: Settings) -> dict[str, Any]:
    use_ssl = _read_boolean(settings, "MAIL_USE_SSL", default=False)
    return {
        "MAIL_SERVER": settings.get("MAIL_SERVER"),
        "MAIL_PORT": _read_integer(
            settings, "MAIL_PORT", default=465 if use_ssl else 587, minimum=1
        ),
        "MAIL_USE_SSL": use_ssl,
        "MAIL_USE_TLS": _read_boolean(settings, "MAIL_USE_TLS", default=not use_ssl),
        "MAIL_USERNAME": settings.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": settings.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": settings.get("MAIL_DEFAULT_SENDER"),
    }


def _require_settings(settings: Settings, names: tuple[str, ...]) -> None:
    missing_names = [name for name in names if not settings.get(name, "").strip()]
    if missing_names:
        raise ConfigError(f"Missing required settings: {', '.join(missing_names)}")


def _read_integer(settings: Settings, name: str, *, default: int, minimum: int) -> int:
    value = settings.get(name) or str(default)
    if not value.isdecimal() or int(value) < minimum:
        raise ConfigError(f"{name} must be an integer of at least {minimum}, got {value!r}")
    return int(value)


def _read_boolean(settings: Settings, name: str, *, default: bool) -> bool:
    value = (settings.get(name) or str(default)).lower()
    if value not in BOOLEAN_VALUES:
        raise ConfigError(f"{name} must be true or false, got {value!r}")
    return BOOLEAN_VALUES[value]

import os
from pathlib import Path

DEV_DIRECTORY = Path(__file__).parent.parent

DEFAULT_SETTINGS = {
    "API_HOST": "127.0.0.1",
    "API_PORT": "8000",
    "DATABASE_URL": "postgresql://127.0.0.1/waybill_dev",
    "SECRET_KEY": "development-only-secret-key-of-waybill",
    "UPLOAD_DIRECTORY": str(DEV_DIRECTORY / "uploads"),
}


def read_settings() -> dict[str, str]:
    """Return the environment's non-empty variables over the development defaults."""
    return DEFAULT_SETTINGS | {name: value for name, value in os.environ.items() if value}

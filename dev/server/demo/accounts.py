import json

from dev.server.settings import DEV_DIRECTORY

DEMO_ACCOUNTS: list[dict[str, str]] = json.loads(
    (DEV_DIRECTORY / "demo-accounts.json").read_text(encoding="utf-8")
)

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask, Request, request
from flask.sessions import SessionInterface
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from waybill.api import register_api
from waybill.api.rate_limits import limiter
from waybill.api.request_log import init_request_log
from waybill.api.sockets import init_sockets
from waybill.cli import create_agent_command
from waybill.gateways import Gateways
from waybill.models import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class NullSessionInterface(SessionInterface):
    """The API has no cookies. Flask's default would build a cookie signer for every request."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


class WaybillFlask(Flask):
    session_interface = NullSessionInterface()

    def log_exception(self, exc_info: Any) -> None:
        """Log the URL rule instead of the path, which can hold a booking's external reference."""
        self.logger.error("Exception on %s %s", request.method, request.url_rule, exc_info=exc_info)


def create_app(config: Mapping[str, Any], gateways: Gateways) -> Flask:
    """Build the application from the result of `load_config` and the external systems to use."""
    app = WaybillFlask("waybill", static_folder=None)
    app.config.update(config)
    app.extensions["gateways"] = gateways

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_request_log(app)
    limiter.init_app(app)
    register_api(app)
    init_sockets(app, gateways)
    app.cli.add_command(create_agent_command)

    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app

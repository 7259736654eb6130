from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS

from dev.server.stand_ins import InProcessJobQueue, LoggingPushGateway
from waybill.app import create_app
from waybill.gateways import Gateways
from waybill.gateways.events import EventPublisher
from waybill.gateways.files import DirectoryFileStorage
from waybill.gateways.jobs import CeleryJobQueue
from waybill.gateways.mail import MailGateway

PREFLIGHT_CACHE_SECONDS = 600


def create_dev_app(config: Mapping[str, Any], mail: MailGateway) -> Flask:
    """Build the application. Without `REDIS_URL` its events and jobs stay in this process."""
    redis_url = config["REDIS_URL"]
    events = EventPublisher(redis_url)
    app = create_app(
        config,
        Gateways(
            events=events,
            push=LoggingPushGateway(events),
            mail=mail,
            files=DirectoryFileStorage(Path(config["UPLOAD_DIRECTORY"])),
            jobs=CeleryJobQueue(redis_url) if redis_url else InProcessJobQueue(),
        ),
    )
    # The browser preview has another origin than the API. Phones have none.
    CORS(
        app,
        expose_headers=["ETag", "Retry-After", "X-Server-Time"],
        max_age=PREFLIGHT_CACHE_SECONDS,
    )
    return app


def serve_forever(app: Flask, host: str, port: int) -> None:
    app.extensions["socketio"].run(app, host=host, port=port, log_output=False)

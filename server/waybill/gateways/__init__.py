"""Adapters for the systems outside the database. `create_app` receives them as an argument."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, cast

from flask import current_app

from waybill.gateways.events import EventPublisher
from waybill.gateways.files import DirectoryFileStorage, FileStorage
from waybill.gateways.jobs import CeleryJobQueue, JobQueue
from waybill.gateways.mail import MailGateway, SmtpMailGateway
from waybill.gateways.push import PushGateway, SocketPushGateway


@dataclass(frozen=True)
class Gateways:
    events: EventPublisher
    push: PushGateway
    mail: MailGateway
    files: FileStorage
    jobs: JobQueue


def create_gateways(config: Mapping[str, Any]) -> Gateways:
    """Return the production gateways. None of them connects before its first use."""
    events = EventPublisher(config["REDIS_URL"])
    return Gateways(
        events=events,
        push=SocketPushGateway(events),
        mail=SmtpMailGateway(),
        files=DirectoryFileStorage(Path(config["UPLOAD_DIRECTORY"])),
        jobs=CeleryJobQueue(config["REDIS_URL"]),
    )


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])

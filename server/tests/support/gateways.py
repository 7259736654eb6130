"""Gateways that record what the server sends."""

from dataclasses import dataclass

from waybill.gateways import Gateways
from waybill.gateways.events import EventPublisher, convert_to_json
from waybill.gateways.files import DirectoryFileStorage
from waybill.gateways.push import SocketPushGateway


@dataclass
class PublishedEvent:
    rooms: list[str]
    event: str
    payload: dict


@dataclass
class SentPush:
    token: str | None
    title: str
    body: str
    data: dict


@dataclass
class SentMail:
    recipient: str
    subject: str
    body: str


class RecordingEventPublisher(EventPublisher):
    """Also delivers to the Socket.IO test clients of the application."""

    def __init__(self):
        super().__init__()
        self.published = []

    def publish(self, room, event, payload):
        rooms = [room] if isinstance(room, str) else list(room)
        self.published.append(PublishedEvent(rooms, event, convert_to_json(payload)))
        super().publish(room, event, payload)

    def get_payloads(self, event):
        return [item.payload for item in self.published if item.event == event]


class RecordingPushGateway(SocketPushGateway):
    def __init__(self, events):
        super().__init__(events)
        self.sent = []

    def send(self, token, title, body, data):
        self.sent.append(SentPush(token, title, body, convert_to_json(data)))
        super().send(token, title, body, data)


class RecordingMailGateway:
    def __init__(self):
        self.sent = []

    def send(self, recipient, subject, body):
        self.sent.append(SentMail(recipient, subject, body))


class RecordingJobQueue:
    def __init__(self):
        self.enqueued = []

    def enqueue(self, name):
        self.enqueued.append(name)


def create_recording_gateways(upload_directory):
    events = RecordingEventPublisher()
    return Gateways(
        events=events,
        push=RecordingPushGateway(events),
        mail=RecordingMailGateway(),
        files=DirectoryFileStorage(upload_directory),
        jobs=RecordingJobQueue(),
    )


def clear_recordings(gateways):
    gateways.events.published.clear()
    gateways.push.sent.clear()
    gateways.mail.sent.clear()
    gateways.jobs.enqueued.clear()

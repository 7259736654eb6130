"""The Celery application that the launcher starts when REDIS_URL is set."""

from dev.server.application import create_dev_app
from dev.server.settings import read_settings
from dev.server.stand_ins import ConsoleMailGateway
from waybill.config import load_config
from waybill.tasks import create_celery

celery = create_celery(create_dev_app(load_config(read_settings()), ConsoleMailGateway()))

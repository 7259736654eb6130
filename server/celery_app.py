"""The production entry point of `celery worker` and `celery beat`."""

from waybill.tasks import create_celery
from wsgi import app as flask_app

celery = create_celery(flask_app)

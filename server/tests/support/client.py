"""An HTTP client that behaves like a separate process."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask.testing import FlaskClient

from waybill.gateways.events import convert_to_json


class ApiClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        if isinstance(kwargs.get("json"), dict):
            kwargs["json"] = convert_to_json(kwargs["json"])
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_bearer_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def run_concurrently(*functions):
    """Call every function on its own thread at the same moment and return their results."""
    barrier = Barrier(len(functions))

    def call(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call, functions))


def get_error(response):
    """Return `(status, code)`, for one assertion on both."""
    return response.status_code, response.json.get("code")

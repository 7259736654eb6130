"""The Flask-SocketIO server of the end-to-end tests: the real application with stand-ins.

Commands: `serve`, `flask <arguments>` and `drop-database`. Each works on the database
TEST_DATABASE_NAME, on the PostgreSQL server of DATABASE_URL.
"""

from gevent import monkey

monkey.patch_all()

import json
import sys
from pathlib import Path

from flask.cli import FlaskGroup
from flask_migrate import upgrade

from dev.server.application import create_dev_app, serve_forever
from dev.server.database import create_database_if_missing, drop_database
from dev.server.settings import read_settings
from dev.server.stand_ins import schedule_periodic_jobs
from waybill.config import load_config, parse_database_url
from waybill.logs import configure_logging

settings = read_settings()
database_url = parse_database_url(settings["DATABASE_URL"]).set(
    database=settings["TEST_DATABASE_NAME"]
)


class FileMailGateway:
    """Appends each mail to TEST_MAIL_FILE as a line of JSON."""

    def send(self, recipient, subject, body):
        with Path(settings["TEST_MAIL_FILE"]).open("a", encoding="utf-8") as file:
            print(json.dumps({"recipient": recipient, "subject": subject, "body": body}), file=file)


def create_test_app():
    url = database_url.render_as_string(hide_password=False)
    config = load_config(settings | {"DATABASE_URL": url, "REDIS_URL": ""})
    # Every test's accounts come from one address. The server's own tests cover the limits.
    return create_dev_app(config | {"RATELIMIT_ENABLED": False}, FileMailGateway())


def serve():
    configure_logging()
    create_database_if_missing(database_url)
    app = create_test_app()
    with app.app_context():
        upgrade()
    schedule_periodic_jobs(app)
    serve_forever(app, "127.0.0.1", int(settings["API_PORT"]))


COMMANDS = {
    "serve": serve,
    "flask": lambda: FlaskGroup(create_app=create_test_app).main(sys.argv[2:]),
    "drop-database": lambda: drop_database(database_url),
}

COMMANDS[sys.argv[1]]()

"""The entry point: `python -m dev.server`. With `DATABASE_URL=sqlite://` it needs no database."""

from gevent import monkey

# psycopg and redis cooperate with gevent only if they are imported after the patch.
monkey.patch_all()

import logging
import signal
import sys

import psycopg
from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import select

from dev.server.application import create_dev_app, serve_forever
from dev.server.database import create_database_if_missing
from dev.server.demo.guide import format_demo_guide
from dev.server.demo.seed import seed_demo_data
from dev.server.settings import read_settings
from dev.server.stand_ins import ConsoleMailGateway, schedule_periodic_jobs
from waybill.config import ConfigError, load_config
from waybill.logs import configure_logging
from waybill.models import Account, db
from waybill.services.transaction import run_in_transaction


def prepare_schema(app: Flask) -> None:
    url = app.config["SQLALCHEMY_DATABASE_URI"]
    if url.get_backend_name() == "sqlite":
        db.create_all()
        return
    try:
        create_database_if_missing(url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL at {url.set(drivername='postgresql')} ({cause}):"
            " start it, set DATABASE_URL, or run `npm run dev:in-memory`."
        )
    upgrade()


def main() -> None:
    # Ctrl-C ends the process without a traceback.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    configure_logging(logging.WARNING)
    settings = read_settings()
    try:
        app = create_dev_app(load_config(settings), ConsoleMailGateway())
    except ConfigError as error:
        sys.exit(str(error))

    with app.app_context():
        prepare_schema(app)
        if db.session.scalar(select(Account.id).limit(1)) is None:
            run_in_transaction(seed_demo_data)
        print(format_demo_guide(), flush=True)

    if not app.config["REDIS_URL"]:
        schedule_periodic_jobs(app)
    serve_forever(app, settings["API_HOST"], int(settings["API_PORT"]))


main()

"""The production entry point of gunicorn and of the `flask` command."""

import os

from waybill.app import create_app
from waybill.config import load_production_config
from waybill.gateways import create_gateways
from waybill.logs import configure_logging

configure_logging()
config = load_production_config(os.environ)
app = create_app(config, create_gateways(config))

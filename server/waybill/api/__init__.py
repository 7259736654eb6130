"""The HTTP API: one blueprint for each resource."""

from importlib import import_module

from flask import Flask
from flask_smorest import Api

from waybill.api.blueprint import SECURITY_SCHEMES
from waybill.api.errors import register_error_handlers
from waybill.api.multipart_plugin import MultipartFormPlugin
from waybill.api.schemas.common import ErrorSchema

BLUEPRINT_MODULES: tuple[str, ...] = (
    "health",
    "password_reset",
    "notes",
    "uploads",
    "notifications",
    "conversations",
    "auth",
    "me",
    "companies",
    "accounts",
    "buses",
    "routes",
    "trips",
    "bookings",
    "validations",
    "imports",
    "api_keys",
    "marketplace",
)


class WaybillApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> Api:
    api = WaybillApi(
        app,
        spec_kwargs={
            "title": "Waybill API",
            "version": "1.0.0",
            "openapi_version": "3.0.3",
            "extra_plugins": [MultipartFormPlugin()],
        },
    )
    for name, scheme in SECURITY_SCHEMES.items():
        api.spec.components.security_scheme(name, scheme)
    for module_name in BLUEPRINT_MODULES:
        api.register_blueprint(import_module(f"{__name__}.{module_name}").blueprint)
    register_error_handlers(app)
    return api

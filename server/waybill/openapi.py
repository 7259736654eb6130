"""Prints the OpenAPI document: `python -m waybill.openapi`. It needs no settings."""

import json
from typing import Any

from flask import Flask

from waybill.api import register_api


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = register_api(Flask("waybill", static_folder=None)).spec.to_dict()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))

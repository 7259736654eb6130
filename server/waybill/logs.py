"""The log format of the server processes."""

import logging
import traceback
from typing import Any

from flask import g, has_app_context

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s"


class LogFormatter(logging.Formatter):
    """Adds the request id and omits exception messages, which can quote rows or input."""

    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_app_context() else "-"
        # Another handler's formatter may have cached the full exception text on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections = []
        error = exc_info[1]
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{frames}")
            error = error.__cause__
        return "Caused by ".join(sections).rstrip()


def configure_logging(level: int = logging.INFO) -> None:
    """Send all records to stderr. An entry point calls this once, before `create_app`."""
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)

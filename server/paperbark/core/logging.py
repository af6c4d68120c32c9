"""JSON logs that carry the request id and no personal data."""

import logging
import sys
import traceback
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

# Below ERROR, these log query strings, IP addresses or event payloads.
_ERROR_ONLY_LOGGER_NAMES = (
    "uvicorn",
    "uvicorn.access",
    "uvicorn.error",
    "slowapi",
    "socketio.server",
    "engineio.server",
)

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            "%(levelname)s %(name)s %(message)s",
            rename_fields={"levelname": "level", "name": "logger"},
            reserved_attrs=[*RESERVED_ATTRS, "color_message"],
            timestamp=True,
        )

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        return {**log_data, "request_id": request_id_variable.get()}

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info:
            exception = _describe_exception(record.exc_info[1])
            overrides = {"exc_info": None, "exc_text": None, "exception": exception}
            record = logging.makeLogRecord(vars(record) | overrides)
        return super().format(record)


def _describe_exception(error: BaseException | None) -> dict[str, object] | None:
    """Omit the exception's message: SMTP, PostgreSQL and Pydantic errors quote their input."""
    if error is None:
        return None
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        "cause": _describe_exception(error.__cause__),
    }


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in _ERROR_ONLY_LOGGER_NAMES:
        library_logger = logging.getLogger(name)
        library_logger.handlers.clear()
        library_logger.propagate = True
        library_logger.setLevel(logging.ERROR)

"""Log formatting that keeps users' data out. Exception messages quote it: a failing row, a URL, a line of text."""

import copy
import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Prints the type and stack of an exception, without its message."""

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        # Another handler may have cached the unredacted traceback.
        record.exc_text = None
        if record.exc_info and not record.name.startswith(("django.request", "sokuri.")):
            # Celery and gunicorn repeat the exception, the task arguments or the query string in the arguments.
            record.args = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "\nCaused by:\n".join(format_stack(exception) for exception in list_causes(exc_info[1]))


def list_causes(exception: BaseException | None) -> list[BaseException]:
    """Return `exception`, followed by the chain of exceptions that led to it."""
    causes: list[BaseException] = []
    while exception is not None and exception not in causes:
        causes.append(exception)
        exception = exception.__cause__ or exception.__context__
    return causes


def format_stack(exception: BaseException) -> str:
    exception_type = type(exception)
    stack = "".join(traceback.format_tb(exception.__traceback__))
    return f"{stack}{exception_type.__module__}.{exception_type.__qualname__}"

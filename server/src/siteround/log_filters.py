"""Keeps tokens, codes, addresses and notes out of the logs of Uvicorn and Celery."""

import logging
import traceback


def remove_query_string(record: logging.LogRecord) -> bool:
    """Uvicorn passes the request target, with its query string, as a message argument."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def remove_exception_message(record: logging.LogRecord) -> bool:
    """Keep an exception's type and stack. Database, validation and SMTP errors quote input."""
    if record.exc_info and record.exc_info[0]:
        error_type, _, stack = record.exc_info
        type_name = f"{error_type.__module__}.{error_type.__qualname__}"
        record.exc_text = "".join([*traceback.format_tb(stack), type_name])
        record.exc_info = None
        # Celery repeats the exception's repr in the "exc" message argument.
        if isinstance(record.args, dict):
            record.args = record.args | {"exc": type_name}
    elif isinstance(record.args, dict) and "exc" in record.args:
        # Celery describes a retry as "Retry in 10s: Type(message)".
        record.args = record.args | {"exc": str(record.args["exc"]).partition("(")[0]}
    return True


def install_log_filters() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_string)
    for logger_name in ("uvicorn.error", "celery.app.trace"):
        logging.getLogger(logger_name).addFilter(remove_exception_message)

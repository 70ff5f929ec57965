import logging

import pytest

pytestmark = pytest.mark.usefixtures("app")

ADDRESS = "Bulevardi 8"


def raise_error_with_address():
    raise ValueError(f"Failing row contains ({ADDRESS})")


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_request_log_omits_the_query_string(caplog, logger_name):
    logging.getLogger(logger_name).warning("%s %s", "GET", "/events?token=secret")

    assert caplog.messages == ["GET /events"]


def test_api_error_log_keeps_the_stack_and_omits_the_message(caplog):
    with pytest.raises(ValueError, match=ADDRESS) as error:
        raise_error_with_address()

    logging.getLogger("uvicorn.error").error("Exception in application", exc_info=error.value)

    assert "in raise_error_with_address" in caplog.text
    assert ADDRESS not in caplog.text


def test_task_error_log_keeps_the_type_and_omits_the_message(app, caplog):
    app.state.celery.task(raise_error_with_address).apply()

    assert "raised unexpected: builtins.ValueError" in caplog.text
    assert ADDRESS not in caplog.text


def test_task_retry_log_keeps_the_type_and_omits_the_message(app, caplog):
    caplog.set_level(logging.INFO)
    retry_options = {"autoretry_for": (ValueError,), "max_retries": 1, "default_retry_delay": 10}

    app.state.celery.task(name="retried", **retry_options)(raise_error_with_address).apply()

    assert "Retry in 10s: ValueError" in caplog.text
    assert ADDRESS not in caplog.text

"""Short transactions for async handlers, which hold no database session while they stream."""

from collections.abc import Callable
from typing import Concatenate

from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session


async def run_in_transaction[**Parameters, Result](
    connection: HTTPConnection,
    function: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    def call_function() -> Result:
        with connection.app.state.session_factory.begin() as session:
            return function(session, *args, **kwargs)

    return await run_in_threadpool(call_function)

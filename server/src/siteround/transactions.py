"""The limit on concurrent transactions, and short transactions for async handlers."""

from collections.abc import Callable
from typing import Concatenate

from anyio import Semaphore
from anyio.lowlevel import RunVar
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

# A request keeps its connection between dependencies, but not its thread. With more transactions
# than the 40 threads of the thread pool, every thread can block on the connection pool while the
# holders of the connections wait for a thread.
MAX_CONCURRENT_TRANSACTIONS = 36

# Like the thread pool, the semaphore belongs to the event loop.
transaction_semaphore = RunVar[Semaphore]("transaction_semaphore")


def get_transaction_semaphore() -> Semaphore:
    if transaction_semaphore.get(None) is None:
        transaction_semaphore.set(Semaphore(MAX_CONCURRENT_TRANSACTIONS))
    return transaction_semaphore.get()


async def run_in_transaction[**Parameters, Result](
    connection: HTTPConnection,
    function: Callable[Concatenate[Session, Parameters], Result],
    *args: Parameters.args,
    **kwargs: Parameters.kwargs,
) -> Result:
    """For handlers that stream, and so must not hold a database session."""

    def call_function() -> Result:
        with connection.app.state.session_factory.begin() as session:
            return function(session, *args, **kwargs)

    async with get_transaction_semaphore():
        return await run_in_threadpool(call_function)

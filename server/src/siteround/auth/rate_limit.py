"""Fixed-window rate limits, stored in PostgreSQL so that all API processes share them."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from siteround.auth.hashing import compute_sha256
from siteround.auth.models import RateLimitWindow
from siteround.database import SessionFactory
from siteround.dependencies import DatabaseSession
from siteround.errors import RateLimitError

WINDOW_MINUTES = 10
MAX_ATTEMPTS_PER_CLIENT = 20
MAX_ATTEMPTS_PER_CLIENT_AND_EMAIL = 5
# Across all clients. The sign-in limit is high, so that a few clients cannot lock an admin out.
MAX_ATTEMPTS_PER_EMAIL = {"sign_in": 100, "password_reset": 5}


def delete_expired_windows(session: Session) -> None:
    expired_keys = (
        select(RateLimitWindow.key_hash)
        .where(RateLimitWindow.expires_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.key_hash.in_(expired_keys)))


def increment_attempt_count(session: Session, key_hash: str) -> int:
    expires_at = func.now() + timedelta(minutes=WINDOW_MINUTES)
    statement = (
        insert(RateLimitWindow)
        .values(key_hash=key_hash, attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=["key_hash"], set_={"attempt_count": RateLimitWindow.attempt_count + 1}
        )
    )
    return session.scalars(statement.returning(RateLimitWindow.attempt_count)).one()


class RateLimiter:
    """Limits an action per client IP address and, where one is given, per email address."""

    def __init__(self, request: Request, session: DatabaseSession) -> None:
        self._client_host = request.client.host if request.client else ""
        self._session_factory: SessionFactory = request.app.state.session_factory
        self._request_session = session

    def count_attempt(self, action: str, email: str | None = None) -> None:
        # A separate transaction keeps the count when the request's transaction rolls back.
        with self._session_factory.begin() as session:
            delete_expired_windows(session)
        with self._session_factory.begin() as session:
            for key_hash, limit in self._get_limits(action, email).items():
                if increment_attempt_count(session, key_hash) > limit:
                    raise RateLimitError(
                        "rate_limited",
                        f"The limit of {limit} attempts in {WINDOW_MINUTES} minutes is reached",
                    )

    @contextmanager
    def count_failure(self, action: str, email: str | None = None) -> Iterator[None]:
        """Count first and decrement on success, so concurrent attempts cannot exceed the limit."""
        self.count_attempt(action, email)
        yield
        for key_hash in self._get_limits(action, email):
            self._request_session.execute(
                update(RateLimitWindow)
                .where(RateLimitWindow.key_hash == key_hash)
                .values(attempt_count=RateLimitWindow.attempt_count - 1)
            )

    def _get_limits(self, action: str, email: str | None) -> dict[str, int]:
        limits = {f"client {self._client_host}": MAX_ATTEMPTS_PER_CLIENT}
        if email is not None:
            limits[f"client {self._client_host} email {email}"] = MAX_ATTEMPTS_PER_CLIENT_AND_EMAIL
            limits[f"email {email}"] = MAX_ATTEMPTS_PER_EMAIL[action]
        return {compute_sha256(f"{action} {key}"): limit for key, limit in limits.items()}


RequestRateLimiter = Annotated[RateLimiter, Depends()]

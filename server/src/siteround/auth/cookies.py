"""The console's session cookie."""

from datetime import timedelta

from fastapi import Response

from siteround.settings import Settings

SESSION_COOKIE_NAME = "siteround_session"
SESSION_COOKIE_PATH = "/admin"
SESSION_LIFETIME = timedelta(days=7)


def set_session_cookie(response: Response, token: str, settings: Settings) -> None:
    response.set_cookie(
        SESSION_COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=SESSION_COOKIE_PATH,
        secure=settings.uses_tls,
        httponly=True,
        samesite="strict",
    )


def delete_session_cookie(response: Response) -> None:
    response.delete_cookie(SESSION_COOKIE_NAME, path=SESSION_COOKIE_PATH)

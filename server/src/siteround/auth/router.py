from http import HTTPStatus

from fastapi import APIRouter, Depends, Response

from siteround.auth import service
from siteround.auth.cookies import delete_session_cookie, set_session_cookie
from siteround.auth.csrf import verify_csrf_header
from siteround.auth.dependencies import AUTH_ERRORS, CurrentAdmin, SessionCookie
from siteround.auth.rate_limit import RequestRateLimiter
from siteround.auth.schemas import (
    AdminProfile,
    PasswordResetRequest,
    PasswordTokenRequest,
    SetPasswordRequest,
    SignInRequest,
)
from siteround.dependencies import AppSettings, DatabaseSession
from siteround.errors import RateLimitError, declare_errors
from siteround.mail.dependencies import RequestLanguage
from siteround.task_queue import RequestTaskQueue

public_router = APIRouter(
    dependencies=[Depends(verify_csrf_header)], responses=declare_errors(RateLimitError)
)


@public_router.post("/session")
def sign_in(
    body: SignInRequest,
    response: Response,
    session: DatabaseSession,
    settings: AppSettings,
    rate_limiter: RequestRateLimiter,
) -> AdminProfile:
    with rate_limiter.count_failure("sign_in", body.email):
        admin = service.verify_credentials(session, body.email, body.password)
    set_session_cookie(response, service.create_admin_session(session, admin), settings)
    return service.build_admin_profile(admin)


@public_router.post("/password-reset", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    body: PasswordResetRequest,
    language: RequestLanguage,
    task_queue: RequestTaskQueue,
    rate_limiter: RequestRateLimiter,
) -> None:
    """Responds identically whether or not an admin has the email address."""
    rate_limiter.count_attempt("password_reset", body.email)
    task_queue.enqueue_task(
        "siteround.auth.tasks.send_password_reset", {"email": body.email, "language": language}
    )


@public_router.post("/password-token")
def verify_password_token(body: PasswordTokenRequest, session: DatabaseSession) -> AdminProfile:
    """Returns the owner of an invitation or reset token, without consuming it."""
    return service.build_admin_profile(service.get_password_token_owner(session, body.token))


@public_router.post("/password")
def set_password(
    body: SetPasswordRequest, response: Response, session: DatabaseSession, settings: AppSettings
) -> AdminProfile:
    """Consumes an invitation or reset token, ends the admin's other sessions, and signs in."""
    admin = service.redeem_password_token(session, body.token, body.password)
    set_session_cookie(response, service.create_admin_session(session, admin), settings)
    return service.build_admin_profile(admin)


router = APIRouter(prefix="/admin", tags=["auth"], responses=AUTH_ERRORS)
router.include_router(public_router)


@router.get("/session")
def get_admin_profile(admin: CurrentAdmin) -> AdminProfile:
    return service.build_admin_profile(admin)


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def sign_out(
    token: SessionCookie, response: Response, session: DatabaseSession, admin: CurrentAdmin
) -> None:
    service.end_admin_session(session, admin, token)
    delete_session_cookie(response)

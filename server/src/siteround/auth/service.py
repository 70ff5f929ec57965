"""Admins' passwords, sessions, invitations and password resets."""

from datetime import timedelta
from urllib.parse import urljoin

from sqlalchemy import select
from sqlalchemy.orm import Session

from siteround.audit.service import record_audit_event
from siteround.auth import member_tokens
from siteround.auth.cookies import SESSION_LIFETIME
from siteround.auth.hashing import password_hasher
from siteround.auth.models import AdminSession, PasswordToken
from siteround.auth.schemas import AdminProfile
from siteround.companies.models import IS_ACTIVE_ADMIN, Member
from siteround.errors import BadRequestError, ConflictError, UnauthorizedError
from siteround.events.service import publish_company_change
from siteround.mail.dependencies import Mailer
from siteround.mail.schemas import Language, Mail
from siteround.mail.service import render_mail
from siteround.settings import Settings

INVITATION_LIFETIME = timedelta(days=7)
PASSWORD_RESET_MINUTES = 60


class InvalidPasswordTokenError(BadRequestError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The password token is unknown, used or expired")


def find_admin_by_email(session: Session, email: str) -> Member | None:
    # The shared row lock orders a sign-in before or after a concurrent password change.
    query = select(Member).where(Member.email == email, IS_ACTIVE_ADMIN)
    return session.scalar(query.with_for_update(read=True, of=Member))


def verify_credentials(session: Session, email: str, password: str) -> Member:
    admin = find_admin_by_email(session, email)
    if admin is None or admin.password_hash is None:
        # Hashing equalizes the response time of known and unknown email addresses.
        password_hasher.hash(password)
    elif password_hasher.verify(password, admin.password_hash):
        return admin
    raise UnauthorizedError("invalid_credentials", "The email address or password is incorrect")


def create_admin_session(session: Session, admin: Member) -> str:
    return member_tokens.create_token(session, AdminSession, admin, SESSION_LIFETIME)


def end_admin_session(session: Session, admin: Member, token: str) -> None:
    member_tokens.delete_token(session, AdminSession, token)
    # Open WebSockets authenticate again on a company event.
    publish_company_change(session, admin.company_id)


def build_admin_profile(admin: Member) -> AdminProfile:
    return AdminProfile(
        member_id=admin.id, name=admin.name, email=admin.email, company_name=admin.company.name
    )


def set_password(session: Session, member: Member, password: str | None) -> None:
    """Replace or remove the password, and end the member's sessions and password tokens."""
    member.password_hash = None if password is None else password_hasher.hash(password)
    session.flush()
    member_tokens.delete_member_tokens(session, AdminSession, member)
    member_tokens.delete_member_tokens(session, PasswordToken, member)


def get_password_token_owner(session: Session, token: str) -> Member:
    admin = member_tokens.find_admin_by_token(session, PasswordToken, token)
    if admin is None:
        raise InvalidPasswordTokenError
    return admin


def redeem_password_token(session: Session, token: str, password: str) -> Member:
    admin = get_password_token_owner(session, token)
    if not member_tokens.delete_token(session, PasswordToken, token):
        raise InvalidPasswordTokenError
    set_password(session, admin, password)
    record_audit_event(session, admin.company_id, admin, "password_set", admin.name)
    publish_company_change(session, admin.company_id)
    return admin


def build_password_url(page: str, token: str, settings: Settings) -> str:
    # Browsers do not send a URL's fragment, so the token reaches no access log.
    return urljoin(settings.public_url, f"/console/{page}#{token}")


def create_invitation_url(session: Session, admin: Member, settings: Settings) -> str:
    token = member_tokens.create_token(session, PasswordToken, admin, INVITATION_LIFETIME)
    return build_password_url("invitation", token, settings)


def needs_invitation(member: Member) -> bool:
    return member.role == "admin" and member.email is not None and member.password_hash is None


def send_invitation(
    session: Session, member: Member, actor: Member, mailer: Mailer, settings: Settings
) -> None:
    if not needs_invitation(member):
        raise ConflictError(
            "invitation_not_needed", f"Member {member.id} has no pending invitation"
        )
    url = create_invitation_url(session, member, settings)
    mailer.enqueue_mail("invitation", member, url=url, day_count=INVITATION_LIFETIME.days)
    record_audit_event(session, member.company_id, actor, "invitation_sent", member.name)


def create_password_reset_mail(
    session: Session, email: str, language: Language, settings: Settings
) -> Mail | None:
    """Return None when no admin has the address `email`."""
    admin = find_admin_by_email(session, email)
    if admin is None:
        return None
    lifetime = timedelta(minutes=PASSWORD_RESET_MINUTES)
    token = member_tokens.create_token(session, PasswordToken, admin, lifetime)
    url = build_password_url("reset-password", token, settings)
    return render_mail(
        "password_reset", language, admin, url=url, minute_count=PASSWORD_RESET_MINUTES
    )

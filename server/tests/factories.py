from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fastapi.testclient import TestClient

from siteround.auth.cookies import SESSION_COOKIE_NAME
from siteround.auth.csrf import CSRF_HEADER
from siteround.auth.hashing import password_hasher
from siteround.auth.service import create_admin_session
from siteround.auth.tokens import encode_access_token
from siteround.companies.models import Company, Member
from siteround.devices import link_codes
from siteround.devices.models import Device

ADMIN_PASSWORD = "correct-test-password"
ADMIN_PASSWORD_HASH = password_hasher.hash(ADMIN_PASSWORD)
CONSOLE_HEADERS = {CSRF_HEADER: "XMLHttpRequest", "Origin": "http://testserver"}


class Factory:
    """Creates committed rows with valid defaults."""

    def __init__(self, app, session):
        self.app = app
        self.session = session
        self.settings = app.state.settings

    def save_row(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_company(self, **overrides):
        defaults = {
            "name": "Test Company",
            "seats_allowed": 5,
            "contract_end_date": datetime.now(UTC).date() + timedelta(days=365),
        }
        return self.save_row(Company(**defaults | overrides))

    def create_member(self, company=None, **overrides):
        defaults = {"company": company or self.create_company(), "name": "Test Member"}
        return self.save_row(Member(**defaults | overrides))

    def create_device(self, member=None, **overrides):
        defaults = {
            "member": member or self.create_member(),
            "name": "Test phone",
            "token_expires_at": datetime.now(UTC) + timedelta(days=30),
        }
        return self.save_row(Device(**defaults | overrides))

    def build_auth_headers(self, device):
        return {"Authorization": f"Bearer {encode_access_token(device, self.settings)}"}

    def create_link_code(self, member=None, code=None, **options):
        link_code = link_codes.create_link_code(
            self.session,
            member or self.create_member(),
            code or link_codes.generate_code(),
            self.settings,
            **options,
        )
        self.session.commit()
        return link_code

    def create_admin(self, company=None, **overrides):
        defaults = {
            "name": "Test Admin",
            "role": "admin",
            "email": f"{uuid4().hex}@example.com",
            "password_hash": ADMIN_PASSWORD_HASH,
        }
        return self.create_member(company, **defaults | overrides)

    def build_admin_headers(self, admin):
        """Return the headers that the console sends in a new session of `admin`."""
        token = create_admin_session(self.session, admin)
        self.session.commit()
        return CONSOLE_HEADERS | {"Cookie": f"{SESSION_COOKIE_NAME}={token}"}

    def create_admin_client(self, admin=None):
        return TestClient(self.app, headers=self.build_admin_headers(admin or self.create_admin()))

    def create_console_client(self):
        """Return a client that is not signed in, and stores the cookies that it receives."""
        return TestClient(self.app, headers=CONSOLE_HEADERS)

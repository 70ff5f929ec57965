from datetime import UTC, datetime, timedelta

from siteround.auth.tokens import encode_access_token
from siteround.companies.models import Company, Member
from siteround.devices.models import Device


class Factory:
    """Creates committed rows with valid defaults."""

    def __init__(self, session, settings):
        self.session = session
        self.settings = settings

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

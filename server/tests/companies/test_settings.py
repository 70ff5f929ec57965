from datetime import date

import pytest

from tests.companies.requests import put_settings
from tests.responses import get_error


def test_settings_change_the_scope_of_devices(admin_client, admin, client, factory):
    headers = factory.build_auth_headers(factory.create_device(admin))

    put_settings(admin_client, allowsMedia=False, exportAudience="nobody", maxStopsPerJob=3)

    assert client.get("/company", headers=headers).json()["scope"] == {
        "import": True,
        "export": False,
        "share": True,
        "media": False,
        "maxStopsPerJob": 3,
    }


@pytest.mark.parametrize(
    "overrides",
    [
        {"maxStopsPerJob": 0},
        {"maxStopsPerJob": 1001},
        {"travelTimeFactor": 0.4},
        {"travelTimeFactor": 3.1},
        {"exportAudience": "members"},
    ],
)
def test_settings_outside_their_range_are_refused(admin_client, overrides):
    assert get_error(put_settings(admin_client, **overrides)) == (422, "invalid_request")


def test_admin_cannot_change_the_contract_or_seats(factory):
    admin = factory.create_admin(factory.create_company(contract_end_date=date(2020, 1, 1)))
    admin_client = factory.create_admin_client(admin)

    company = put_settings(admin_client, seatsAllowed=99, contractEndDate="2099-01-01").json()

    assert (company["seatsAllowed"], company["contractEndDate"]) == (5, "2020-01-01")


def test_settings_do_not_affect_another_company(admin_client, factory):
    put_settings(factory.create_admin_client(), maxStopsPerJob=3)

    assert admin_client.get("/admin/company").json()["settings"]["maxStopsPerJob"] == 200

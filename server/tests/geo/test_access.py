import pytest

from tests.geo.support import BULEVARDI_8, KAIVOKATU_1

EMPTY_BODY = {"queries": [], "points": []}
PATHS = ["/geocode", "/nearby", "/matrix", "/route"]


@pytest.mark.parametrize("path", PATHS)
def test_device_route_requires_a_token(client, path):
    assert client.post(path, json=EMPTY_BODY).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_device_route_requires_a_valid_contract(client, factory, path):
    member = factory.create_member(factory.create_company(is_suspended=True))
    headers = factory.build_auth_headers(factory.create_device(member))

    response = client.post(path, json=EMPTY_BODY, headers=headers)

    assert (response.status_code, response.json()["code"]) == (403, "contract_inactive")


@pytest.mark.parametrize("path", PATHS)
def test_admin_route_refuses_a_device_token(device_client, path):
    assert device_client.post(f"/admin{path}", json=EMPTY_BODY).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_admin_route_answers_like_the_device_route(
    helsinki_region, routing_client, factory, admin, path
):
    body = {"queries": ["Bulevardi 8"], "near": KAIVOKATU_1, "points": [KAIVOKATU_1, BULEVARDI_8]}
    expected = routing_client.post(path, json=body).raise_for_status().json()

    response = routing_client.post(
        f"/admin{path}", json=body, headers=factory.build_admin_headers(admin)
    )

    assert response.json() == expected


@pytest.mark.parametrize(
    ("path", "body", "expected_message"),
    [
        ("/geocode", {"queries": ["a"] * 501}, "at most 500 items"),
        ("/matrix", {"points": [KAIVOKATU_1] * 1003}, "at most 1002 items"),
        ("/route", {"points": [KAIVOKATU_1] * 1003}, "at most 1002 items"),
        ("/matrix", {"points": [{"lat": 126.978, "lng": 37.5665}]}, "less than or equal to 90"),
    ],
)
def test_request_past_a_limit_is_refused_with_the_limit(
    device_client, path, body, expected_message
):
    response = device_client.post(path, json=body)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]

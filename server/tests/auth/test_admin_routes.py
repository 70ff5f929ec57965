"""Checks that apply to every /admin operation in the OpenAPI description."""

import re
from uuid import UUID

import pytest

from siteround.auth.csrf import CSRF_HEADER
from siteround.main import create_unconfigured_app
from tests.responses import get_error

ADMIN_OPERATIONS = [
    (method.upper(), re.sub(r"\{[^}]+\}", str(UUID(int=0)), path))
    for path, operations in create_unconfigured_app().openapi()["paths"].items()
    if path.startswith("/admin")
    for method in operations
]
PUBLIC_OPERATIONS = [
    ("POST", "/admin/session"),
    ("POST", "/admin/password-reset"),
    ("POST", "/admin/password-token"),
    ("POST", "/admin/password"),
]
PROTECTED_OPERATIONS = [
    operation for operation in ADMIN_OPERATIONS if operation not in PUBLIC_OPERATIONS
]
WRITE_OPERATIONS = [(method, path) for method, path in ADMIN_OPERATIONS if method != "GET"]


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_admin_route_refuses_an_anonymous_caller(console_client, method, path):
    assert get_error(console_client.request(method, path)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_admin_route_refuses_the_device_token_of_an_admin(
    console_client, factory, admin, method, path
):
    headers = factory.build_auth_headers(factory.create_device(admin))
    headers["Cookie"] = headers["Authorization"].replace("Bearer ", "siteround_session=")

    assert get_error(console_client.request(method, path, headers=headers)) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), WRITE_OPERATIONS)
def test_admin_write_requires_the_csrf_header(admin_client, method, path):
    del admin_client.headers[CSRF_HEADER]

    assert get_error(admin_client.request(method, path)) == (403, "csrf_failed")


def test_cors_preflight_is_denied(client):
    headers = {"Origin": "https://other.example", "Access-Control-Request-Method": "POST"}

    response = client.options("/admin/members", headers=headers)

    assert "access-control-allow-origin" not in response.headers

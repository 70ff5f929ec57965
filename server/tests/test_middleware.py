import asyncio

import pytest
from fastapi.testclient import TestClient
from httpx2 import ASGITransport, AsyncClient

from siteround.main import create_app
from tests.responses import get_error

MEGABYTE = 1024 * 1024


def post_chunks(app, headers):
    """Offer a body of 100 chunks of 1 MB. Return the response and the number of chunks read."""
    read_chunk_count = 0

    async def generate_chunks():
        nonlocal read_chunk_count
        while read_chunk_count < 100:
            read_chunk_count += 1
            yield b" " * MEGABYTE

    client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
    response = asyncio.run(client.post("/link", content=generate_chunks(), headers=headers))
    return response, read_chunk_count


def test_oversized_content_length_is_refused_before_the_body_is_read(app):
    response, read_chunk_count = post_chunks(app, {"Content-Length": str(100 * MEGABYTE)})

    assert (response.status_code, read_chunk_count) == (413, 0)


def test_chunked_body_is_refused_at_the_chunk_that_exceeds_the_limit(app):
    response, read_chunk_count = post_chunks(app, {})

    assert (response.status_code, read_chunk_count) == (413, 9)


def test_refusal_names_the_limit(client):
    response = client.post("/link", content=b" " * (8 * MEGABYTE + 1))

    assert response.json()["message"] == "The request body exceeds the limit of 8 MB"


def test_body_of_exactly_8_mb_reaches_the_route(client):
    body = b'{"code": "ABCD2345", "deviceName": "Van 4"}'.ljust(8 * MEGABYTE)

    response = client.post("/link", content=body, headers={"Content-Type": "application/json"})

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize("path", ["/health", "/company", "/unknown"])
def test_responses_have_security_headers(client, path):
    headers = client.get(path).headers

    assert headers["x-content-type-options"] == "nosniff"
    assert headers["cache-control"] == "no-store"
    assert headers["content-security-policy"].startswith("default-src 'self';")


@pytest.mark.parametrize(("scheme", "expected"), [("http", None), ("https", "max-age=31536000")])
def test_hsts_follows_the_scheme_of_public_url(settings, scheme, expected):
    app = create_app(settings.model_copy(update={"public_url": f"{scheme}://siteround.example"}))

    assert TestClient(app).get("/unknown").headers.get("strict-transport-security") == expected

import asyncio

from httpx2 import ASGITransport, AsyncClient


def test_more_concurrent_requests_than_threads_and_connections_all_succeed(app, factory):
    headers = factory.build_auth_headers(factory.create_device())
    client = AsyncClient(transport=ASGITransport(app), base_url="http://testserver")

    async def send_requests():
        return await asyncio.gather(*(client.get("/company", headers=headers) for _ in range(100)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}

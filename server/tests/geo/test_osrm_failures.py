import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
from anyio.to_thread import current_default_thread_limiter

from tests.geo.support import BULEVARDI_8, KAIVOKATU_1, find_free_port

pytestmark = pytest.mark.parametrize("path", ["/matrix", "/route"])

BODY = {"points": [KAIVOKATU_1, BULEVARDI_8]}


@pytest.fixture
def listening_socket():
    """Accepts TCP connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        server.settimeout(30)
        yield server


@pytest.fixture
def unresponsive_osrm_client(create_routing_client, listening_socket):
    return create_routing_client(f"http://127.0.0.1:{listening_socket.getsockname()[1]}")


def test_stopped_osrm_gives_503(create_routing_client, path):
    client = create_routing_client(f"http://127.0.0.1:{find_free_port()}")

    response = client.post(path, json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")


def test_unresponsive_osrm_gives_503(unresponsive_osrm_client, path):
    response = unresponsive_osrm_client.post(path, json=BODY)

    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")


def test_no_database_connection_is_held_while_waiting_for_osrm(
    unresponsive_osrm_client, listening_socket, app, path
):
    with ThreadPoolExecutor() as executor:
        executor.submit(unresponsive_osrm_client.post, path, json=BODY)
        osrm_connection, _ = listening_socket.accept()
        with osrm_connection:
            database_connection_count = app.state.engine.pool.checkedout()

    assert database_connection_count == 0


def test_sync_is_answered_while_a_request_waits_for_osrm(
    unresponsive_osrm_client, listening_socket, monkeypatch, path
):
    client = unresponsive_osrm_client
    monkeypatch.setattr("siteround.geo.routing.osrm.BASE_TIMEOUT_S", 30)
    monkeypatch.setattr("siteround.transactions.MAX_CONCURRENT_TRANSACTIONS", 1)
    client.portal.call(current_default_thread_limiter).total_tokens = 1

    with ThreadPoolExecutor() as executor:
        routing_request = executor.submit(client.post, path, json=BODY)
        osrm_connection, _ = listening_socket.accept()
        with osrm_connection:
            response = client.post("/sync", json={"items": []})

            assert (response.status_code, routing_request.running()) == (200, True)

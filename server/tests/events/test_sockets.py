from datetime import UTC, datetime

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from siteround.events.service import publish_company_change
from tests.job_support import build_entry, build_patch, create_id

COMPANY_EVENT = {"type": "company"}


def commit_company_change(session, company):
    publish_company_change(session, company.id)
    session.commit()


def build_job_event(phone, job, revision=1):
    return {
        "type": "job",
        "memberId": str(phone.member.id),
        "jobId": job["id"],
        "revision": revision,
    }


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_a_job_event_reaches_the_other_phone_of_its_member(phone, second_phone):
    with second_phone.subscribe_to_events() as socket:
        job = phone.create_job()

        assert socket.receive_json() == build_job_event(phone, job)


def test_the_authorization_header_replaces_the_first_message(client, phone, second_phone):
    with client.websocket_connect("/events", headers=second_phone.headers) as socket:
        socket.receive_json()

        job = phone.create_job()

        assert socket.receive_json() == build_job_event(phone, job)


def test_the_first_message_needs_no_installation_id(client, phone):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": phone.subscription_request["accessToken"]})

        assert socket.receive_json() == {"type": "resync"}


def test_the_writer_receives_no_job_event(phone, session):
    with phone.subscribe_to_events() as socket:
        phone.create_job()
        commit_company_change(session, phone.company)

        assert socket.receive_json() == COMPANY_EVENT


def test_a_foreign_phone_receives_no_job_event(phone, foreign_phone, session):
    with foreign_phone.subscribe_to_events() as socket:
        phone.create_job()
        commit_company_change(session, foreign_phone.company)

        assert socket.receive_json() == COMPANY_EVENT


def test_a_rejected_item_publishes_no_event(phone, second_phone, session):
    with second_phone.subscribe_to_events() as socket:
        job = phone.create_job()
        socket.receive_json()
        entries = [build_entry(job["stops"][0]) for _ in range(6)]

        phone.push_item(build_patch(job, savedEntries=entries))
        commit_company_change(session, phone.company)

        assert socket.receive_json() == COMPANY_EVENT


def test_the_console_receives_the_job_events_of_its_company_only(
    client, factory, phone, create_phone
):
    headers = factory.build_admin_headers(factory.create_admin(phone.company))
    with client.websocket_connect("/admin/events", headers=headers) as socket:
        socket.receive_json()

        create_phone().create_job()
        job = phone.create_job()

        assert socket.receive_json() == build_job_event(phone, job)


def test_the_console_socket_refuses_a_device_token(client, phone):
    headers = phone.headers | {"Origin": "http://testserver"}
    with client.websocket_connect("/admin/events", headers=headers) as socket:
        assert receive_close_code(socket) == 4401


def test_revoking_a_device_closes_its_socket(phone, session):
    with phone.subscribe_to_events() as socket:
        phone.device.revoked_at = datetime.now(UTC)
        commit_company_change(session, phone.company)

        assert receive_close_code(socket) == 4401


def test_an_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": "invalid", "installationId": create_id()})

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", [{"text": "{"}, {"text": "{}"}, {"bytes": b"{}"}])
def test_a_malformed_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send({"type": "websocket.receive"} | message)

        assert receive_close_code(socket) == 4400


def test_an_open_socket_holds_no_database_connection(app, phone):
    with phone.subscribe_to_events():
        assert app.state.engine.pool.checkedout() == 0


def test_events_resume_with_a_resync_after_the_listener_reconnects(phone, session):
    with phone.subscribe_to_events() as socket:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

        assert socket.receive_json() == {"type": "resync"}
        commit_company_change(session, phone.company)
        assert socket.receive_json() == COMPANY_EVENT

from tests.companies.requests import post_member
from tests.responses import get_error


def test_request_saves_nothing_when_the_broker_is_unavailable(admin_client, tmp_path, monkeypatch):
    monkeypatch.setenv("CELERY_BROKER_URL", f"redis+socket://{tmp_path}/absent")

    response = post_member(admin_client, role="admin")

    assert get_error(response) == (503, "queue_unavailable")
    assert len(admin_client.get("/admin/members").json()) == 1

"""Sends generated valid and invalid requests to every operation of the OpenAPI description.

The default run is short. For a longer one, which adds boundary values and invalid credentials:
FUZZ_EXAMPLE_COUNT=300 FUZZ_SEED=7 pytest tests/test_openapi_conformance.py
"""

import os
import socket
from threading import Thread
from uuid import UUID

import hypothesis
import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, strategies
from sqlalchemy import delete

from siteround.auth.models import RateLimitWindow
from siteround.dispatch.models import Dispatch
from siteround.main import create_unconfigured_app
from tests.job_support import Phone, build_media, build_stop

IS_LONG_RUN = "FUZZ_EXAMPLE_COUNT" in os.environ
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10))
SEED = int(os.environ.get("FUZZ_SEED", 1))

# Random ids would end at a 404. Every table has a row with STORED_ID, except media.
STORED_ID, MEDIA_ID, UNKNOWN_ID = (str(UUID(int=number, version=4)) for number in range(3))
schemathesis.openapi.format("uuid", strategies.sampled_from([STORED_ID, MEDIA_ID, UNKNOWN_ID]))

CHECK_NAMES = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "checks": {"enabled": False} | {name: {"enabled": True} for name in CHECK_NAMES},
        "generation": {"with-security-parameters": IS_LONG_RUN},
        "phases": {"coverage": {"enabled": IS_LONG_RUN}},
    }
)


def build_api_description():
    """The API ignores unknown properties, and generating them would take most of the run."""
    description = create_unconfigured_app().openapi()
    for model in description["components"]["schemas"].values():
        if "properties" in model:
            model["additionalProperties"] = False
    return description


schema = schemathesis.openapi.from_dict(build_api_description(), config=config)


@pytest.fixture
def member(app, factory, admin):
    """A member of the admin's company who has one of each resource."""
    row_id = UUID(STORED_ID)
    member = factory.create_member(admin.company, id=row_id, role="admin", email="a@example.com")
    factory.create_device(member, id=row_id)
    factory.create_link_code(member).id = row_id
    factory.save_row(Dispatch(id=row_id, company_id=admin.company_id, state="ready", request={}))
    stop = build_stop(id=STORED_ID)
    stop["media"] = [build_media(stop, id=MEDIA_ID)]
    phone = Phone(factory.create_console_client(), factory, member)
    phone.create_job(id=STORED_ID, stops=[stop])
    phone.upload_file(stop["media"][0]).raise_for_status()
    return member


@pytest.fixture
def api_url(app, helsinki_region, helsinki_osrm_url):
    app.state.settings.osrm_url = helsinki_osrm_url
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT, database=None, deadline=None, suppress_health_check=HealthCheck
)
def test_response_is_declared_and_not_a_server_error(case, api_url, factory, admin, member):
    # An earlier case can have ended a session or reached a rate limit.
    factory.session.execute(delete(RateLimitWindow))
    if case.path.startswith("/admin"):
        headers = factory.build_admin_headers(admin)
    else:
        headers = factory.build_auth_headers(factory.create_device(member))

    case.call_and_validate(base_url=api_url, headers=headers)

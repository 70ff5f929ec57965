"""Builders of job documents and outbox items, and a client that acts as one phone."""

from contextlib import contextmanager
from uuid import uuid4

from siteround.auth.tokens import encode_access_token

INSTANT = "2027-01-08T09:00:00.000Z"
PLACE = {"label": "Depot", "address": "Kaivokatu 1, Helsinki", "lat": 60.171, "lng": 24.941}
JPEG_BYTES = b"\xff\xd8\xff\xe0 photo \xff\xd9"
M4A_BYTES = b"\x00\x00\x00\x10ftypM4A \x00\x00\x00\x00"


def create_id():
    return str(uuid4())


def build_entry(stop, **overrides):
    defaults = {"dwellMin": 10, "note": "Gate code 1234", "createdAt": INSTANT}
    return {"id": create_id(), "stopId": stop["id"]} | defaults | overrides


def build_media(stop, **overrides):
    defaults = {"kind": "photo", "durationS": None, "createdAt": INSTANT}
    return {"id": create_id(), "stopId": stop["id"]} | defaults | overrides


def build_stop(seq=0, **overrides):
    return {
        "id": create_id(),
        "place": PLACE | {"label": f"Stop {seq + 1}"},
        "seq": seq,
        "windowStart": None,
        "windowEnd": None,
        "status": "pending",
        "statusAt": None,
        "statusReason": None,
        "arrivedAt": None,
        "withdrawnAt": None,
        "travelDurationS": 60,
        "travelDistanceM": 500,
        "legPolyline": None,
        "entries": [],
        "media": [],
    } | overrides


def build_job(stop_count=2, **overrides):
    return {
        "id": create_id(),
        "name": "Monday round",
        "date": "2027-01-08",
        "departureTime": "08:30",
        "start": PLACE,
        "endMode": "start",
        "end": None,
        "endLeg": None,
        "defaultDwellMin": 15,
        "manualOrder": False,
        "state": "planned",
        "stateBeforeArchive": None,
        "pinnedStopId": None,
        "shared": False,
        "sharedFrom": None,
        "returnedAt": None,
        "totalDistanceM": None,
        "totalDurationS": None,
        "stops": [build_stop(seq) for seq in range(stop_count)],
    } | overrides


def build_item(op, job, /, **payload):
    return {"id": create_id(), "op": op, "payload": {"jobId": job["id"]} | payload}


def build_put(job, base_revision=0, **payload):
    return build_item("job.put", job, baseRevision=base_revision, job=job, **payload)


def build_patch(job, base_revision=1, **changes):
    return build_item("job.patch", job, baseRevision=base_revision, changes=changes)


def build_status_patch(job, stop_index=0, status="done", base_revision=1):
    stop_id = job["stops"][stop_index]["id"]
    change = {"id": stop_id, "status": status, "statusAt": INSTANT, "arrivedAt": INSTANT}
    return build_patch(job, base_revision, changedStops=[change])


def get_statuses(job):
    return [stop["status"] for stop in job["stops"]]


def get_labels(job):
    return [stop["place"]["label"] for stop in job["stops"]]


class Phone:
    def __init__(self, client, factory, member=None, name="Test phone"):
        self.client = client
        self.device = factory.create_device(member, name=name)
        self.member = self.device.member
        self.company = self.member.company
        self.installation_id = create_id()
        self.headers = factory.build_auth_headers(self.device)
        self.subscription_request = {
            "accessToken": encode_access_token(self.device, factory.settings),
            "installationId": self.installation_id,
        }

    def post_items(self, *items, **fields):
        body = {"installationId": self.installation_id, "items": items} | fields
        return self.client.post("/sync", json=body, headers=self.headers)

    def push_items(self, *items):
        return self.post_items(*items).raise_for_status().json()["results"]

    def push_item(self, item):
        return self.push_items(item)[0]

    def create_job(self, job=None, **overrides):
        job = job or build_job(**overrides)
        assert self.push_item(build_put(job))["status"] == "accepted"
        return job

    def create_job_with_media(self, kind="photo"):
        job = build_job()
        media = build_media(job["stops"][0], kind=kind)
        job["stops"][0]["media"] = [media]
        return self.create_job(job), media

    def get_path(self, path):
        return self.client.get(path, headers=self.headers)

    def get_job_versions(self):
        return self.get_path("/jobs").json()["jobs"]

    def get_snapshot(self, job):
        return self.get_path(f"/jobs/{job['id']}").raise_for_status().json()

    def get_job(self, job):
        return self.get_snapshot(job)["job"]

    def get_only_job(self):
        [version] = self.get_job_versions()
        return self.get_job(version)

    def upload_file(self, media, content=JPEG_BYTES):
        files = {"file": ("upload", content)}
        return self.client.put(f"/media/{media['id']}", files=files, headers=self.headers)

    @contextmanager
    def subscribe_to_events(self):
        with self.client.websocket_connect("/events") as socket:
            socket.send_json(self.subscription_request)
            assert socket.receive_json() == {"type": "resync"}
            yield socket

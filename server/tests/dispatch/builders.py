from tests.job_support import PLACE, create_id


def build_dispatch_stop(**overrides):
    defaults = {"dwellMin": 10, "windowStart": None, "windowEnd": None}
    return {"lat": 60.168, "lng": 24.945} | defaults | overrides


def build_dispatch_request(stops, member_count=2, **overrides):
    return {
        "memberIds": [create_id() for _ in range(member_count)],
        "start": PLACE,
        "returnsToStart": True,
        "departureTime": "08:00",
        "latestFinishTime": "16:00",
        "stops": stops,
    } | overrides

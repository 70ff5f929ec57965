import asyncio
from uuid import uuid4

from siteround.events.hub import MAX_PENDING_EVENTS, Subscription
from siteround.events.schemas import JobEvent, ResyncEvent


def collect_pending_events(events):
    subscription = Subscription(installation_id=None)
    for event in events:
        subscription.add_event(event)
    return asyncio.run(subscription.wait_for_events())


def test_only_the_latest_pending_event_of_a_job_is_sent():
    ids = {"member_id": uuid4(), "job_id": uuid4()}

    events = collect_pending_events([JobEvent(**ids, revision=1), JobEvent(**ids, revision=2)])

    assert events == [JobEvent(**ids, revision=2)]


def test_a_resync_replaces_too_many_pending_events():
    events = collect_pending_events(
        JobEvent(member_id=uuid4(), job_id=uuid4(), revision=1)
        for _ in range(MAX_PENDING_EVENTS + 1)
    )

    assert events == [ResyncEvent()]

"""Receives PostgreSQL notifications, and routes them to the sockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from siteround.events.schemas import ChangeEvent, JobEvent, Notification, ResyncEvent
from siteround.events.service import CHANNEL

RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_EVENTS = 1000

logger = logging.getLogger(__name__)

type Topic = tuple[str, UUID | None]

EVERYONE: Topic = ("everyone", None)


class Subscription:
    """The events that one socket has yet to send. A newer event replaces an older equivalent."""

    def __init__(self, installation_id: UUID | None) -> None:
        self.installation_id = installation_id
        self._pending_events: dict[object, ChangeEvent] = {}
        self._has_events = asyncio.Event()

    def add_event(self, event: ChangeEvent) -> None:
        if len(self._pending_events) >= MAX_PENDING_EVENTS:
            self._pending_events.clear()
            event = ResyncEvent()
        key = (event.member_id, event.job_id) if isinstance(event, JobEvent) else event.type
        self._pending_events[key] = event
        self._has_events.set()

    async def wait_for_events(self) -> list[ChangeEvent]:
        await self._has_events.wait()
        self._has_events.clear()
        events = list(self._pending_events.values())
        self._pending_events.clear()
        return events


def get_topics(notification: Notification) -> list[Topic]:
    event = notification.event
    if isinstance(event, JobEvent):
        return [("member_jobs", event.member_id), ("company_jobs", notification.company_id)]
    return [("company", notification.company_id) if notification.company_id else EVERYONE]


class EventHub:
    def __init__(self) -> None:
        self._subscriptions_by_topic: dict[Topic, set[Subscription]] = defaultdict(set)
        self._is_listening = False

    @contextmanager
    def subscribe(
        self, company_id: UUID, member_id: UUID | None = None, installation_id: UUID | None = None
    ) -> Iterator[Subscription]:
        """Follow a company and the jobs of `member_id`, or of every member when it is None.

        The first event is a resync, and no change after it is missed.
        """
        subscription = Subscription(installation_id)
        if self._is_listening:
            subscription.add_event(ResyncEvent())
        jobs_topic = ("member_jobs", member_id) if member_id else ("company_jobs", company_id)
        topics = [EVERYONE, ("company", company_id), jobs_topic]
        for topic in topics:
            self._subscriptions_by_topic[topic].add(subscription)
        try:
            yield subscription
        finally:
            for topic in topics:
                self._subscriptions_by_topic[topic].remove(subscription)
                if not self._subscriptions_by_topic[topic]:
                    del self._subscriptions_by_topic[topic]

    def deliver_notification(self, notification: Notification) -> None:
        writer_id = notification.installation_id
        for topic in get_topics(notification):
            for subscription in self._subscriptions_by_topic.get(topic, ()):
                if writer_id is None or writer_id != subscription.installation_id:
                    subscription.add_event(notification.event)

    async def listen_until_cancelled(self, database_url: str) -> None:
        while True:
            try:
                await self._listen_on_new_connection(database_url)
            except (psycopg.Error, ValidationError) as error:
                logger.warning("The event listener reconnects after %s", type(error).__name__)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_on_new_connection(self, database_url: str) -> None:
        # Keepalives detect a dead peer, which an idle listener would otherwise never notice.
        async with await psycopg.AsyncConnection.connect(
            database_url,
            autocommit=True,
            connect_timeout=10,
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            self.deliver_notification(Notification(event=ResyncEvent()))
            async for message in connection.notifies():
                self.deliver_notification(Notification.model_validate_json(message.payload))

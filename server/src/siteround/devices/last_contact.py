from datetime import UTC, datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from siteround.devices.models import Device

LAST_CONTACT_RESOLUTION = timedelta(minutes=1)


def record_last_contact(session: Session, device: Device) -> None:
    """Write at most once per LAST_CONTACT_RESOLUTION, and never wait for a concurrent request."""
    now = datetime.now(UTC)
    if now - device.last_contact_at < LAST_CONTACT_RESOLUTION:
        return
    unlocked_id = (
        select(Device.id)
        .where(Device.id == device.id)
        .with_for_update(key_share=True, skip_locked=True)
    )
    session.execute(update(Device).where(Device.id.in_(unlocked_id)).values(last_contact_at=now))

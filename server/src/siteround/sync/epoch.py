"""The server epoch, which tells phones that the database was restored from a backup.

An epoch is the time of the restore in milliseconds, and every later revision exceeds it. No new
revision can therefore equal one that a phone received between the backup and the restore.
"""

import time

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from siteround.errors import ConflictError
from siteround.events.service import publish_resync
from siteround.sync.models import Epoch

CURRENT_EPOCH = select(func.coalesce(func.max(Epoch.value), 0)).scalar_subquery()


def get_epoch(session: Session) -> int:
    epoch: int = session.scalars(select(CURRENT_EPOCH)).one()
    return epoch


def check_epoch(server_epoch: int, client_epoch: int | None) -> None:
    if client_epoch not in (None, server_epoch):
        raise ConflictError("epoch_changed", f"epoch must be {server_epoch}, got {client_epoch}")


def advance_epoch(session: Session) -> int:
    value = max(time.time_ns() // 1_000_000, get_epoch(session) + 1)
    session.add(Epoch(value=value))
    publish_resync(session)
    return value

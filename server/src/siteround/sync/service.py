"""Applies a batch of outbox items, each exactly once."""

from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from siteround.devices.models import Device
from siteround.errors import ApiError
from siteround.jobs.revisions import WriteContext, lock_jobs_for_writing
from siteround.jobs.service import load_snapshot
from siteround.sync.epoch import check_epoch
from siteround.sync.errors import WHOLE_JOB_REQUIRED, InvalidChangeError, NewerServerCopyError
from siteround.sync.models import AppliedItem
from siteround.sync.operations import apply_operation
from siteround.sync.schemas import (
    AcceptedResult,
    ConflictResult,
    InvalidItem,
    ItemResult,
    OutboxItem,
    RejectedResult,
    SyncRequest,
    SyncResponse,
)

ITEM_ADAPTER: TypeAdapter[OutboxItem] = TypeAdapter(OutboxItem)

# Every status change runs these statements, so they are built only once.
SELECT_APPLIED_ITEMS = select(AppliedItem.id, AppliedItem.revision).where(
    AppliedItem.member_id == bindparam("member_id"), AppliedItem.id.in_(bindparam("item_ids"))
)
INSERT_APPLIED_ITEM = insert(AppliedItem)


def validate_item(item: OutboxItem | InvalidItem) -> OutboxItem:
    """Validate an invalid item again, because the request's union discards the reason."""
    if not isinstance(item, InvalidItem):
        return item
    try:
        return ITEM_ADAPTER.validate_python(dict(item))
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        field_path = ".".join(str(segment) for segment in detail["loc"][1:]) or "op"
        raise InvalidChangeError(f"{field_path}: {detail['msg']}") from error


class Batch:
    """The items of one request, in order."""

    def __init__(self, context: WriteContext, item_ids: list[UUID]) -> None:
        self.context = context
        applied_items = context.session.execute(
            SELECT_APPLIED_ITEMS, {"member_id": context.owner.id, "item_ids": item_ids}
        )
        self.revisions_by_item_id = {item.id: item.revision for item in applied_items}
        # The phone must act on these results first, so they also answer the job's later items.
        self.blocking_results_by_job_id: dict[UUID, ItemResult] = {}

    def process_item(self, item: OutboxItem | InvalidItem) -> ItemResult:
        if item.id in self.revisions_by_item_id:
            return self._build_accepted_result(item.id)
        try:
            return self._process_new_item(validate_item(item))
        except ApiError as error:
            result = RejectedResult(
                id=item.id, status="rejected", code=error.code, message=error.message
            )
            if error.code == WHOLE_JOB_REQUIRED:
                self.blocking_results_by_job_id[item.payload.job_id] = result
            return result

    def _process_new_item(self, item: OutboxItem) -> ItemResult:
        session = self.context.session
        job_id = item.payload.job_id
        if job_id in self.blocking_results_by_job_id:
            return self.blocking_results_by_job_id[job_id].model_copy(update={"id": item.id})
        try:
            with session.begin_nested():
                revision = apply_operation(self.context, item)
        except NewerServerCopyError as error:
            result = ConflictResult(id=item.id, status="conflict", server_copy=None)
            self.blocking_results_by_job_id[job_id] = result
            return result.model_copy(update={"server_copy": load_snapshot(session, error.job)})
        row = {"member_id": self.context.owner.id, "id": item.id, "revision": revision}
        session.connection().execute(INSERT_APPLIED_ITEM, row)
        self.revisions_by_item_id[item.id] = revision
        return self._build_accepted_result(item.id)

    def _build_accepted_result(self, item_id: UUID) -> AcceptedResult:
        revision = self.revisions_by_item_id[item_id]
        return AcceptedResult(id=item_id, status="accepted", revision=revision)


def apply_items(session: Session, device: Device, request: SyncRequest) -> SyncResponse:
    installation_id = request.installation_id or device.id
    context = lock_jobs_for_writing(session, device.member, device.name, installation_id)
    check_epoch(context.epoch, request.epoch)
    batch = Batch(context, [item.id for item in request.items])
    results = [batch.process_item(item) for item in request.items]
    return SyncResponse(epoch=context.epoch, results=results)

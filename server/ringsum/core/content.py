"""The write path for events, articles and listings."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from ringsum.core.models import DRAFT, ContentEntry
from ringsum.core.signals import content_changed
from ringsum.core.version import record_content_change

BATCH_SIZE = 1000

EntryT = TypeVar("EntryT", bound=ContentEntry)


@dataclass(frozen=True)
class SaveResult:
    created_ids: list[UUID]
    updated_ids: list[UUID]


@transaction.atomic
def save_entries(entries: Iterable[EntryT]) -> SaveResult:
    """Insert or update `entries` of one model by id. Unchanged entries are not written.

    Raises IntegrityError if a constraint fails, and ValueError if a public entry would become a
    draft. In both cases nothing is saved.
    """
    entries = list(entries)
    if not entries:
        return SaveResult(created_ids=[], updated_ids=[])
    model = type(entries[0])
    model.derive_fields(entries)
    field_names = _get_content_field_names(model)
    stored_rows = _lock_stored_rows(model, [entry.id for entry in entries], field_names)

    created = [entry for entry in entries if entry.id not in stored_rows]
    updated = [
        entry
        for entry in entries
        if entry.id in stored_rows and _has_changed(entry, stored_rows[entry.id], field_names)
    ]
    public = [entry for entry in updated if stored_rows[entry.id]["status"] != DRAFT]
    if unpublished := next((entry for entry in public if entry.status == DRAFT), None):
        raise ValueError(f"{model.__name__} {unpublished.id} is public and cannot become a draft")

    _upsert_entries(model, created + updated, field_names)
    status_changed = [entry for entry in public if entry.status != stored_rows[entry.id]["status"]]
    emit_content_change(
        model,
        ids=[entry.id for entry in created + updated],
        status_changed_ids=[entry.id for entry in status_changed],
        moved_ids=[
            entry.id
            for entry in public
            if _has_changed(entry, stored_rows[entry.id], model.schedule_fields)
        ],
    )
    return SaveResult(
        created_ids=[entry.id for entry in created], updated_ids=[entry.id for entry in updated]
    )


@transaction.atomic
def update_entries(queryset: QuerySet[EntryT], **values: object) -> SaveResult:
    """Set `values` on every entry of `queryset`; the replacement for `QuerySet.update`."""
    entries = list(_lock_entries(queryset))
    for entry in entries:
        for name, value in values.items():
            setattr(entry, name, value)
    return save_entries(entries)


@transaction.atomic
def delete_drafts(queryset: QuerySet[EntryT]) -> int:
    """Delete the drafts in `queryset` and return their count. Public entries are kept."""
    ids = list(_lock_entries(queryset.filter(status=DRAFT)).values_list("id", flat=True))
    queryset.model._default_manager.filter(id__in=ids).delete()
    emit_content_change(queryset.model, ids=ids)
    return len(ids)


def emit_content_change(
    model: type[ContentEntry],
    *,
    ids: Sequence[UUID],
    status_changed_ids: Sequence[UUID] = (),
    moved_ids: Sequence[UUID] = (),
) -> None:
    """Send `content_changed` and replace the content version, unless `ids` is empty."""
    if not ids:
        return
    content_changed.send(
        sender=model,
        ids=list(ids),
        status_changed_ids=list(status_changed_ids),
        moved_ids=list(moved_ids),
    )
    record_content_change()


def _get_content_field_names(model: type[ContentEntry]) -> list[str]:
    return [
        field.attname
        for field in model._meta.concrete_fields
        if not field.generated and field.name not in {"id", "created_at", "updated_at"}
    ]


def _lock_entries(queryset: QuerySet[EntryT]) -> QuerySet[EntryT]:
    # PostgreSQL cannot lock the rows of a DISTINCT query, which the admin's search can produce.
    # Any other query is locked directly, so its conditions are checked again after a lock wait.
    if queryset.query.distinct:
        queryset = queryset.model._default_manager.filter(id__in=queryset.values("id"))
    # A fixed lock order prevents deadlocks between concurrent bulk writes.
    return queryset.select_for_update(of=["self"], no_key=True).order_by("id")


def _lock_stored_rows(
    model: type[ContentEntry], ids: list[UUID], field_names: list[str]
) -> dict[UUID, dict[str, Any]]:
    rows = _lock_entries(model._default_manager.filter(id__in=ids)).values("id", *field_names)
    return {row["id"]: row for row in rows}


def _has_changed(entry: ContentEntry, row: dict[str, Any], field_names: Iterable[str]) -> bool:
    return any(getattr(entry, name) != row[name] for name in field_names)


def _upsert_entries(model: type[EntryT], entries: list[EntryT], field_names: list[str]) -> None:
    now = timezone.now()
    for entry in entries:
        entry.updated_at = now
    model._default_manager.bulk_create(
        entries,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*field_names, "updated_at"],
    )

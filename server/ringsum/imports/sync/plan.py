"""Decides what happens to each entry, and writes that decision.

A preview is a plan that is never written, so it cannot disagree with the import.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from django.db import connection, transaction
from django.db.models import QuerySet

from ringsum.core.content import BATCH_SIZE
from ringsum.core.models import CANCELLED
from ringsum.imports.models import (
    WAITING_STATES,
    Action,
    DuplicateDecision,
    EntryState,
    ImportEntry,
    Source,
)
from ringsum.imports.sync.targets import ADAPTERS, TargetAdapter
from ringsum.imports.sync.values import assign_values, merge_values

IMPORT_LOCK_ID = 7_421_001


@dataclass(frozen=True, slots=True)
class Change:
    entry: ImportEntry
    action: Action
    # The content to save, if it is new or changed.
    target: Any = None
    changed_names: list[str] = field(default_factory=list)
    kept_names: list[str] = field(default_factory=list)


@dataclass(frozen=True, slots=True)
class Plan:
    adapter: TargetAdapter
    changes: list[Change]


def acquire_import_lock() -> None:
    """Serialize imports and reviews until the transaction ends, so duplicates see each other."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [IMPORT_LOCK_ID])


def build_plan(source: Source, entries: Sequence[ImportEntry], *, lock: bool) -> Plan:
    """Update `entries` and their content in memory. `lock` locks the content for `write_plan`."""
    adapter = ADAPTERS[source.kind](entries)
    targets = adapter.load_targets(
        [entry.target_id for entry in entries if entry.target_id], lock=lock
    )
    changes = []
    for entry in entries:
        if entry.state == EntryState.CLOSED:
            changes.append(Change(entry, Action.SKIPPED))
        elif entry.target_id in targets:
            changes.append(plan_update(adapter, entry, targets[entry.target_id]))
        else:
            changes.append(plan_creation(adapter, entry))
    return Plan(adapter, changes)


def plan_update(adapter: TargetAdapter, entry: ImportEntry, target: Any) -> Change:
    values = adapter.build_values(entry)
    merge = merge_values(target, entry.applied_values, values)
    entry.applied_values = merge.applied_values
    entry.state = adapter.get_linked_state(entry, values, target)
    if "status" in merge.changed_names and target.status == CANCELLED:
        action = Action.CANCELLED
    elif entry.state in WAITING_STATES:
        action = Action.WAITING
    else:
        action = Action.UPDATED if merge.changed_names else Action.UNCHANGED
    changed_target = target if merge.changed_names else None
    return Change(entry, action, changed_target, merge.changed_names, merge.kept_names)


def plan_creation(adapter: TargetAdapter, entry: ImportEntry) -> Change:
    values = adapter.build_values(entry)
    entry.target_id = entry.duplicate_id = None
    if state := adapter.get_blocking_state(entry, values):
        entry.state = state
        return Change(entry, Action.WAITING if state in WAITING_STATES else Action.SKIPPED)
    target: Any = adapter.model()
    assign_values(target, values)
    if adapter.duplicates:
        if entry.duplicate_decision != DuplicateDecision.DISTINCT:
            entry.duplicate_id = adapter.duplicates.find_id(target)
        if entry.duplicate_id:
            entry.state = EntryState.CLOSED if entry.duplicate_decision else EntryState.DUPLICATE
            return Change(entry, Action.SKIPPED if entry.duplicate_decision else Action.WAITING)
        adapter.duplicates.add(target)
    entry.state, entry.target_id, entry.applied_values = EntryState.IMPORTED, target.pk, values
    return Change(entry, Action.CREATED, target)


@transaction.atomic
def write_plan(plan: Plan) -> None:
    ImportEntry.objects.bulk_create(
        [change.entry for change in plan.changes if change.entry.is_dirty],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[
            item.name for item in ImportEntry._meta.concrete_fields if item.name != "id"
        ],
    )
    # Keyed by id, because two rows of a venue sheet can adopt one venue.
    targets = {change.target.pk: change.target for change in plan.changes if change.target}
    plan.adapter.save_targets(list(targets.values()))


@transaction.atomic
def synchronize_entries(entries: QuerySet[ImportEntry]) -> list[Change]:
    """Re-evaluate stored entries after an editor's decision or an image download."""
    acquire_import_lock()
    entries_by_source: dict[Source, list[ImportEntry]] = defaultdict(list)
    for entry in entries.prefetch_related("source").order_by("source_id", "dated_at"):
        entries_by_source[entry.source].append(entry)
    changes = []
    for source, source_entries in entries_by_source.items():
        plan = build_plan(source, source_entries, lock=True)
        write_plan(plan)
        changes += plan.changes
    return changes

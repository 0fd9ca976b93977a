"""The summary of a plan that previews and the run history store as JSON."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from typing import Any, Self

from ringsum.imports.models import Action, EntryState
from ringsum.imports.problems import Problem
from ringsum.imports.records import ParseResult, Record
from ringsum.imports.sync.plan import Change
from ringsum.imports.sync.values import Values, convert_to_json

MAX_REPORT_ROW_COUNT = 300
MAX_REPORT_PROBLEM_COUNT = 1000
SUMMARY_FIELDS = (
    "category",
    "is_free",
    "price_min",
    "type",
    "rent_base",
    "rent_extras",
    "size_sqm",
)


@dataclass(frozen=True, slots=True)
class ReportRow:
    number: int | None
    title: str
    dated_at: str | None
    is_all_day: bool
    detail: str
    action: str
    state: str
    changed_names: list[str]
    kept_names: list[str]
    # The entry's values for `SUMMARY_FIELDS`.
    values: Values = field(default_factory=dict)


@dataclass(frozen=True, slots=True)
class Report:
    # Why nothing was, or can be, imported.
    error: Problem | None = None
    counts: dict[str, int] = field(default_factory=dict)
    rows: list[ReportRow] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)
    problem_count: int = 0
    image_problems: list[Problem] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)

    def to_json(self) -> dict[str, Any]:
        return asdict(self)

    @classmethod
    def from_json(cls, data: dict[str, Any]) -> Self:
        nested: dict[str, Any] = {
            "error": Problem(**data["error"]) if data.get("error") else None,
            "rows": [ReportRow(**row) for row in data.get("rows", [])],
            "problems": [Problem(**problem) for problem in data.get("problems", [])],
            "image_problems": [Problem(**problem) for problem in data.get("image_problems", [])],
        }
        return cls(**(data | nested))

    @property
    def record_count(self) -> int:
        return sum(self.counts.values())


def build_report(
    parsed: ParseResult[Record],
    changes: Sequence[Change],
    row_numbers: Sequence[int | None],
    *,
    include_unchanged: bool,
) -> Report:
    """List changes to existing content first, because a long report is cut off."""
    order = [Action.CANCELLED, Action.UPDATED, Action.WAITING, Action.CREATED, Action.SKIPPED]
    if include_unchanged:
        order.append(Action.UNCHANGED)
    listed = sorted(
        (item for item in zip(changes, row_numbers, strict=True) if item[0].action in order),
        key=lambda item: order.index(item[0].action),
    )
    rows = [build_row(change, number) for change, number in listed[:MAX_REPORT_ROW_COUNT]]
    return Report(
        counts=dict(Counter(change.action.value for change in changes)),
        rows=sorted(rows, key=lambda row: row.number or 0),
        problems=parsed.problems[:MAX_REPORT_PROBLEM_COUNT],
        problem_count=len(parsed.problems),
        ignored_columns=parsed.ignored_columns,
    )


def build_row(change: Change, number: int | None) -> ReportRow:
    entry = change.entry
    return ReportRow(
        number=number,
        title=entry.title,
        dated_at=convert_to_json(entry.dated_at),
        is_all_day=entry.upstream_values.get("is_all_day", False),
        detail=entry.location_text or entry.upstream_values.get("provider_url", ""),
        action=change.action.value,
        state=EntryState(entry.state).value,
        changed_names=change.changed_names,
        kept_names=change.kept_names,
        values={
            name: value for name, value in entry.upstream_values.items() if name in SUMMARY_FIELDS
        },
    )

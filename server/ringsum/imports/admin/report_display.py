"""Prepares a stored report for the templates, in the request's language."""

from datetime import datetime
from typing import Any

from django.utils.translation import gettext as _

from ringsum.core.formatting import format_euros, format_number
from ringsum.events.formatting import format_price
from ringsum.events.models import Event
from ringsum.housing.models import HousingListing
from ringsum.imports.models import Action, EntryState
from ringsum.imports.reports import Report, ReportRow
from ringsum.imports.sync.targets import ADAPTERS
from ringsum.imports.sync.values import PHOTO_IDS, assign_values

ACTION_VARIANTS: dict[str, str] = {
    Action.CREATED: "success",
    Action.UPDATED: "info",
    Action.CANCELLED: "danger",
    Action.WAITING: "warning",
}


def list_counts(report: Report) -> list[dict[str, Any]]:
    return [
        {"label": action.label, "count": count, "variant": ACTION_VARIANTS.get(action, "")}
        for action in Action
        if (count := report.counts.get(action))
    ]


def build_report_context(report: Report, kind: str) -> dict[str, Any]:
    rows = [
        {
            "data": row,
            "dated_at": datetime.fromisoformat(row.dated_at) if row.dated_at else None,
            "label": Action(row.action).label,
            "variant": ACTION_VARIANTS.get(row.action, ""),
            "summary": list_summary_lines(row, kind),
            "notes": list_notes(row, kind),
        }
        for row in report.rows
    ]
    return {
        "report": report,
        "counts": list_counts(report),
        "rows": rows,
        "has_row_numbers": any(row.number for row in report.rows),
        "has_dates": any(row.dated_at for row in report.rows),
        "has_summaries": any(row.values for row in report.rows),
    }


def list_summary_lines(row: ReportRow, kind: str) -> list[str]:
    """Return the amounts as they were read, so that an editor can check them against the file."""
    if not row.values:
        return []
    content = ADAPTERS[kind].model()
    assign_values(content, row.values)
    if isinstance(content, Event):
        return [content.get_category_display(), format_price(content)]
    if isinstance(content, HousingListing):
        rents = {
            "base": format_euros(content.rent_base),
            "extras": format_euros(content.rent_extras),
        }
        return [
            f"{content.get_type_display()} · {format_number(content.size_sqm)} m²",
            _("%(base)s + %(extras)s extras") % rents,
        ]
    return []


def list_notes(row: ReportRow, kind: str) -> list[str]:
    notes = [] if row.state == EntryState.IMPORTED else [str(EntryState(row.state).label)]
    if row.changed_names:
        notes.append(_("Changed: %(names)s") % {"names": join_labels(row.changed_names, kind)})
    if row.kept_names:
        names = join_labels(row.kept_names, kind)
        notes.append(_("The editors’ version stays: %(names)s") % {"names": names})
    return notes


def join_labels(names: list[str], kind: str) -> str:
    options: Any = ADAPTERS[kind].model._meta
    return ", ".join(
        _("photos") if name == PHOTO_IDS else str(options.get_field(name).verbose_name)
        for name in names
    )

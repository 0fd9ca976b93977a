from datetime import datetime
from decimal import Decimal
from typing import Any

from django.contrib import messages
from django.db.models import Model
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils import formats, timezone
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _

from ringsum.events.models import Event
from ringsum.housing.models import HousingListing
from ringsum.imports.admin.pages import get_review_page, list_posted_entries, render_review_tab
from ringsum.imports.models import DuplicateDecision, EntryState, ImportEntry
from ringsum.imports.selectors import list_duplicate_entries, list_series_duplicates
from ringsum.imports.services.review import resolve_duplicate
from ringsum.imports.sync.targets import ADAPTERS
from ringsum.imports.sync.values import assign_values

COMPARED_FIELDS: dict[type[Model], tuple[str, ...]] = {
    Event: (
        *("title", "status", "starts_at", "ends_at", "venue", "category", "price_min"),
        *("description", "organiser_url", "ticket_url"),
    ),
    HousingListing: (
        *("type", "city", "district", "rent_base", "rent_extras", "deposit", "size_sqm"),
        *("rooms", "available_from", "provider_url"),
    ),
}
CONFIRMATION_MESSAGES = {
    DuplicateDecision.MERGED: _("Merged. The existing entry has gained the details it lacked."),
    DuplicateDecision.DISTINCT: _("Published as an entry of its own."),
    DuplicateDecision.DISCARDED: _("Discarded. It will not be imported again."),
}


def review_duplicates(request: HttpRequest) -> HttpResponse:
    if request.POST.get("action") in DuplicateDecision.values:
        decision = DuplicateDecision(request.POST["action"])
        entries = list_posted_entries(request, EntryState.DUPLICATE)
        if sum(resolve_duplicate(entry, decision) for entry in entries):
            messages.success(request, CONFIRMATION_MESSAGES[decision])
        return redirect(request.get_full_path())
    page = get_review_page(request, list_duplicate_entries())
    comparisons = [build_comparison(entry) for entry in page]
    return render_review_tab(request, "duplicates", page=page, comparisons=comparisons)


def build_comparison(entry: ImportEntry) -> dict[str, Any]:
    model = ADAPTERS[entry.source.kind].model
    existing = model._default_manager.filter(pk=entry.duplicate_id).first()
    incoming = model()
    assign_values(incoming, entry.upstream_values)
    if isinstance(incoming, Event) and isinstance(existing, Event):
        incoming.venue = existing.venue
    options: Any = model._meta
    url_name = f"admin:{options.app_label}_{options.model_name}_change"
    rows = [
        (
            options.get_field(name).verbose_name,
            *(format_value(content, name) for content in (existing, incoming)),
        )
        for name in COMPARED_FIELDS[model]
    ]
    return {
        "entry": entry,
        "existing_url": existing and reverse(url_name, args=[existing.pk]),
        "date_count": list_series_duplicates(entry).count(),
        "rows": [row for row in rows if row[1] or row[2]],
    }


def format_value(content: Any, name: str) -> str:
    if content is None:
        return ""
    if name == "price_min" and content.is_free:
        return str(_("free of charge"))
    if name == "available_from" and content.available_from is None:
        return str(_("immediately"))
    get_display = getattr(content, f"get_{name}_display", None)
    value = get_display() if get_display else getattr(content, name)
    if isinstance(value, datetime):
        return formats.date_format(timezone.localtime(value), "SHORT_DATETIME_FORMAT")
    if isinstance(value, Decimal):
        return formats.number_format(value, 0 if value == int(value) else 2, force_grouping=True)
    return "" if value is None else Truncator(formats.localize(value)).chars(200)

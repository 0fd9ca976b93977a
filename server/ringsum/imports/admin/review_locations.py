from collections import Counter
from typing import Any
from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from ringsum.imports.admin.forms import ExistingVenueForm, NewVenueForm
from ringsum.imports.admin.pages import (
    get_review_page,
    render_admin_page,
    render_review_tab,
    warn_already_reviewed,
)
from ringsum.imports.models import EntryState, ImportEntry
from ringsum.imports.selectors import (
    guess_city_id,
    list_entries_at_location,
    list_similar_venues,
    list_unknown_locations,
)
from ringsum.imports.services.review import assign_venue, create_and_assign_venue
from ringsum.imports.sync.plan import Change

MAX_LISTED_ENTRY_COUNT = 5


def list_locations(request: HttpRequest) -> HttpResponse:
    page = get_review_page(request, list_unknown_locations())
    locations = [
        group | {"entry": list_entries_at_location(group["location_key"], group["city_id"]).first()}
        for group in page
    ]
    return render_review_tab(request, "locations", page=page, locations=locations)


def review_location(request: HttpRequest, entry_id: UUID) -> HttpResponse:
    entry = ImportEntry.objects.filter(id=entry_id, state=EntryState.NEEDS_VENUE).first()
    if entry is None:
        warn_already_reviewed(request)
        return redirect("admin:imports_importentry_changelist")
    entries = list_entries_at_location(entry.location_key, entry.city_id)
    located_entry = entries.exclude(location__lat=None).first() or entry
    action = request.POST.get("action")
    existing_form = ExistingVenueForm(request.POST if action == "assign" else None)
    new_form = NewVenueForm(
        request.POST if action == "create" else None, initial=build_venue_initial(located_entry)
    )
    if action == "ignore":
        assign_venue(entry, None)
        messages.success(request, _("Entries at this location are skipped from now on."))
    elif existing_form.is_valid():
        report_assignment(request, assign_venue(entry, existing_form.cleaned_data["venue"]))
    elif new_form.is_valid():
        report_assignment(request, create_and_assign_venue(entry, new_form.instance))
    else:
        return render_admin_page(
            request,
            ImportEntry,
            "review_location.html",
            entry=entry,
            entries=entries[:MAX_LISTED_ENTRY_COUNT],
            entry_count=entries.count(),
            suggestions=list_similar_venues(entry),
            existing_form=existing_form,
            new_form=new_form,
        )
    return redirect("admin:imports_importentry_changelist")


def build_venue_initial(entry: ImportEntry) -> dict[str, Any]:
    location = entry.location
    lat, lon = location["lat"], location["lon"]
    return {
        "name": location["venue_name"],
        "address": location["address"],
        "city": entry.city_id or guess_city_id(entry),
        "coordinates": "" if lat is None else f"{lat}, {lon}",
    }


def report_assignment(request: HttpRequest, changes: list[Change]) -> None:
    counts = Counter(change.entry.state for change in changes)
    sentences = [_("Ringsum remembers this location.")]
    if count := counts[EntryState.IMPORTED]:
        text = ngettext("%(count)s entry is published.", "%(count)s entries are published.", count)
        sentences.append(text % {"count": count})
    if count := counts[EntryState.DUPLICATE]:
        text = ngettext(
            "%(count)s entry is a likely duplicate.",
            "%(count)s entries are likely duplicates.",
            count,
        )
        sentences.append(text % {"count": count})
    messages.success(request, " ".join(sentences))

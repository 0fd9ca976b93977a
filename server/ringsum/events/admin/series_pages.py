"""The pages that repeat and cancel an event."""

from typing import Any

from dateutil.relativedelta import relativedelta
from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from ringsum.core.admin.bulk import log_changes
from ringsum.core.days import get_berlin_date
from ringsum.events import series
from ringsum.events.admin.forms import FOLLOWING, CancellationForm
from ringsum.events.admin.repeat_form import RepeatForm
from ringsum.events.models import Event, EventStatus
from ringsum.events.recurrence import Frequency

DEFAULT_SERIES_SPAN = relativedelta(months=3)


def get_series_url(event: Event) -> str:
    query = {"scope": "all", "series_id": str(event.series_id)}
    return reverse("admin:events_event_changelist", query=query)


def handle_repeat_page(request: HttpRequest, event: Event) -> HttpResponse:
    """GET previews the rule in the query string. POST creates the selected days."""
    form = RepeatForm(request.POST or request.GET or _build_default_rule(event), event=event)
    days = form.cleaned_data["days"] if form.is_valid() else []
    if request.method == "POST" and days:
        selected_days = [day for day in days if day.isoformat() in request.POST.getlist("days")]
        is_daily_series = form.cleaned_data["is_daily_series"]
        result = series.repeat_event(event.id, selected_days, is_daily_series=is_daily_series)
        if count := len(result.created_ids):
            message = ngettext("%(count)d date added.", "%(count)d dates added.", count)
            messages.success(request, message % {"count": count})
            event.refresh_from_db()
            return redirect(get_series_url(event))
        messages.warning(request, _("Tick at least one date that the series does not have yet."))

    return _render_page(
        request,
        event,
        "repeat.html",
        title=_("Repeat"),
        form=form,
        days=days,
        existing_days=series.list_series_days(event),
    )


def handle_cancel_page(request: HttpRequest, event: Event) -> HttpResponse:
    if event.status != EventStatus.PUBLISHED:
        messages.warning(request, _("Only published events can be cancelled."))
        return redirect("admin:events_event_change", event.id)

    form = CancellationForm(request.POST if request.method == "POST" else None)
    if form.is_valid():
        includes_following = form.cleaned_data["extent"] == FOLLOWING
        ids = series.cancel_occurrences(event, includes_following=includes_following).updated_ids
        log_changes(request, Event.objects.filter(id__in=ids), ["status"])
        message = ngettext("%(count)d date cancelled.", "%(count)d dates cancelled.", len(ids))
        messages.success(request, message % {"count": len(ids)})
        return redirect(
            get_series_url(event) if event.series_id else "admin:events_event_changelist"
        )

    following = series.select_following_events(event).filter(status=EventStatus.PUBLISHED)
    return _render_page(
        request,
        event,
        "cancel.html",
        title=_("Cancel the event"),
        form=form,
        following_count=following.count(),
    )


def _build_default_rule(event: Event) -> dict[str, Any]:
    return {
        "frequency": Frequency.WEEKLY,
        "weekdays": list(range(7)),
        "last_day": get_berlin_date(event.starts_at) + DEFAULT_SERIES_SPAN,
    }


def _render_page(
    request: HttpRequest, event: Event, template_name: str, **context: Any
) -> TemplateResponse:
    page_context = admin.site.each_context(request) | {"opts": Event._meta, "original": event}
    return TemplateResponse(request, f"events/admin/{template_name}", page_context | context)

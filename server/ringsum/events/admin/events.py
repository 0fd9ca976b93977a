from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.db.models import Q
from django.forms import model_to_dict
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from unfold import decorators
from unfold.contrib.filters.admin import (
    BooleanRadioFilter,
    ChoicesDropdownFilter,
    RelatedDropdownFilter,
)

from ringsum.core.admin.bulk import log_changes
from ringsum.core.admin.entries import ContentEntryAdmin
from ringsum.events.admin import actions as bulk_actions
from ringsum.events.admin.columns import EventColumnsMixin
from ringsum.events.admin.filters import PAST_SCOPE, DayFilter, EventScopeFilter
from ringsum.events.admin.forms import FOLLOWING, EventActionForm, EventForm, get_displayed_end
from ringsum.events.admin.series_pages import get_series_url, handle_cancel_page, handle_repeat_page
from ringsum.events.models import Event, EventStatus
from ringsum.events.series import save_with_following_events, select_following_events
from ringsum.media.admin_mixins import IMAGE_FIELDSET, ImagePreviewMixin

# The annotations of unfold's decorator reject lazy strings and its own use as a decorator.
row_action: Callable[..., Callable[[Any], Any]] = decorators.action  # type: ignore[assignment]

COPY_PARAMETER = "copy"
SERIES_FIELDSET: Any = (_("Series"), {"fields": ["show_series", "extent", "is_daily_series"]})


@admin.register(Event)
class EventAdmin(EventColumnsMixin, ImagePreviewMixin, ContentEntryAdmin):  # type: ignore[misc]
    publish_requirement = _("Only drafts that have a venue and are not over can be published.")
    share_url_name = "share:event"

    action_form = EventActionForm  # type: ignore[assignment]
    actions = [
        "publish_selected",
        bulk_actions.set_highlight,
        bulk_actions.clear_highlight,
        bulk_actions.set_category,
        bulk_actions.set_free,
        bulk_actions.cancel_selected,
        "archive_selected",
        "restore_selected",
    ]
    actions_row: Any = ["duplicate_event", "repeat_event", "cancel_event"]
    list_display = ["show_thumbnail", "show_title", "show_period", "show_category", "show_status"]
    list_display_links = ["show_title"]
    list_filter = [
        EventScopeFilter,
        DayFilter,
        ("city", RelatedDropdownFilter),
        ("category", ChoicesDropdownFilter),
        ("status", ChoicesDropdownFilter),
        ("is_free", BooleanRadioFilter),
    ]
    list_select_related = ["city", "venue", "image"]
    search_fields = ["title", "venue__name"]
    search_help_text = _("Title or venue")

    form = EventForm
    change_form_outer_before_template: Any = "events/admin/toolbar.html"
    autocomplete_fields = ["venue"]
    readonly_fields = ["show_preview", "show_series"]
    fieldsets = [
        (None, {"fields": ["title", "category", "description", "status", "is_highlight"]}),
        (_("When and where"), {"fields": ["venue", "starts_at", "ends_at", "is_all_day"]}),
        (_("Price and links"), {"fields": ["is_free", "price_min", "organiser_url", "ticket_url"]}),
        IMAGE_FIELDSET,
    ]

    def get_ordering(self, request: HttpRequest) -> tuple[str, str]:
        is_past = request.GET.get("scope") == PAST_SCOPE
        return ("-starts_at", "-id") if is_past else ("starts_at", "id")

    def get_publishable_condition(self) -> Q:
        return Q(status=EventStatus.DRAFT, venue__isnull=False, listed_until__gt=timezone.now())

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> Any:
        return [SERIES_FIELDSET, *self.fieldsets] if obj and obj.series_id else self.fieldsets

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        form_class = super().get_form(request, *args, **kwargs)
        form_class.template_event = self._get_template_event(request)
        return form_class

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        if event := self._get_template_event(request):
            values = model_to_dict(event, exclude=["status", "is_highlight"])
            if event.status == EventStatus.DRAFT:
                values["status"] = EventStatus.DRAFT
            return values | {"ends_at": get_displayed_end(event)}
        return super().get_changeform_initial_data(request)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        if not change or form.cleaned_data["extent"] != FOLLOWING:
            super().save_model(request, obj, form, change)
            return
        ids = [id_ for id_ in save_with_following_events(obj).updated_ids if id_ != obj.id]
        log_changes(request, Event.objects.filter(id__in=ids), ["series_id"])
        message = ngettext(
            "%(count)d following date changed.", "%(count)d following dates changed.", len(ids)
        )
        self.message_user(request, message % {"count": len(ids)}, "success")

    @row_action(
        description=_("Make a copy"),
        permissions=["add"],
        icon="content_copy",
        url_path="duplicate",
    )
    def duplicate_event(self, request: HttpRequest, object_id: str) -> HttpResponse:
        self.message_user(request, _("This is a copy. Change the date, then save it."))
        return redirect(reverse("admin:events_event_add", query={COPY_PARAMETER: object_id}))

    @row_action(
        description=_("Repeat"),
        permissions=["add", "change"],
        icon="event_repeat",
        url_path="repeat",
    )
    def repeat_event(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return handle_repeat_page(request, self._get_event(request, object_id))

    @row_action(
        description=_("Call off"),
        permissions=["change"],
        icon="event_busy",
        url_path="cancel",
    )
    def cancel_event(self, request: HttpRequest, object_id: str) -> HttpResponse:
        return handle_cancel_page(request, self._get_event(request, object_id))

    @admin.display(description=_("dates"))
    def show_series(self, event: Event) -> str:
        count = select_following_events(event).count()
        context = {"following_count": count, "series_url": get_series_url(event)}
        return render_to_string("events/admin/series_summary.html", context)

    def _get_event(self, request: HttpRequest, object_id: str) -> Event:
        event: Event | None = self.get_object(request, object_id)
        if event is None:
            raise Http404(f"Event {object_id!r} does not exist")
        return event

    def _get_template_event(self, request: HttpRequest) -> Event | None:
        object_id = request.GET.get(COPY_PARAMETER)
        return self.get_object(request, object_id) if object_id else None

from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin

from ringsum.core.content_admin import ContentEntryAdmin, ContentEntryForm
from ringsum.events.models import Event, Venue
from ringsum.events.services import save_venues
from ringsum.media.admin_mixins import IMAGE_FIELDSET, ImagePreviewMixin
from ringsum.media.forms import OptionalImageForm


@admin.register(Venue)
class VenueAdmin(ModelAdmin):
    list_display = ["name", "address", "city"]
    list_filter = ["city"]
    list_select_related = ["city"]
    search_fields = ["name", "address"]
    fields = ["name", "address", "city", ("lat", "lon")]

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_venues([obj])


class EventForm(ContentEntryForm, OptionalImageForm):
    class Meta:
        help_texts = {
            "is_all_day": _("Shows no clock time. For several days, end at 23:59 on the last day.")
        }


@admin.register(Event)
class EventAdmin(ImagePreviewMixin, ContentEntryAdmin):  # type: ignore[misc]
    form = EventForm
    list_display = ["show_thumbnail", "title", "starts_at", "city", "category", "show_status"]
    list_display_links = ["title"]
    list_filter = ["status", "city", "category", "is_highlight", "is_free"]
    list_select_related = ["city", "image"]
    ordering = ["-starts_at", "-id"]
    search_fields = ["title", "venue__name"]
    autocomplete_fields = ["venue"]
    readonly_fields = ["show_preview"]
    fieldsets = [
        (None, {"fields": ["title", ("category", "status"), "description", "is_highlight"]}),
        (
            _("When and where"),
            {"fields": ["venue", "starts_at", "ends_at", "is_all_day", "is_daily_series"]},
        ),
        (_("Price and links"), {"fields": ["is_free", "price_min", "organiser_url", "ticket_url"]}),
        IMAGE_FIELDSET,
    ]

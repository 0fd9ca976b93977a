from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _
from unfold.contrib.filters.admin import RelatedDropdownFilter

from ringsum.core.admin.cells import render_cell
from ringsum.core.admin.conflicts import MergingAdmin
from ringsum.core.admin.coordinates import CoordinatesForm
from ringsum.events.models import Venue
from ringsum.events.services import save_venues


@admin.register(Venue)
class VenueAdmin(MergingAdmin):
    form = CoordinatesForm
    fields = ["name", "address", "city", "coordinates", "is_position_confirmed"]
    list_display = ["show_name", "city", "show_events_link"]
    list_filter = [("city", RelatedDropdownFilter)]
    list_filter_submit = True
    list_per_page = 50
    list_select_related = ["city"]
    search_fields = ["name", "address", "city__name"]
    search_help_text = _("Name or address")
    show_facets = admin.ShowFacets.NEVER

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_venues([obj])

    @admin.display(description=_("venue"), ordering="name")
    def show_name(self, venue: Venue) -> str:
        return render_cell(venue.name, venue.address)

    @admin.display(description="")
    def show_events_link(self, venue: Venue) -> str:
        url = reverse("admin:events_event_changelist", query={"venue__id__exact": str(venue.id)})
        return format_html('<a class="ringsum-link" href="{}">{}</a>', url, _("Show events"))

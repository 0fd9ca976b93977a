from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.conflicts import MergingAdmin
from ringsum.imports.models import VenueAlias
from ringsum.imports.services.review import synchronize_location


@admin.register(VenueAlias)
class VenueAliasAdmin(MergingAdmin):
    actions = None
    autocomplete_fields = ["venue"]
    fields = ["location_text", "city", "venue"]
    readonly_fields = ["location_text", "city"]
    list_display = ["location_text", "city", "show_venue"]
    list_filter = ["city"]
    list_select_related = ["city", "venue"]
    search_fields = ["location_text", "venue__name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.save()
        synchronize_location(obj.location_key)

    def delete_model(self, request: HttpRequest, obj: VenueAlias) -> None:
        obj.delete()
        synchronize_location(obj.location_key)

    @admin.display(description=_("venue"), ordering="venue__name")
    def show_venue(self, alias: VenueAlias) -> str:
        return str(alias.venue or _("Entries are skipped"))

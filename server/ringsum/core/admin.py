from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.admin import ModelAdmin

from ringsum.core.models import City, LegalPage
from ringsum.core.version import record_content_change


@admin.register(City)
class CityAdmin(ModelAdmin):
    list_display = ["name", "id", "position"]
    search_fields = ["name", "id"]
    fields = ["name", "id", ("lat", "lon"), "default_zoom", "position"]

    def get_readonly_fields(self, request: HttpRequest, obj: City | None = None) -> list[str]:
        # Phones store the id as their default city.
        return ["id"] if obj else []

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        record_content_change()

    def delete_model(self, request: HttpRequest, obj: City) -> None:
        super().delete_model(request, obj)
        record_content_change()

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[City]) -> None:
        super().delete_queryset(request, queryset)
        record_content_change()


@admin.register(LegalPage)
class LegalPageAdmin(ModelAdmin):
    list_display = ["title", "slug", "language", "updated_at"]
    fields = [("slug", "language"), "title", "body"]
    warn_unsaved_form = True

from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.widgets import UnfoldAdminTextareaWidget

from ringsum.core.admin.conflicts import MergingAdmin
from ringsum.core.admin.coordinates import CoordinatesForm
from ringsum.core.models import City, LegalPage
from ringsum.core.version import record_content_change


@admin.register(City)
class CityAdmin(MergingAdmin):
    form = CoordinatesForm
    list_display = ["name", "id", "position"]
    search_fields = ["name", "id"]
    fields = ["name", "id", "coordinates", "is_position_confirmed", "default_zoom", "position"]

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


class LegalPageForm(forms.ModelForm[LegalPage]):
    class Meta:
        widgets = {"body": UnfoldAdminTextareaWidget(attrs={"rows": 18})}


@admin.register(LegalPage)
class LegalPageAdmin(MergingAdmin):
    list_display = ["title", "slug", "language", "updated_at"]
    fields = ["slug", "language", "title", "body"]
    form = LegalPageForm

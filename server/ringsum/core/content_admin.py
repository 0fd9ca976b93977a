"""Admin base classes that write events, articles and listings through the write path."""

from typing import Any

from django import forms
from django.core.validators import RegexValidator
from django.db.models import QuerySet, URLField
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin
from unfold.decorators import display

from ringsum.core.content import delete_drafts, save_entries
from ringsum.core.models import CANCELLED, DRAFT, ContentEntry

STATUS_COLORS = {DRAFT: "warning", CANCELLED: "danger", "published": "success", "active": "success"}

validate_https = RegexValidator(
    r"(?i)^https://", _("The app opens only links that start with https://."), code="not_https"
)


class ContentEntryForm(forms.ModelForm[Any]):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        status_field: Any = self.fields.get("status")
        if status_field and not self.instance._state.adding and self.instance.status != DRAFT:
            status_field.choices = [choice for choice in status_field.choices if choice[0] != DRAFT]


class ContentEntryAdmin(ModelAdmin):
    """Only drafts can be deleted, so that favourites and shared links always resolve."""

    form = ContentEntryForm
    list_per_page = 50
    show_full_result_count = False
    warn_unsaved_form = True

    @display(description=_("status"), ordering="status", label=STATUS_COLORS)  # type: ignore[arg-type]
    def show_status(self, entry: Any) -> tuple[str, str]:
        return entry.status, entry.get_status_display()

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if isinstance(db_field, URLField):
            kwargs.update(assume_scheme="https", validators=[validate_https])
        return super().formfield_for_dbfield(db_field, request, **kwargs)

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_entries([obj])

    def has_delete_permission(self, request: HttpRequest, obj: ContentEntry | None = None) -> bool:
        is_deletable = obj is None or obj.status == DRAFT
        return is_deletable and super().has_delete_permission(request, obj)

    def delete_model(self, request: HttpRequest, obj: ContentEntry) -> None:
        delete_drafts(self.model.objects.filter(id=obj.id))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[ContentEntry]) -> None:
        delete_drafts(queryset)

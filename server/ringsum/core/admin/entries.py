"""Admin base classes that write events, articles and listings through the write path."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.views.main import ORDER_VAR, PAGE_VAR, SEARCH_VAR
from django.db import models
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.widgets import UnfoldAdminTextareaWidget, UnfoldAdminTextInputWidget

from ringsum.core.admin.bulk import run_bulk_update
from ringsum.core.admin.cells import render_badge
from ringsum.core.admin.conflicts import MergingAdmin
from ringsum.core.admin.fields import (
    AmountField,
    BerlinDateTimeField,
    MinuteDateTimeWidget,
    validate_https,
)
from ringsum.core.admin.scopes import DRAFTS_SCOPE, ScopeFilter
from ringsum.core.content import delete_drafts, save_entries
from ringsum.core.models import CANCELLED, DRAFT, ContentEntry

NON_FILTER_PARAMETERS = {ScopeFilter.parameter_name, ORDER_VAR, PAGE_VAR, SEARCH_VAR}
STATUS_VARIANTS = {
    DRAFT: "warning",
    CANCELLED: "danger",
    "published": "success",
    "active": "success",
}


class ContentEntryForm(forms.ModelForm[Any]):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        status_field: Any = self.fields.get("status")
        if status_field and not self.instance._state.adding and self.instance.status != DRAFT:
            status_field.choices = [choice for choice in status_field.choices if choice[0] != DRAFT]


class ContentEntryAdmin(MergingAdmin):
    """Only drafts can be deleted, so that favourites and shared links always resolve."""

    public_status = "published"
    # Explains `get_publishable_condition` to the editor.
    publish_requirement: StrOrPromise = _("Only drafts can be published.")
    share_url_name: str

    form = ContentEntryForm
    formfield_overrides: Any = {  # type: ignore[misc]
        models.DateTimeField: {"form_class": BerlinDateTimeField, "widget": MinuteDateTimeWidget},
        # An English browser drops the comma of "12,50" from a number input.
        models.DecimalField: {
            "form_class": AmountField,
            "localize": True,
            "widget": UnfoldAdminTextInputWidget(attrs={"inputmode": "decimal"}),
        },
        models.TextField: {"widget": UnfoldAdminTextareaWidget(attrs={"rows": 5})},
        models.URLField: {"assume_scheme": "https", "validators": [validate_https]},
    }
    list_before_template: Any = "core/admin/list_header.html"
    list_filter_submit = True
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    show_full_result_count = False

    def get_publishable_condition(self) -> Q:
        return Q(status=DRAFT)

    def view_on_site(self, entry: ContentEntry) -> str | None:
        return None if entry.status == DRAFT else reverse(self.share_url_name, args=[entry.id])

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        response = super().changelist_view(request, extra_context)
        # Redirects and confirmation pages have no change list.
        context = getattr(response, "context_data", {})
        if changelist := context.get("cl"):
            scope_filter = changelist.filter_specs[0]
            context["scope_tabs"] = list(scope_filter.choices(changelist))
            changelist.reset_url = f"?{scope_filter.parameter_name}={scope_filter.value()}"
            # Django counts the selected tab as an active filter.
            changelist.has_active_filters = any(
                value for name, value in request.GET.items() if name not in NON_FILTER_PARAMETERS
            )
            if scope_filter.value() == DRAFTS_SCOPE and self.has_change_permission(request):
                ready = changelist.queryset.filter(self.get_publishable_condition())
                context["ready_count"] = ready.count()
        return response

    def get_actions(self, request: HttpRequest) -> dict[str, Any]:
        actions: dict[str, Any] = super().get_actions(request)
        delete_action = actions.pop("delete_selected", None)
        if delete_action and request.GET.get("scope") == DRAFTS_SCOPE:
            actions["delete_selected"] = delete_action
        return actions

    @admin.action(description=_("Publish"), permissions=["change"])
    def publish_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        run_bulk_update(
            request,
            queryset,
            {"status": self.public_status},
            condition=self.get_publishable_condition(),
            skip_reason=self.publish_requirement,
        )

    @admin.action(description=_("Archive"), permissions=["change"])
    def archive_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self.update_public_entries(request, queryset, status="archived")

    @admin.action(description=_("Publish again"), permissions=["change"])
    def restore_selected(self, request: HttpRequest, queryset: QuerySet[Any]) -> None:
        self.update_public_entries(request, queryset, status=self.public_status)

    def update_public_entries(
        self, request: HttpRequest, queryset: QuerySet[Any], **values: object
    ) -> None:
        run_bulk_update(
            request,
            queryset,
            values,
            condition=~Q(status=DRAFT),
            skip_reason=_("This action does not apply to drafts."),
        )

    @admin.display(description=_("status"), ordering="status")
    def show_status(self, entry: Any) -> str:
        return render_badge(entry.get_status_display(), STATUS_VARIANTS.get(entry.status))

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        save_entries([obj])

    def has_delete_permission(self, request: HttpRequest, obj: ContentEntry | None = None) -> bool:
        is_deletable = obj is None or obj.status == DRAFT
        return is_deletable and super().has_delete_permission(request, obj)

    def delete_model(self, request: HttpRequest, obj: ContentEntry) -> None:
        delete_drafts(self.model.objects.filter(id=obj.id))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[ContentEntry]) -> None:
        delete_drafts(queryset)

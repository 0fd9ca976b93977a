from collections.abc import Iterable
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.loader import render_to_string
from django.urls import URLPattern
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_POST
from unfold.admin import TabularInline

from ringsum.core.admin.cells import render_cell
from ringsum.core.admin.conflicts import MergingAdmin, MergingForm
from ringsum.imports.admin.forms import SourceForm
from ringsum.imports.admin.pages import build_admin_path
from ringsum.imports.admin.runs import STATUS_VARIANTS, summarize_run
from ringsum.imports.models import CategoryMapping, ImportKind, Source
from ringsum.imports.selectors import get_failure_cause, list_polled_sources
from ringsum.imports.services.scheduling import request_fetch

RECENT_RUN_COUNT = 8
IS_CALENDAR = f"kind == '{ImportKind.CALENDAR}'"
IS_FEED = f"kind == '{ImportKind.FEED}'"


class CategoryMappingInline(TabularInline):
    model = CategoryMapping
    form = MergingForm
    fields = ["label", "category", "baseline"]
    extra = 0


@admin.register(Source)
class SourceAdmin(MergingAdmin):
    form = SourceForm
    inlines = [CategoryMappingInline]
    list_display = ["show_name", "show_health", "last_polled_at", "show_fetch_button"]
    list_filter = ["kind", "is_active", "default_city"]
    list_select_related = ["default_city"]
    autocomplete_fields = ["default_venue"]
    search_fields = ["name", "url"]
    change_form_template = "imports/source_form.html"
    # `change_form_template` includes the header itself, above the recent runs.
    change_form_outer_before_template = None
    fieldsets = [
        (None, {"fields": ["kind", "name", "url", "is_active", "poll_interval_minutes"]}),
        (
            _("Defaults and permissions"),
            {
                "fields": [
                    *("default_city", "default_category", "default_venue", "is_free"),
                    *("may_use_teasers", "may_use_images"),
                ]
            },
        ),
    ]
    conditional_fields = {
        "default_category": IS_CALENDAR,
        "default_venue": IS_CALENDAR,
        "is_free": IS_CALENDAR,
        "may_use_teasers": IS_FEED,
        "may_use_images": IS_FEED,
    }

    def get_queryset(self, request: HttpRequest) -> QuerySet[Source]:
        return list_polled_sources()

    def get_urls(self) -> list[URLPattern]:
        fetch_path = build_admin_path(
            "<int:source_id>/fetch/", fetch_source, "source_fetch", "change_source"
        )
        return [fetch_path, *super().get_urls()]

    def get_inlines(self, request: HttpRequest, obj: Source | None) -> list[Any]:
        return self.inlines if obj and obj.kind == ImportKind.CALENDAR else []

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if source := context["original"]:
            context["recent_runs"] = [
                (run, STATUS_VARIANTS.get(run.status, ""), summarize_run(run))
                for run in source.runs.all()[:RECENT_RUN_COUNT]
            ]
        return super().render_change_form(request, context, *args, **kwargs)

    def response_add(
        self, request: HttpRequest, obj: Source, post_url_continue: str | None = None
    ) -> HttpResponse:
        """Open the new source, where the editor can fetch it and map its categories."""
        response = super().response_add(request, obj, post_url_continue)
        is_plain_save = "_save" in request.POST
        return redirect("admin:imports_source_change", obj.id) if is_plain_save else response

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        # Changed defaults must reach the entries even if the upstream file is unchanged.
        obj.last_imported_at = None
        obj.save()

    def get_deleted_objects(
        self, objs: Iterable[Source], request: HttpRequest
    ) -> tuple[list[str], dict[str, int], set[str], list[str]]:
        """Leave out runs and entries, which editors cannot delete singly. Content is kept."""
        names = [str(source) for source in objs]
        return names, {str(self.opts.verbose_name_plural): len(names)}, set(), []

    @admin.display(description=_("source"), ordering="name")
    def show_name(self, source: Source) -> str:
        details = filter(None, [source.get_kind_display(), source.default_city])
        return render_cell(source.name, " · ".join(map(str, details)))

    @admin.display(description=_("status"))
    def show_health(self, source: Source) -> str:
        context = {"source": source, "cause": get_failure_cause(source)}
        return render_to_string("imports/partials/source_health.html", context)

    @admin.display(description="")
    def show_fetch_button(self, source: Source) -> str:
        return render_to_string("imports/partials/fetch_button.html", {"source": source})


@require_POST
def fetch_source(request: HttpRequest, source_id: int) -> HttpResponse:
    source = get_object_or_404(list_polled_sources(), id=source_id)
    run = request_fetch(source, user_id=request.user.pk)
    return redirect("admin:imports_importrun_change", run.id)

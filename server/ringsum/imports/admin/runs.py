from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin

from ringsum.core.admin.cells import render_badge
from ringsum.imports.admin.pages import render_admin_page
from ringsum.imports.admin.report_display import build_report_context, list_counts
from ringsum.imports.models import Action, ImportRun, RunStatus
from ringsum.imports.reports import Report

STATUS_VARIANTS: dict[str, str] = {
    RunStatus.PENDING: "info",
    RunStatus.SUCCEEDED: "success",
    RunStatus.FAILED: "danger",
}


def summarize_run(run: ImportRun) -> str:
    report = Report.from_json(run.report)
    if report.error:
        return report.error.cause
    parts = [f"{item['label']}: {item['count']}" for item in list_counts(report)]
    if report.problem_count:
        parts.append(f"{_('Errors')}: {report.problem_count}")
    return " · ".join(parts)


@admin.register(ImportRun)
class ImportRunAdmin(ModelAdmin):
    list_display = ["started_at", "source", "file_name", "show_status", "show_summary"]
    list_filter = ["status", "source"]
    list_select_related = ["source"]
    list_per_page = 50
    search_fields = ["source__name", "file_name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ImportRun | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ImportRun | None = None) -> bool:
        return False

    @admin.display(description=_("status"), ordering="status")
    def show_status(self, run: ImportRun) -> str:
        return render_badge(run.get_status_display(), STATUS_VARIANTS.get(run.status))

    @admin.display(description=_("result"))
    def show_summary(self, run: ImportRun) -> str:
        return summarize_run(run) or self.get_empty_value_display()

    def change_view(
        self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        run = self.get_object(request, object_id)
        if run is None:
            raise Http404(f"ImportRun {object_id!r} does not exist")
        report = Report.from_json(run.report)
        return render_admin_page(
            request,
            ImportRun,
            "run.html",
            original=run,
            is_pending=run.status == RunStatus.PENDING,
            status_variant=STATUS_VARIANTS.get(run.status, ""),
            has_waiting_entries=Action.WAITING in report.counts,
            **build_report_context(report, run.source.kind),
        )

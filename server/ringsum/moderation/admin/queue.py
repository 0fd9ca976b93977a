from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.db.models import Count, QuerySet
from django.http import HttpRequest
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.cells import render_badge, render_cell
from ringsum.feed.models import Post, PostStatus
from ringsum.moderation.admin.review import POST_STATUS_VARIANTS, ReviewAdmin
from ringsum.moderation.models import CaseStatus, ReportCase
from ringsum.moderation.selectors import get_main_reason

STATUS_VARIANTS: dict[str, str] = {**POST_STATUS_VARIANTS, CaseStatus.OPEN: "info"}


class QueueFilter(admin.SimpleListFilter):
    """Shows the open cases unless the decided ones are selected."""

    title = _("status")
    parameter_name = "queue"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, Any]]:
        return [("decided", _("Decided"))]

    def choices(self, changelist: Any) -> Iterator[Any]:
        default_choice, *other_choices = super().choices(changelist)
        yield {**default_choice, "display": CaseStatus.OPEN.label}
        yield from other_choices

    def queryset(
        self, request: HttpRequest, queryset: QuerySet[ReportCase]
    ) -> QuerySet[ReportCase]:
        return queryset.filter(closed_at__isnull=self.value() != "decided")


@admin.register(ReportCase)
class ReportCaseAdmin(ReviewAdmin):
    list_display = [
        "show_content",
        "show_reason",
        "show_report_count",
        "show_status",
        "created_at",
    ]
    list_filter = [QueueFilter, "target_type"]
    ordering = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[ReportCase]:
        cases: QuerySet[ReportCase] = super().get_queryset(request)
        return cases.prefetch_related("reports", "post", "event", "housing").annotate(
            report_count=Count("reports")
        )

    def get_review_subject(self, instance: ReportCase) -> tuple[Post | None, ReportCase | None]:
        return instance.post, instance

    @admin.display(description=_("content"))
    def show_content(self, case: ReportCase) -> str:
        text = case.post.text if case.post else str(case.target)
        return render_cell(Truncator(text).chars(120), case.get_target_type_display())

    @admin.display(description=_("main reason"))
    def show_reason(self, case: ReportCase) -> str:
        return str(get_main_reason(case).label)

    @admin.display(description=_("reports"), ordering="report_count")
    def show_report_count(self, case: ReportCase) -> int:
        return len(case.reports.all())

    @admin.display(description=_("status"))
    def show_status(self, case: ReportCase) -> str:
        if case.status == CaseStatus.OPEN and case.post and case.post.status == PostStatus.HIDDEN:
            return render_badge(
                case.post.get_status_display(), STATUS_VARIANTS.get(case.post.status)
            )
        return render_badge(case.get_status_display(), STATUS_VARIANTS.get(case.status))

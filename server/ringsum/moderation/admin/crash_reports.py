from typing import Any

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest
from django.utils.html import format_html
from django.utils.translation import gettext_lazy as _
from unfold.admin import ModelAdmin

from ringsum.moderation.models import CrashReport


@admin.register(CrashReport)
class CrashReportAdmin(ModelAdmin):
    change_form_outer_before_template: Any = "core/admin/form_header.html"
    list_display = ["__str__", "app_version", "platform", "created_at"]
    search_fields = ["message", "app_version"]
    ordering = ["-created_at"]
    fields = ["message", "show_stack", "app_version", "platform", "install_id", "created_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    @admin.display(description=_("stack trace"))
    def show_stack(self, crash_report: CrashReport) -> str:
        return format_html('<pre class="ringsum-stack-trace">{}</pre>', crash_report.stack)

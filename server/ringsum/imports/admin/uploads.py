from django.contrib import admin
from django.forms import model_to_dict
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.urls import URLPattern, reverse
from django.utils.http import content_disposition_header
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from unfold.admin import ModelAdmin

from ringsum.imports.admin.forms import UploadForm
from ringsum.imports.admin.pages import build_admin_path, render_admin_page
from ringsum.imports.admin.report_display import build_report_context
from ringsum.imports.limits import MAX_FILE_MEGABYTES
from ringsum.imports.models import ImportKind, Source, Upload
from ringsum.imports.parsers.sheets.columns import EVENT_COLUMNS, HOUSING_COLUMNS, VENUE_COLUMNS
from ringsum.imports.parsers.sheets.templates import build_template
from ringsum.imports.problems import FILE_SIZE_MESSAGE
from ringsum.imports.reports import Report
from ringsum.imports.services.scheduling import confirm_upload, request_preview

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
TEMPLATE_COLUMNS = {
    ImportKind.EVENTS: EVENT_COLUMNS,
    ImportKind.HOUSING: HOUSING_COLUMNS,
    ImportKind.VENUES: VENUE_COLUMNS,
}


@admin.register(Upload)
class UploadAdmin(ModelAdmin):
    def get_urls(self) -> list[URLPattern]:
        return [
            build_admin_path("", upload_file, "upload_changelist", "add_upload"),
            build_admin_path("add/", upload_file, "upload_add", "add_upload"),
            build_admin_path("<int:upload_id>/", show_preview, "upload_change", "add_upload"),
            build_admin_path(
                "template/<kind>/", download_template, "upload_template", "add_upload"
            ),
        ]


def upload_file(request: HttpRequest) -> HttpResponse:
    form = UploadForm(request.POST or None, request.FILES or None, initial=request.GET.dict())
    if form.is_valid():
        upload = form.save()
        request_preview(upload)
        return redirect("admin:imports_upload_change", upload.id)
    return render_admin_page(
        request,
        Upload,
        "upload_form.html",
        form=form,
        sender_names=Source.objects.filter(url="").values_list("name", flat=True).distinct(),
        size_message=_(FILE_SIZE_MESSAGE) % {"limit": MAX_FILE_MEGABYTES},
    )


def show_preview(request: HttpRequest, upload_id: int) -> HttpResponse:
    upload = get_object_or_404(Upload.objects.defer("content"), id=upload_id)
    report = Report.from_json(upload.preview or {})
    if upload.run_id or (request.method == "POST" and report.record_count):
        run = confirm_upload(upload, user_id=request.user.pk)
        return redirect("admin:imports_importrun_change", run.id)
    context = build_report_context(report, upload.kind)
    options = model_to_dict(upload, UploadForm.Meta.fields)
    query = {name: value for name, value in options.items() if value}
    return render_admin_page(
        request,
        Upload,
        "upload_preview.html",
        original=upload,
        is_pending=upload.preview is None,
        retry_url=reverse("admin:imports_upload_add", query=query),
        **context,
    )


def download_template(request: HttpRequest, kind: ImportKind) -> HttpResponse:
    if kind not in TEMPLATE_COLUMNS:
        raise Http404(f"kind={kind!r} has no template")
    content = build_template(TEMPLATE_COLUMNS[kind], is_german=get_language() == "de")
    file_name = f"Ringsum {str(ImportKind(kind).label).partition(' (')[0]}.xlsx"
    disposition = content_disposition_header(as_attachment=True, filename=file_name)
    return HttpResponse(
        content, content_type=XLSX_CONTENT_TYPE, headers={"Content-Disposition": disposition}
    )

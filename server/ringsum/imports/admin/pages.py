"""Support for the admin pages that are not model forms or lists."""

from collections.abc import Callable
from typing import Any

from django.contrib import admin, messages
from django.contrib.auth.decorators import permission_required
from django.core.exceptions import BadRequest, ValidationError
from django.core.paginator import Page, Paginator
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils.translation import gettext as _

from ringsum.imports.models import EntryState, ImportEntry
from ringsum.imports.selectors import get_review_counts

REVIEW_PAGE_SIZE = 20


def build_admin_path(
    route: str, view: Callable[..., HttpResponse], name: str, permission: str
) -> URLPattern:
    guarded_view = permission_required(f"imports.{permission}", raise_exception=True)(view)
    return path(route, admin.site.admin_view(guarded_view), name=f"imports_{name}")


def render_admin_page(
    request: HttpRequest, model: type[Model], template_name: str, **context: Any
) -> TemplateResponse:
    """`context["original"]`, if given, becomes the last breadcrumb."""
    title = context.get("original") or model._meta.verbose_name_plural
    site_context = admin.site.each_context(request) | {"opts": model._meta, "title": title}
    return TemplateResponse(request, f"imports/{template_name}", site_context | context)


def render_review_tab(request: HttpRequest, tab: str, **context: Any) -> TemplateResponse:
    return render_admin_page(
        request, ImportEntry, f"review_{tab}.html", tab=tab, counts=get_review_counts(), **context
    )


def get_review_page(request: HttpRequest, items: QuerySet[ImportEntry, Any]) -> Page[Any]:
    return Paginator(items, REVIEW_PAGE_SIZE).get_page(request.GET.get("page"))


def list_posted_entries(request: HttpRequest, state: EntryState) -> list[ImportEntry]:
    """Return the entries that the form names and that are still in `state`."""
    entry_ids: list[str] = request.POST.getlist("entry")
    try:
        entries = list(ImportEntry.objects.filter(id__in=entry_ids, state=state))
    except ValidationError as error:
        raise BadRequest("The parameter 'entry' must be a UUID") from error
    if not entries:
        warn_already_reviewed(request)
    return entries


def warn_already_reviewed(request: HttpRequest) -> None:
    messages.warning(request, _("This entry has been reviewed in the meantime."))

from django.contrib import admin, messages
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.bulk import run_bulk_update
from ringsum.events.models import Event, EventCategory, EventStatus


@admin.action(description=_("Mark as highlight"), permissions=["change"])
def set_highlight(_admin: object, request: HttpRequest, events: QuerySet[Event]) -> None:
    run_bulk_update(request, events, {"is_highlight": True})


@admin.action(description=_("Remove the highlight"), permissions=["change"])
def clear_highlight(_admin: object, request: HttpRequest, events: QuerySet[Event]) -> None:
    run_bulk_update(request, events, {"is_highlight": False})


@admin.action(description=_("Set the category"), permissions=["change"])
def set_category(_admin: object, request: HttpRequest, events: QuerySet[Event]) -> None:
    category = request.POST.get("category")
    if category in EventCategory.values:
        run_bulk_update(request, events, {"category": category})
    else:
        messages.error(request, _("Choose a category."))


@admin.action(description=_("Mark as free"), permissions=["change"])
def set_free(_admin: object, request: HttpRequest, events: QuerySet[Event]) -> None:
    run_bulk_update(request, events, {"is_free": True, "price_min": None})


@admin.action(description=_("Mark as cancelled"), permissions=["change"])
def cancel_selected(_admin: object, request: HttpRequest, events: QuerySet[Event]) -> None:
    run_bulk_update(
        request,
        events,
        {"status": EventStatus.CANCELLED},
        condition=Q(status=EventStatus.PUBLISHED),
        skip_reason=_("Only published events can be cancelled."),
    )

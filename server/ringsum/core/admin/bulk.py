"""Bulk actions that report what they changed and what they skipped."""

from typing import Any

from django.contrib import messages
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import transaction
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils.text import capfirst
from django.utils.translation import gettext as _
from django.utils.translation import ngettext
from django_stubs_ext import StrOrPromise

from ringsum.core.content import update_entries

MAX_BULK_COUNT = 2000


@transaction.atomic
def run_bulk_update(
    request: HttpRequest,
    selection: QuerySet[Any],
    values: dict[str, object],
    *,
    condition: Q | None = None,
    skip_reason: StrOrPromise = "",
) -> None:
    """Set `values` on the entries of `selection` that meet `condition`, and tell the editor."""
    selected_count = selection.count()
    eligible = selection.select_related(None).filter(condition or Q())
    eligible_count = eligible.count()
    if eligible_count > MAX_BULK_COUNT:
        message = _(
            "You can change up to %(limit)d entries at once. Narrow the list with a filter."
        )
        messages.error(request, message % {"limit": MAX_BULK_COUNT})
        return

    updated_ids = update_entries(eligible, **values).updated_ids
    updated = selection.model._default_manager.filter(id__in=updated_ids)
    log_changes(request, updated, list(values))
    if count := len(updated_ids):
        message = ngettext("%(count)d entry changed.", "%(count)d entries changed.", count)
        messages.success(request, message % {"count": count})
    elif eligible_count:
        messages.info(request, _("There was nothing to change."))
    if count := selected_count - eligible_count:
        message = ngettext("%(count)d entry skipped.", "%(count)d entries skipped.", count)
        messages.warning(request, f"{message % {'count': count}} {skip_reason}")


def log_changes(request: HttpRequest, entries: QuerySet[Any], field_names: list[str]) -> None:
    """Add a line to the history of each of `entries`."""
    labels = [
        capfirst(str(entries.model._meta.get_field(name).verbose_name)) for name in field_names
    ]
    user_id: Any = request.user.pk
    LogEntry.objects.log_actions(user_id, entries, CHANGE, [{"changed": {"fields": labels}}])

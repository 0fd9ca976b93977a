from datetime import timedelta

from django.contrib import admin
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from ringsum.core.admin.cells import render_cell
from ringsum.core.clock_time import get_berlin_time
from ringsum.core.days import get_berlin_date
from ringsum.events.admin.forms import get_displayed_end
from ringsum.events.formatting import format_price
from ringsum.events.models import Event, EventStatus

ONE_DAY = timedelta(days=1)


class EventColumnsMixin:
    @admin.display(description=_("event"), ordering="title")
    def show_title(self, event: Event) -> str:
        location = " · ".join(part.name for part in (event.venue, event.city) if part is not None)
        title = render_to_string("events/admin/title.html", {"event": event})
        return render_cell(title, location, warning=get_draft_problem(event))

    @admin.display(description=_("when"), ordering="starts_at")
    def show_period(self, event: Event) -> str:
        context: dict[str, object] = {"event": event}
        ends_at = get_displayed_end(event)
        if ends_at and get_berlin_time(ends_at) - get_berlin_time(event.starts_at) >= ONE_DAY:
            context["last_day"] = get_berlin_date(ends_at)
        return render_to_string("events/admin/period.html", context)

    @admin.display(description=_("category"), ordering="category")
    def show_category(self, event: Event) -> str:
        return render_cell(event.get_category_display(), format_price(event))


def get_draft_problem(event: Event) -> str:
    """Return why a draft cannot be published, or an empty string."""
    if event.status != EventStatus.DRAFT:
        return ""
    if event.listed_until <= timezone.now():
        return str(_("The date has passed"))
    return "" if event.venue_id else str(_("The venue is missing"))

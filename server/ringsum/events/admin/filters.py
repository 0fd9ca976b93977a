from collections.abc import Iterator
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.db.models import Q, QuerySet
from django.http import HttpRequest
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminTextInputWidget

from ringsum.core.admin.fields import validate_year
from ringsum.core.admin.scopes import DRAFTS_SCOPE, Scope, ScopeFilter
from ringsum.events.models import Event, EventStatus
from ringsum.events.selectors import build_day_condition

PAST_SCOPE = "past"


class EventScopeFilter(ScopeFilter):
    def get_scopes(self) -> dict[str, Scope]:
        upcoming = Q(listed_until__gt=timezone.now())
        current = upcoming & ~Q(status=EventStatus.ARCHIVED)
        return {
            "upcoming": Scope(_("Upcoming"), current),
            "highlights": Scope(_("Highlights"), current & Q(is_highlight=True)),
            DRAFTS_SCOPE: Scope(_("Drafts"), Q(status=EventStatus.DRAFT)),
            PAST_SCOPE: Scope(_("Past or archived"), ~current),
            "all": Scope(_("All"), Q()),
        }


class DayForm(forms.Form):
    day = forms.DateField(
        label=_("On this day"),
        required=False,
        validators=[validate_year],
        widget=UnfoldAdminTextInputWidget(attrs={"type": "date"}),
    )


class DayFilter(admin.SimpleListFilter):
    title = ""
    parameter_name = "day"
    template = "unfold/filters/filters_field.html"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[Any]:
        return []

    def has_output(self) -> bool:
        return True

    def choices(self, changelist: Any) -> Iterator[Any]:
        yield {"form": DayForm({"day": self.value()})}

    def queryset(self, request: HttpRequest, queryset: QuerySet[Event]) -> QuerySet[Event]:
        form = DayForm({"day": self.value()})
        if not form.is_valid():
            raise IncorrectLookupParameters(f"day={self.value()!r} is not a date")
        day = form.cleaned_data["day"]
        return queryset.filter(build_day_condition(day)) if day else queryset

from datetime import date, timedelta
from typing import Any

from django import forms
from django.utils.dates import WEEKDAYS, WEEKDAYS_ABBR
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from unfold.widgets import UnfoldAdminDateWidget, UnfoldAdminRadioSelectWidget

from ringsum.core.days import get_berlin_date
from ringsum.events.models import LONG_RUNNING_THRESHOLD, Event
from ringsum.events.recurrence import (
    MAX_SERIES_SPAN,
    Frequency,
    Recurrence,
    get_period_on_day,
    get_week_of_month,
    list_repeat_days,
)


class RepeatForm(forms.Form):
    """Cleans to `days`, the days after the first on which `event` repeats."""

    frequency = forms.TypedChoiceField(
        label=gettext_lazy("How often?"), coerce=Frequency, widget=UnfoldAdminRadioSelectWidget
    )
    weekdays = forms.TypedMultipleChoiceField(
        label=gettext_lazy("On which days?"),
        choices=WEEKDAYS_ABBR,
        coerce=int,
        required=False,
        widget=forms.CheckboxSelectMultiple,
    )
    last_day = forms.DateField(
        label=gettext_lazy("Up to and including"),
        widget=UnfoldAdminDateWidget,
    )

    def __init__(self, data: Any, *, event: Event) -> None:
        super().__init__(data)
        self.event = event
        self.first_day = get_berlin_date(event.starts_at)
        frequency_field: Any = self.fields["frequency"]
        frequency_field.choices = describe_frequencies(self.first_day)

    def clean_last_day(self) -> date:
        last_day: date = self.cleaned_data["last_day"]
        latest_day = self.first_day + MAX_SERIES_SPAN
        if not self.first_day < last_day <= latest_day:
            raise forms.ValidationError(
                _("Choose a day after %(first)s and no later than %(latest)s."),
                params={"first": date_format(self.first_day), "latest": date_format(latest_day)},
            )
        return last_day

    def clean(self) -> None:
        if self.errors:
            return
        recurrence = Recurrence(**self.cleaned_data)
        is_daily = recurrence.frequency == Frequency.DAILY
        if is_daily and not recurrence.weekdays:
            raise forms.ValidationError(_("Choose at least one weekday."))
        days = list_repeat_days(self.first_day, recurrence)
        if not days:
            raise forms.ValidationError(_("No date falls into this period. Choose a later end."))
        next_start, _next_end = get_period_on_day(self.event, days[0])
        if self.event.listed_until > next_start:
            raise forms.ValidationError(
                _(
                    "The event would still be running when its next date begins. "
                    "First set its start and end to the hours of the first day."
                )
            )
        self.cleaned_data["days"] = days
        is_long_running = days[-1] - self.first_day >= LONG_RUNNING_THRESHOLD
        self.cleaned_data["is_daily_series"] = is_daily and is_long_running


def describe_frequencies(first_day: date) -> dict[Frequency, str]:
    """Return a label for each frequency that fits `first_day`, such as "Every Thursday"."""
    week = get_week_of_month(first_day)
    names = {"weekday": WEEKDAYS[first_day.weekday()], "day": first_day.day}
    labels = {
        Frequency.DAILY: _("Daily, such as opening hours"),
        Frequency.WEEKLY: _("Every %(weekday)s"),
        Frequency.BIWEEKLY: _("Every other %(weekday)s"),
        Frequency.MONTHLY_BY_DATE: _("Monthly on day %(day)s"),
    }
    labels_by_week = {
        1: _("Monthly on the first %(weekday)s"),
        2: _("Monthly on the second %(weekday)s"),
        3: _("Monthly on the third %(weekday)s"),
        4: _("Monthly on the fourth %(weekday)s"),
    }
    if week in labels_by_week:
        labels[Frequency.MONTHLY_BY_WEEKDAY] = labels_by_week[week]
    if (first_day + timedelta(weeks=1)).month != first_day.month:
        labels[Frequency.MONTHLY_BY_LAST_WEEKDAY] = _("Monthly on the last %(weekday)s")
    return {frequency: label % names for frequency, label in labels.items()}

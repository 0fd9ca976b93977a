from datetime import date, datetime, time, timedelta
from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.forms import ActionForm
from unfold.widgets import UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from ringsum.core.admin.entries import ContentEntryForm
from ringsum.core.clock_time import get_berlin_time
from ringsum.core.days import get_berlin_date, get_day_end
from ringsum.events.models import Event, EventCategory
from ringsum.media.forms import OptionalImageForm

FOLLOWING = "following"
# An end before the start but later than this is more likely a typing error than the next day.
LATEST_OVERNIGHT_END = time(8)


class ExtentField(forms.ChoiceField):
    """Asks which occurrences of a series a change applies to."""

    widget = UnfoldAdminRadioSelectWidget

    def __init__(self, **kwargs: Any) -> None:
        choices = [("single", _("Only this date")), (FOLLOWING, _("This and all following dates"))]
        super().__init__(choices=choices, initial="single", required=False, **kwargs)

    def has_changed(self, initial: Any, data: Any) -> bool:
        """The extent is not a value of the event, so it stays out of the event's history."""
        return False


def get_displayed_end(event: Event) -> datetime | None:
    """Return the end, or the last minute of an all-day event, whose stored end is exclusive."""
    if event.is_all_day and event.ends_at:
        return event.ends_at - timedelta(minutes=1)
    return event.ends_at


class EventForm(ContentEntryForm, OptionalImageForm):
    # The event that an add form duplicates.
    template_event: Event | None = None

    extent = ExtentField(label=_("Apply changes to"))

    class Meta:
        help_texts = {
            "is_all_day": _("For several days, enter the last day as the end."),
            "venue": _("Type to search, or add a new venue from the menu beside the field."),
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if not self.instance._state.adding:
            self.initial["ends_at"] = get_displayed_end(self.instance)
        elif self.template_event:
            self.instance.image = self.template_event.image
        if self.is_bound:
            self._fill_implied_inputs()

    def clean(self) -> dict[str, Any] | None:
        ends_at = self.cleaned_data.get("ends_at")
        if ends_at and self.cleaned_data.get("is_all_day"):
            self.cleaned_data["ends_at"] = get_day_end(get_berlin_date(ends_at))
        return super().clean()

    def _fill_implied_inputs(self) -> None:
        """An all-day event needs no times, and an end time needs no date."""
        submitted: Any = self.data
        self.data = data = submitted.copy()
        if data.get("is_all_day"):
            data["starts_at_1"] = "00:00" if data.get("starts_at_0") else ""
            data["ends_at_1"] = "23:59" if data.get("ends_at_0") else ""
        elif data.get("ends_at_1") and not data.get("ends_at_0"):
            data["ends_at_0"] = self._infer_end_date()

    def _infer_end_date(self) -> date | str:
        """Return the start's date, or the next one for hours such as 22:00 to 02:00."""
        start_date: str = self.data.get("starts_at_0", "")
        try:
            start, end = (
                get_berlin_time(self.fields["starts_at"].clean([start_date, self.data.get(name)]))
                for name in ("starts_at_1", "ends_at_1")
            )
        except forms.ValidationError:
            return start_date
        is_overnight = end < start and end.time() <= LATEST_OVERNIGHT_END
        return start.date() + timedelta(days=1) if is_overnight else start_date


class CancellationForm(forms.Form):
    extent = ExtentField(label=_("What do you want to cancel?"))


class EventActionForm(ActionForm):
    category = forms.ChoiceField(
        label="",
        choices=EventCategory.choices,
        required=False,
        widget=UnfoldAdminSelectWidget(
            attrs={
                "aria-label": _("category"),
                "class": ActionForm.base_fields["action"].widget.attrs["class"],
            }
        ),
    )

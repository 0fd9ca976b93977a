"""Form fields that accept values as editors type them."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any

from django import forms
from django.core.validators import RegexValidator
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminSplitDateTimeWidget

from ringsum.core.clock_time import resolve_berlin_time
from ringsum.core.days import VALID_YEARS
from ringsum.core.numbers import parse_decimal

TIME_FORMATS = ["%H:%M", "%H:%M:%S", "%H.%M", "%H"]

validate_https = RegexValidator(
    r"(?i)^https://", _("The app opens only links that start with https://."), code="not_https"
)


def validate_year(day: date) -> None:
    if day.year not in VALID_YEARS:
        raise forms.ValidationError(_("Check the year."), code="implausible_year")


class AmountField(forms.DecimalField):
    """Reads thousands separators and units as the spreadsheet import does, in both languages."""

    # `DecimalField` inherits from `IntegerField`, whose stub returns `int`.
    def to_python(self, value: Any) -> Decimal | None:  # type: ignore[override]
        number = parse_decimal(value) if isinstance(value, str) else None
        return super().to_python(value) if number is None else number


class MinuteDateTimeWidget(UnfoldAdminSplitDateTimeWidget):
    def __init__(self, attrs: dict[str, Any] | None = None) -> None:
        super().__init__(attrs)
        time_widget: Any = self.widgets[1]
        time_widget.format = TIME_FORMATS[0]


class BerlinDateTimeField(forms.SplitDateTimeField):
    """Unlike its base class, it accepts the hour that a clock change skips or repeats."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(input_time_formats=TIME_FORMATS, **kwargs)
        self.fields[0].validators.append(validate_year)

    def compress(self, data_list: Any) -> datetime | None:
        if data_list and None not in data_list:
            return resolve_berlin_time(datetime.combine(*data_list))
        return super().compress(data_list)

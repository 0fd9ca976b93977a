"""Amounts in the active language."""

from decimal import Decimal

from django.template.defaultfilters import floatformat
from django.utils.translation import gettext as _


def format_number(value: Decimal) -> str:
    return floatformat(value, "-1g")


def format_euros(amount: Decimal) -> str:
    return _("€%(amount)s") % {"amount": floatformat(amount, "-2g")}

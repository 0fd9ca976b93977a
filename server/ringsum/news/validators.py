from datetime import datetime

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from ringsum.core.days import get_berlin_today, get_day_end


def validate_publication_time(published_at: datetime) -> None:
    """The list is ordered by date, so a future date would keep the article at its top."""
    if published_at >= get_day_end(get_berlin_today()):
        raise ValidationError(_("The date cannot be in the future."), code="future_date")

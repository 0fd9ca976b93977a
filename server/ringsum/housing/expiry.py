from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from ringsum.housing.models import ListingStatus

EXPIRY_NOTICE_PERIOD = timedelta(days=7)


def build_expiring_condition() -> Q:
    """Match the active listings that expire within EXPIRY_NOTICE_PERIOD."""
    return Q(status=ListingStatus.ACTIVE, expires_at__lte=timezone.now() + EXPIRY_NOTICE_PERIOD)

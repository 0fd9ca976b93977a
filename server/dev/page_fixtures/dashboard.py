"""The dashboard in a state that the demo content lacks."""

from django.db import transaction
from django.test import Client
from django.urls import reverse

from dev.page_fixtures.sessions import get_editor
from ringsum.core.models import LegalPage, LegalSlug
from ringsum.events.models import Event, EventStatus

GAP_CITY_ID = "augsburg"
GAP_ISO_WEEKDAYS = (2, 3, 4)


@transaction.atomic
def render_dashboard_with_gaps(language: str) -> str:
    """Render it without an imprint and with days without events, then roll both changes back."""
    LegalPage.objects.filter(slug=LegalSlug.IMPRINT).delete()
    Event.objects.filter(city_id=GAP_CITY_ID, starts_at__iso_week_day__in=GAP_ISO_WEEKDAYS).update(
        status=EventStatus.DRAFT
    )
    client = Client(headers={"Accept-Language": language})
    client.force_login(get_editor())
    response = client.get(reverse("admin:index"))
    transaction.set_rollback(True)
    return response.text

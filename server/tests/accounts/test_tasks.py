from datetime import timedelta

import pytest
from django.utils import timezone

from ringsum.accounts.models import EmailLink, MemberSession, RateLimitHit
from ringsum.accounts.tasks import purge_expired_records
from tests.factories.accounts import UserFactory


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=10), (3, 1, 1)),
        (timedelta(hours=3), (0, 0, 1)),
        (timedelta(days=91), (0, 0, 0)),
    ],
)
def test_purge_deletes_expired_hits_links_and_sessions(
    api_client, time_machine, age, expected_counts
):
    UserFactory().sessions.create()
    api_client.post("/auth/magic", {"email": "resi@example.org"})
    time_machine.move_to(timezone.now() + age)

    purge_expired_records()

    assert (
        RateLimitHit.objects.count(),
        EmailLink.objects.count(),
        MemberSession.objects.count(),
    ) == expected_counts

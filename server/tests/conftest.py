from datetime import datetime

import hypothesis
import pytest
from django.contrib.auth.models import Group
from django.core.cache import caches
from django.utils import translation
from rest_framework.test import APIClient

from ringsum.core.days import BERLIN
from ringsum.core.signals import content_changed
from tests.factories.accounts import UserFactory

START_TIME = datetime(2027, 1, 11, 12, tzinfo=BERLIN)

# Every run generates the same examples, and a busy machine fails no test.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(autouse=True)
def _set_start_time(time_machine):
    """Makes each test independent of the date and the hour at which it runs. The clock ticks."""
    time_machine.move_to(START_TIME)


@pytest.fixture(autouse=True)
def _isolate_process_state(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    for cache in caches.all():
        cache.clear()
    # LocaleMiddleware leaves the language of the last request active.
    translation.deactivate()


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def admin_user(db):
    """Overrides pytest-django's fixture, which `admin_client` signs in."""
    return UserFactory(email="editor@example.org", is_staff=True, is_superuser=True)


@pytest.fixture
def editor_client(client, db):
    """Signed in as a member of the Editors group."""
    editor = UserFactory(is_staff=True)
    editor.groups.add(Group.objects.get(name="Editors"))
    client.force_login(editor)
    return client


@pytest.fixture
def content_signals():
    """The keyword arguments of each `content_changed` signal sent during the test."""
    calls = []

    def record_call(signal, **arguments):
        calls.append(arguments)

    content_changed.connect(record_call)
    yield calls
    content_changed.disconnect(record_call)

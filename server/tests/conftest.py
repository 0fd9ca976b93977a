import pytest
from django.core.cache import caches
from rest_framework.test import APIClient


@pytest.fixture(autouse=True)
def _isolate_process_state(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def api_client(db):
    return APIClient()

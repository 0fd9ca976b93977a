from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from ringsum.media.models import Image
from ringsum.media.selectors import get_file_url_prefix
from ringsum.media.tasks import delete_image_files, delete_unused_images
from tests.factories.events import EventFactory
from tests.factories.media import ImageFactory
from tests.storage import list_media_files
from tests.transactions import run_commit_hooks

pytestmark = pytest.mark.django_db


def test_image_is_served_uncompressed_with_a_long_cache_lifetime(client):
    response = client.get(ImageFactory().url, headers={"Accept-Encoding": "gzip"})

    assert response.getvalue()[:3] == b"\xff\xd8\xff"
    assert response["Cache-Control"] == "public, max-age=604800, immutable"


def test_files_are_deleted_only_when_the_deletion_commits():
    image = ImageFactory()

    with run_commit_hooks():
        image.delete()
        assert len(list_media_files()) == 2

    assert list_media_files() == []


def test_file_deletion_is_retried_after_a_storage_error(monkeypatch):
    image = ImageFactory()

    def fail_once(name):
        monkeypatch.undo()
        raise OSError("The storage is unavailable")

    monkeypatch.setattr(default_storage, "delete", fail_once)
    with run_commit_hooks():
        image.delete()

    assert list_media_files() == []


def test_late_file_deletion_keeps_an_image_that_was_stored_again():
    image = ImageFactory()

    delete_image_files(str(image.id), [image.file.name])

    assert default_storage.exists(image.file.name)


def test_storing_an_id_again_keeps_its_url():
    image = ImageFactory()

    assert ImageFactory(image_id=image.id).url == image.url


def test_url_prefix_is_that_of_an_s3_bucket(settings):
    options = {
        "bucket_name": "ringsum",
        "endpoint_url": "https://s3.example.org",
        "access_key": "key",
        "secret_key": "secret",
        "querystring_auth": False,
    }
    settings.STORAGES = {
        **settings.STORAGES,
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options},
    }

    assert get_file_url_prefix() == "https://s3.example.org/ringsum/"


def test_job_deletes_only_old_images_without_a_reference():
    used, _unused = ImageFactory.create_batch(2)
    EventFactory(image=used)
    Image.objects.update(created_at=timezone.now() - timedelta(days=2))
    recent = ImageFactory()

    delete_unused_images()

    assert set(Image.objects.all()) == {used, recent}

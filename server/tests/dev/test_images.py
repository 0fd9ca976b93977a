from pathlib import Path
from uuid import uuid4

import pytest

from dev.demo.images import ImageRegistry
from ringsum.media.models import Image

pytestmark = pytest.mark.django_db


def seed_image(**options):
    registry = ImageRegistry()
    image_id = registry.register_image("alps/azure", **options)
    registry.store_missing_images()
    return Image.objects.get(id=image_id)


@pytest.mark.parametrize("field_name", ["file", "thumbnail"])
def test_rerun_restores_missing_image_file(field_name):
    path = Path(getattr(seed_image(), field_name).path)
    original_bytes = path.read_bytes()
    path.unlink()

    seed_image()

    assert path.read_bytes() == original_bytes


def test_rerun_does_not_rewrite_existing_image_file():
    path = Path(seed_image().file.path)
    path.write_bytes(b"unchanged")

    seed_image()

    assert path.read_bytes() == b"unchanged"


def test_owned_image_shares_no_file():
    assert seed_image(owner_id=uuid4()).file.name != seed_image().file.name

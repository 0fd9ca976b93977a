from collections.abc import Sequence
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from ringsum.media.encoding import PHOTO_FORMATS, EncodedImage, encode_image
from ringsum.media.models import Image


def create_image(
    source: IO[bytes], *, formats: Sequence[str] = PHOTO_FORMATS, image_id: UUID | None = None
) -> Image:
    """Validate, re-encode and store `source`. Raises ValidationError like `encode_image`."""
    return store_image(encode_image(source, formats=formats), image_id=image_id)


def store_image(encoded: EncodedImage, *, image_id: UUID | None = None) -> Image:
    """Write the files and the row. An existing `image_id` is overwritten."""
    image_id = image_id or uuid4()
    image, _ = Image.objects.update_or_create(
        id=image_id,
        defaults={
            "file": _write_file(f"images/{image_id}.jpg", encoded.full_jpeg),
            "thumbnail": _write_file(f"images/{image_id}-small.jpg", encoded.thumbnail_jpeg),
            "width": encoded.width,
            "height": encoded.height,
        },
    )
    return image


def _write_file(name: str, content: bytes) -> str:
    return default_storage.save(name, ContentFile(content))

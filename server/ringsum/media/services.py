import logging
from collections.abc import Sequence
from typing import IO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from ringsum.core.errors import StorageUnavailableError
from ringsum.media.encoding import PHOTO_FORMATS, EncodedImage, encode_image
from ringsum.media.models import Image
from ringsum.media.tasks import delete_image_files

logger = logging.getLogger(__name__)


def create_image(
    source: IO[bytes], *, formats: Sequence[str] = PHOTO_FORMATS, image_id: UUID | None = None
) -> Image:
    """Validate, re-encode and store `source`. Raises ValidationError like `encode_image`."""
    return store_image(encode_image(source, formats=formats), image_id=image_id)


def store_image(encoded: EncodedImage, *, image_id: UUID | None = None) -> Image:
    """Write the files and the row. An existing `image_id` is overwritten."""
    image_id = image_id or uuid4()
    image, _is_created = Image.objects.update_or_create(
        id=image_id,
        defaults={
            **_write_files(image_id, encoded.full_jpeg, encoded.thumbnail_jpeg),
            "width": encoded.width,
            "height": encoded.height,
        },
    )
    return image


@transaction.atomic
def rename_image_files(image: Image) -> None:
    """Move the files of `image` to new random names, which invalidates its known URLs."""
    with image.file.open() as file, image.thumbnail.open() as thumbnail:
        names = _write_files(uuid4(), file.read(), thumbnail.read())
    Image.objects.filter(id=image.id).update(**names)
    delete_files_on_commit(image)


def delete_files_on_commit(image: Image) -> None:
    """Delete the files that `image` names. After a storage error, a Celery task retries."""
    image_id = str(image.id)
    file_names = [str(image.file), str(image.thumbnail)]

    def delete_or_enqueue() -> None:
        try:
            delete_image_files(image_id, file_names)
        except Exception:
            logger.exception("Cannot delete the files of Image %s; enqueuing a retry", image_id)
            delete_image_files.delay(image_id, file_names)

    transaction.on_commit(delete_or_enqueue, robust=True)


def build_file_names(key: UUID) -> tuple[str, str]:
    """Return the names of the full-size file and of the thumbnail."""
    # Random names do not compress in lists. The last 16 digits hold 62 random bits.
    stem = key.hex[-16:]
    return f"images/{stem}.jpg", f"images/{stem}-small.jpg"


def _write_files(key: UUID, full_jpeg: bytes, thumbnail_jpeg: bytes) -> dict[str, str]:
    """Return the stored names by field of Image."""
    file_name, thumbnail_name = build_file_names(key)
    return {
        "file": _write_file(file_name, full_jpeg),
        "thumbnail": _write_file(thumbnail_name, thumbnail_jpeg),
    }


def _write_file(name: str, content: bytes) -> str:
    try:
        return default_storage.save(name, ContentFile(content))
    except Exception as error:  # Storage backends share no exception class.
        logger.exception("Cannot store %s", name)
        raise StorageUnavailableError from error

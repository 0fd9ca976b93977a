import logging
from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from ringsum.media.models import Image
from ringsum.media.tasks import delete_image_files

logger = logging.getLogger(__name__)


@receiver(post_delete, sender=Image)
def delete_files_on_commit(instance: Image, **kwargs: Any) -> None:
    image_id = str(instance.id)
    file_names = [str(instance.file), str(instance.thumbnail)]

    def delete_or_enqueue() -> None:
        try:
            delete_image_files(image_id, file_names)
        except Exception:
            logger.exception("Cannot delete the files of Image %s; enqueuing a retry", image_id)
            delete_image_files.delay(image_id, file_names)

    transaction.on_commit(delete_or_enqueue, robust=True)

from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from ringsum.media.models import Image
from ringsum.media.services import delete_files_on_commit


@receiver(post_delete, sender=Image)
def handle_image_deletion(instance: Image, **kwargs: Any) -> None:
    delete_files_on_commit(instance)

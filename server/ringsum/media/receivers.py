from functools import partial
from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from ringsum.media.models import Image


@receiver(post_delete, sender=Image)
def delete_image_files(instance: Image, **kwargs: Any) -> None:
    for file in (instance.file, instance.thumbnail):
        transaction.on_commit(partial(file.delete, save=False))

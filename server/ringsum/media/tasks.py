from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.db.models import Exists, ManyToOneRel, OuterRef
from django.utils import timezone

from ringsum.media.models import Image

UNUSED_IMAGE_RETENTION = timedelta(days=1)


# Storage backends share no exception class. The retries span about a day.
@shared_task(autoretry_for=(Exception,), max_retries=100, retry_backoff=5, retry_backoff_max=1800)
def delete_image_files(image_id: str, file_names: list[str]) -> None:
    """Delete `file_names`, unless `image_id` has been stored under these names again."""
    if not Image.objects.filter(id=image_id, file__in=file_names).exists():
        for name in file_names:
            default_storage.delete(name)


@shared_task
def delete_unused_images() -> None:
    """Delete images older than UNUSED_IMAGE_RETENTION that no foreign key refers to."""
    images = Image.objects.filter(created_at__lt=timezone.now() - UNUSED_IMAGE_RETENTION)
    for relation in Image._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            rows = relation.field.model._base_manager
            images = images.exclude(Exists(rows.filter(**{relation.field.name: OuterRef("pk")})))
    images.delete()

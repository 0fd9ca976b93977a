from datetime import timedelta

from celery import shared_task
from django.db.models import Exists, ManyToOneRel, OuterRef
from django.utils import timezone

from ringsum.media.models import Image

UNUSED_IMAGE_RETENTION = timedelta(days=1)


@shared_task
def delete_unused_images() -> None:
    """Delete images older than UNUSED_IMAGE_RETENTION that no foreign key refers to."""
    images = Image.objects.filter(created_at__lt=timezone.now() - UNUSED_IMAGE_RETENTION)
    for relation in Image._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            rows = relation.field.model._base_manager
            images = images.exclude(Exists(rows.filter(**{relation.field.name: OuterRef("pk")})))
    images.delete()

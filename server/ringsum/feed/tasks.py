from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from ringsum.feed.models import Post, PostPhoto, PostStatus
from ringsum.feed.services import POST_LIMIT_WINDOW

UNATTACHED_PHOTO_RETENTION = timedelta(hours=24)


@shared_task
@transaction.atomic
def purge_expired_records() -> None:
    """Delete uploads that were never attached, and deleted posts that no longer count."""
    now = timezone.now()
    # A locked row is being attached to a post.
    photo_ids = list(
        PostPhoto.objects.filter(post=None, created_at__lt=now - UNATTACHED_PHOTO_RETENTION)
        .select_for_update(skip_locked=True)
        .values_list("pk", flat=True)
    )
    PostPhoto.objects.filter(pk__in=photo_ids).delete()
    Post.objects.filter(status=PostStatus.DELETED, created_at__lt=now - POST_LIMIT_WINDOW).delete()

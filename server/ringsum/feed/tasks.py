from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from ringsum.accounts.models import User
from ringsum.feed.models import Post, PostPhoto, PostStatus
from ringsum.feed.services import POST_LIMIT_WINDOW
from ringsum.media.services import rename_image_files

UNATTACHED_PHOTO_RETENTION = timedelta(hours=24)


# Storage backends share no exception class.
@shared_task(autoretry_for=(Exception,), max_retries=10, retry_backoff=30)
@transaction.atomic
def revoke_photo_urls(post_id: UUID) -> None:
    """Give the post's photos new URLs. Files are served to anyone who knows their URL."""
    # Every deletion of a photo holds one of these two locks, so it sees the current file names.
    User.objects.filter(posts=post_id).select_for_update(of=["self"], no_key=True).first()
    if post := Post.objects.select_for_update(no_key=True).filter(id=post_id).first():
        for image in post.images:
            rename_image_files(image)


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

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from ringsum.feed.models import Post, PostPhoto, PostStatus
from ringsum.feed.services import POST_LIMIT_WINDOW
from ringsum.media.services import rename_image_files

UNATTACHED_PHOTO_RETENTION = timedelta(hours=24)


@shared_task
def enqueue_url_revocations() -> None:
    """Enqueue every pending revocation. Also scheduled, which retries after any failure."""
    for photo_id in PostPhoto.objects.filter(needs_new_url=True).values_list("pk", flat=True):
        revoke_photo_url.apply_async((photo_id,), retry=False)


@shared_task
@transaction.atomic
def revoke_photo_url(photo_id: UUID) -> None:
    """Rename the photo's files, which are served to anyone who knows their URL."""
    # A concurrent deletion waits for this lock, and then reads the new file names.
    photos = PostPhoto.objects.filter(pk=photo_id, needs_new_url=True)
    if photo := photos.select_for_update(no_key=True).first():
        rename_image_files(photo.image)
        photos.update(needs_new_url=False)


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

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from ringsum.feed.models import PostPhoto
from ringsum.feed.services import broadcast_removed_posts
from ringsum.feed.tasks import revoke_photo_urls


def withdraw_hidden_posts(post_ids: Sequence[UUID]) -> None:
    """After the commit, remove the posts from open apps and invalidate their photos' URLs."""
    photos = PostPhoto.objects.filter(post_id__in=post_ids)
    ids_with_photos = set(photos.values_list("post_id", flat=True))

    def enqueue_tasks() -> None:
        for post_id in ids_with_photos:
            revoke_photo_urls.delay(post_id)

    # An unreachable broker is logged and does not fail the report or the decision.
    transaction.on_commit(enqueue_tasks, robust=True)
    broadcast_removed_posts(post_ids)

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from ringsum.feed.models import PostPhoto
from ringsum.feed.services import broadcast_removed_posts
from ringsum.feed.tasks import enqueue_url_revocations


def withdraw_hidden_posts(post_ids: Sequence[UUID]) -> None:
    """After the commit, remove the locked posts from open apps and revoke their photos' URLs."""
    if PostPhoto.objects.filter(post_id__in=post_ids).update(needs_new_url=True):
        # An unreachable broker is logged and does not fail the report or the decision.
        transaction.on_commit(enqueue_url_revocations.run, robust=True)
    broadcast_removed_posts(post_ids)

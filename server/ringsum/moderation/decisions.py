"""Editors' decisions. Rows are locked in the order author, post, case, as in a member's writes."""

from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from ringsum.accounts.models import User
from ringsum.feed.models import Post, PostStatus
from ringsum.feed.selectors import select_posts
from ringsum.feed.services import broadcast_removed_posts
from ringsum.moderation.hiding import withdraw_hidden_posts
from ringsum.moderation.models import CaseStatus, ReportCase


@transaction.atomic
def restore_post(post: Post, *, editor: User) -> None:
    """Publish the post and approve `post.text`, which reports then cannot hide again."""
    stored_post = _lock_post(post.id)
    stored_post.status = PostStatus.VISIBLE
    stored_post.review_reason = ""
    stored_post.approved_text = post.text
    stored_post.save()
    close_cases(stored_post.report_cases.all(), status=CaseStatus.KEPT, editor=editor)


@transaction.atomic
def remove_post(post: Post, *, reason: str, editor: User, suspend_author: bool = False) -> None:
    """Withdraw the post and delete its photos. Its author still sees the text and `reason`."""
    if suspend_author:
        suspend_member(post.author)
    post = _lock_post(post.id)
    post.photos.all().delete()
    post.status = PostStatus.REMOVED
    post.review_reason = reason
    post.save()
    status = CaseStatus.SUSPENDED if suspend_author else CaseStatus.REMOVED
    close_cases(post.report_cases.all(), status=status, editor=editor)
    broadcast_removed_posts([post.id])


def close_cases(cases: QuerySet[ReportCase], *, status: CaseStatus, editor: User) -> None:
    cases.filter(status=CaseStatus.OPEN).update(
        status=status, closed_at=timezone.now(), closed_by=editor
    )


@transaction.atomic
def suspend_member(user: User) -> None:
    """Hide the member's posts, and refuse their posts, uploads and reports until it is lifted."""
    # The update waits for the author's lock, so the query below includes a post in progress.
    if User.objects.filter(id=user.id, suspended_at=None).update(suspended_at=timezone.now()):
        visible_posts = user.posts.filter(status=PostStatus.VISIBLE).select_for_update(no_key=True)
        withdraw_hidden_posts(list(visible_posts.values_list("id", flat=True)))


def lift_suspension(user: User) -> None:
    User.objects.filter(id=user.id).update(suspended_at=None)


def _lock_post(post_id: UUID) -> Post:
    return get_object_or_404(select_posts().select_for_update(of=["self"], no_key=True), id=post_id)

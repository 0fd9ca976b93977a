from django.db.models import Prefetch, Q, QuerySet

from ringsum.accounts.models import User
from ringsum.feed.models import Post, PostPhoto, PostStatus

IS_PUBLIC = Q(status=PostStatus.VISIBLE, author__suspended_at=None)


def select_public_posts(*, city_id: str | None = None) -> QuerySet[Post]:
    posts = select_posts().filter(IS_PUBLIC)
    return posts.filter(city_id=city_id) if city_id else posts


def select_readable_posts(reader: User | None) -> QuerySet[Post]:
    """Return the public posts and, for a member, their own hidden and removed ones."""
    return select_posts().filter(IS_PUBLIC | Q(author=reader)) if reader else select_public_posts()


def select_posts() -> QuerySet[Post]:
    """Return all posts that their authors have not deleted, newest first."""
    return (
        Post.objects.exclude(status=PostStatus.DELETED)
        .select_related("author")
        .prefetch_related(Prefetch("photos", PostPhoto.objects.select_related("image")))
        .order_by("-created_at", "-id")
    )

"""A member's writes to posts. Each locks the author's row first, which keeps the limits exact."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from typing import IO
from uuid import UUID

from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.translation import gettext as _

from ringsum.accounts.models import User
from ringsum.accounts.services import ensure_not_suspended, lock_user
from ringsum.core.errors import ApiError
from ringsum.core.models import City
from ringsum.feed.models import Post, PostPhoto, PostStatus
from ringsum.feed.selectors import select_readable_posts
from ringsum.live.broadcast import broadcast_on_commit
from ringsum.media.models import Image
from ringsum.media.services import create_image

POST_LIMIT = 10
POST_LIMIT_WINDOW = timedelta(hours=24)


def upload_photo(uploader: User, source: IO[bytes]) -> Image:
    image = create_image(source)
    with transaction.atomic():
        PostPhoto.objects.create(image=image, uploader=lock_user(uploader))
    return image


@transaction.atomic
def create_post(
    author: User,
    *,
    city: City,
    text: str,
    photo_ids: Sequence[UUID] = (),
    idempotency_key: str = "",
) -> Post:
    """Create a post. A repeated `idempotency_key` updates the post that it created instead."""
    ensure_not_suspended(lock_user(author))
    if idempotency_key and (post := author.posts.filter(idempotency_key=idempotency_key).first()):
        return update_post(author, post.id, city=city, text=text, photo_ids=photo_ids)

    _enforce_post_limit(author)
    post = author.posts.create(city=city, text=text, idempotency_key=idempotency_key)
    _attach_photos(post, photo_ids)
    broadcast_on_commit(
        {"type": "postCreated", "id": str(post.id), "cityId": city.id, "authorId": str(author.id)}
    )
    return post


@transaction.atomic
def update_post(
    author: User,
    post_id: UUID,
    *,
    city: City | None = None,
    text: str | None = None,
    photo_ids: Sequence[UUID] | None = None,
) -> Post:
    """Change the given values. The status stays, so an edit does not unhide a post."""
    ensure_not_suspended(lock_user(author))
    post = _lock_own_post(author, post_id)
    if post.status == PostStatus.REMOVED:
        raise ApiError(_("A removed post can’t be edited."), code="post_removed", status_code=409)

    old_photo_ids = [image.id for image in post.images]
    new_photo_ids = old_photo_ids if photo_ids is None else list(photo_ids)
    city_id = city.id if city else post.city_id
    text = text or post.text
    if (city_id, text, new_photo_ids) == (post.city_id, post.text, old_photo_ids):
        return post

    _attach_photos(post, new_photo_ids)
    if not set(new_photo_ids) <= set(old_photo_ids):
        # An editor's approval does not cover photos that were added later.
        post.approved_text = ""
    post.city_id, post.text, post.edited_at = city_id, text, timezone.now()
    post.save()
    post.refresh_from_db()
    return post


@transaction.atomic
def delete_post(author: User, post_id: UUID) -> None:
    """Erase the text, the photos and the reports. The row stays for the daily limit."""
    lock_user(author)
    post = _lock_own_post(author, post_id)
    post.photos.all().delete()
    post.report_cases.all().delete()
    post.status = PostStatus.DELETED
    post.text = post.approved_text = post.review_reason = ""
    post.save()
    broadcast_removed_posts([post.id])


def broadcast_removed_posts(post_ids: Iterable[UUID]) -> None:
    if ids := [str(post_id) for post_id in post_ids]:
        broadcast_on_commit({"type": "postRemoved", "ids": ids})


def _lock_own_post(author: User, post_id: UUID) -> Post:
    posts = select_readable_posts(author).select_for_update(of=["self"], no_key=True)
    post = get_object_or_404(posts, id=post_id)
    if post.author_id != author.id:
        raise PermissionDenied
    return post


def _enforce_post_limit(author: User) -> None:
    recent_posts = author.posts.filter(created_at__gt=timezone.now() - POST_LIMIT_WINDOW)
    creation_times = list(recent_posts.values_list("created_at", flat=True)[:POST_LIMIT])
    if len(creation_times) < POST_LIMIT:
        return
    retry_at = creation_times[-1] + POST_LIMIT_WINDOW
    local_retry_at = timezone.localtime(retry_at)
    message = _("You can write %(limit)d posts in 24 hours. The next is possible on %(time)s.") % {
        "limit": POST_LIMIT,
        "time": f"{date_format(local_retry_at)}, {local_retry_at:%H:%M}",
    }
    raise ApiError(message, code="post_limit", status_code=429, retry_at=retry_at)


def _attach_photos(post: Post, photo_ids: Sequence[UUID]) -> None:
    """Attach `photo_ids` in that order, and delete the post's other photos."""
    photos = (
        PostPhoto.objects.filter(Q(post=None) | Q(post=post), uploader_id=post.author_id)
        .select_for_update()
        .in_bulk(photo_ids)
    )
    if len(photos) != len(photo_ids):
        error = ValidationError(_("A photo is no longer available."), code="unknown_photo")
        raise ValidationError({"photo_ids": error})
    PostPhoto.objects.filter(post=post).exclude(pk__in=photo_ids).delete()
    for position, photo_id in enumerate(photo_ids):
        photos[photo_id].post = post
        photos[photo_id].position = position
    PostPhoto.objects.bulk_update(photos.values(), ["post", "position"])

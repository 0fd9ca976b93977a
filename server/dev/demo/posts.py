from collections.abc import Sequence
from datetime import timedelta

from django.utils import timezone

from dev.demo.images import ImageRegistry
from dev.demo.records import build_id, load_records
from ringsum.accounts.models import User
from ringsum.feed.models import Post, PostStatus


def seed_posts(images: ImageRegistry, members: Sequence[User]) -> None:
    for record in load_records("posts"):
        author = members[record["author"] % len(members)]
        post, _ = Post.objects.update_or_create(
            id=build_id("post", record["text"]),
            defaults={
                "author": author,
                "city_id": record["city"],
                "text": record["text"],
                "status": PostStatus.VISIBLE,
                "review_reason": "",
                "edited_at": None,
                "created_at": timezone.now() - timedelta(hours=record["hours_ago"]),
            },
        )
        # Deleting a post deletes its image files, so posts share no image with other content.
        image_ids = [images.register_image(name, owner_id=post.id) for name in record["photos"]]
        post.photos.exclude(image_id__in=image_ids).delete()
        for position, image_id in enumerate(image_ids):
            post.photos.update_or_create(
                image_id=image_id, defaults={"uploader": author, "position": position}
            )

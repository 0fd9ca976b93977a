from typing import Any

from django.db.models.signals import post_delete, pre_delete
from django.dispatch import receiver

from ringsum.accounts.models import User
from ringsum.feed.models import PostPhoto, PostStatus
from ringsum.feed.services import broadcast_removed_posts
from ringsum.media.models import Image


@receiver(post_delete, sender=PostPhoto)
def delete_photo_image(instance: PostPhoto, **kwargs: Any) -> None:
    Image.objects.filter(id=instance.image_id).delete()


@receiver(pre_delete, sender=User)
def broadcast_deleted_account_posts(instance: User, **kwargs: Any) -> None:
    visible_posts = instance.posts.filter(status=PostStatus.VISIBLE)
    broadcast_removed_posts(visible_posts.values_list("id", flat=True))

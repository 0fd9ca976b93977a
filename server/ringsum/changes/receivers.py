from typing import Any
from uuid import UUID

from django.dispatch import receiver
from django.utils import timezone

from ringsum.changes.models import ContentChange, ItemType
from ringsum.core.content import BATCH_SIZE
from ringsum.core.models import ContentEntry
from ringsum.core.signals import content_changed
from ringsum.events.models import Event
from ringsum.housing.models import HousingListing
from ringsum.news.models import NewsArticle

ITEM_TYPES = {Event: ItemType.EVENT, NewsArticle: ItemType.NEWS, HousingListing: ItemType.HOUSING}


@receiver(content_changed)
def store_content_changes(
    sender: type[ContentEntry], status_changed_ids: list[UUID], moved_ids: list[UUID], **kwargs: Any
) -> None:
    now = timezone.now()
    entries = sender._default_manager.filter(id__in={*status_changed_ids, *moved_ids})
    ContentChange.objects.bulk_create(
        [
            ContentChange(
                item_id=entry_id,
                item_type=ITEM_TYPES[sender],
                status=status,
                event_id=entry_id if sender is Event else None,
                changed_at=now,
            )
            for entry_id, status in entries.values_list("id", "status")
        ],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["item_id"],
        update_fields=["status", "changed_at"],
    )

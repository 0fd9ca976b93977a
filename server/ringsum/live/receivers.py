from typing import Any
from uuid import UUID

from django.dispatch import receiver

from ringsum.core.signals import content_changed
from ringsum.events.models import Event
from ringsum.live.broadcast import broadcast_on_commit

MAX_EVENT_IDS = 100


@receiver(content_changed, sender=Event)
def broadcast_event_changes(
    status_changed_ids: list[UUID], moved_ids: list[UUID], **kwargs: Any
) -> None:
    ids = sorted(map(str, {*status_changed_ids, *moved_ids}))
    if ids:
        broadcast_on_commit(
            {"type": "eventChanged", "ids": ids if len(ids) <= MAX_EVENT_IDS else None}
        )

from uuid import UUID

from django.db import transaction
from django.db.models.signals import post_save
from django.dispatch import receiver

from ringsum.core.models import City
from ringsum.core.signals import content_changed
from ringsum.events.models import Event
from ringsum.news.models import NewsArticle
from ringsum.search.indexing import index_articles, index_events
from ringsum.search.tasks import refresh_index


@receiver(content_changed, sender=Event)
def index_changed_events(ids: list[UUID], **kwargs: object) -> None:
    index_events(ids)


@receiver(content_changed, sender=NewsArticle)
def index_changed_articles(ids: list[UUID], **kwargs: object) -> None:
    index_articles(ids)


@receiver(post_save, sender=City)
def schedule_index_refresh(created: bool, **kwargs: object) -> None:
    # A city can have too many entries to index within a request. If the broker is down, the
    # hourly run of the same task picks the new name up.
    if not created:
        transaction.on_commit(refresh_index.delay, robust=True)

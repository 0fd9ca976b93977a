from django.core.management.base import BaseCommand

from ringsum.search.indexing import rebuild_index
from ringsum.search.models import ArticleDocument, EventDocument


class Command(BaseCommand):
    help = "Rebuilds the search index from the published events and articles."

    def handle(self, *args: object, **options: object) -> None:
        rebuild_index()
        event_count = EventDocument.objects.count()
        article_count = ArticleDocument.objects.count()
        self.stdout.write(f"Indexed {event_count} events and {article_count} articles.")

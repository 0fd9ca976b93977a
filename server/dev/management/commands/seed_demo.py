from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from dev.demo.accounts import seed_accounts
from dev.demo.events import seed_events
from dev.demo.housing import seed_housing
from dev.demo.images import ImageRegistry
from dev.demo.legal import seed_legal_pages
from dev.demo.news import seed_news
from dev.demo.posts import seed_posts
from dev.demo.reports import seed_reports
from dev.models import DemoMarker
from ringsum.accounts.models import User
from ringsum.core.version import record_content_change
from ringsum.events.models import Event, Venue
from ringsum.housing.models import HousingListing
from ringsum.news.models import NewsArticle

GUARDED_MODELS = (User, Venue, Event, NewsArticle, HousingListing)


class Command(BaseCommand):
    help = "Fill an empty or demo database with invented content for the next two weeks."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        _mark_demo_database()
        images = ImageRegistry()
        members = seed_accounts()
        seed_events(images)
        seed_news(images)
        seed_housing(images)
        seed_posts(images, members)
        seed_reports()
        seed_legal_pages()
        images.store_missing_images()
        record_content_change()
        self.stdout.write(
            f"Demo content is ready: {Event.objects.count()} events, "
            f"{NewsArticle.objects.count()} articles, {HousingListing.objects.count()} listings."
        )


def _mark_demo_database() -> None:
    if DemoMarker.objects.exists():
        return
    if any(model.objects.exists() for model in GUARDED_MODELS):
        raise CommandError(
            "The database has content or accounts that seed_demo did not create. "
            "Set DATABASE_URL to an empty database."
        )
    DemoMarker.objects.create()

import json
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.models import DemoMarker
from dev.page_fixtures.documents import render_documents
from dev.page_fixtures.records import create_records
from dev.page_fixtures.sessions import create_sessions


class Command(BaseCommand):
    help = "Prepare the server's pages for `npm run screenshots`, and print the result as JSON."

    def handle(self, *args: Any, **options: Any) -> None:
        if not DemoMarker.objects.exists():
            raise CommandError("The database has no demo content. Run seed_demo first.")
        fixtures = {
            "sessionKeys": create_sessions(),
            "routes": create_records(),
            "documents": render_documents(),
        }
        self.stdout.write(json.dumps(fixtures))

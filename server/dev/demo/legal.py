from dev.demo.records import load_records
from ringsum.core.models import LegalPage


def seed_legal_pages() -> None:
    for record in load_records("legal"):
        LegalPage.objects.update_or_create(
            slug=record["slug"], language=record["language"], defaults=record
        )

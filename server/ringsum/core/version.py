"""The content version, which invalidates cached responses in every process."""

from uuid import UUID

from django.db import connection

from ringsum.core.models import ContentVersion


def record_content_change() -> None:
    """Replace the version. Call it last in a transaction, since it locks the row until commit."""
    ContentVersion.objects.bulk_create(
        [ContentVersion(id=1)], update_conflicts=True, unique_fields=["id"], update_fields=["value"]
    )


def get_content_version() -> UUID | None:
    """Return the current version, or None before the first write."""
    # Raw SQL: this is a cache hit's only query, and the ORM takes longer to compile it than
    # PostgreSQL takes to run it.
    with connection.cursor() as cursor:
        cursor.execute("SELECT value FROM core_contentversion")
        row = cursor.fetchone()
    return row[0] if row else None

from pathlib import Path

from django.conf import settings


def list_media_files():
    return sorted(path.name for path in Path(settings.MEDIA_ROOT).rglob("*.jpg"))

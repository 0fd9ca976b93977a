"""Access to the data files in content/."""

from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

import yaml
from django.utils.text import slugify

CONTENT_DIRECTORY = Path(__file__).parent / "content"

Record = dict[str, Any]


def load_records(name: str) -> list[Record]:
    records: list[Record] = yaml.safe_load((CONTENT_DIRECTORY / f"{name}.yaml").read_bytes())
    return records


def build_id(*parts: object) -> UUID:
    """Return an id that depends only on `parts`, so that a rerun updates the same row."""
    return uuid5(NAMESPACE_URL, "/".join(["ringsum-demo", *map(str, parts)]))


def build_url(section: str, title: str) -> str:
    return f"https://example.org/{section}/{slugify(title)}"

"""The words by which a query names a city."""

from django.core.cache import cache

from ringsum.core.models import City
from ringsum.search.normalization import build_index_text, extract_index_words

# Run `rebuild_search_index` after a change.
ENGLISH_CITY_NAMES = {"München": "Munich", "Nürnberg": "Nuremberg"}
CACHE_TIMEOUT_SECONDS = 60


def extract_city_words(city_name: str) -> list[str]:
    return extract_index_words(f"{city_name}\n{ENGLISH_CITY_NAMES.get(city_name, '')}")


def find_city_ids(patterns: list[str]) -> list[str]:
    """Return the ids of the cities whose index text contains one of `patterns`."""
    index_texts = cache.get_or_set("search-city-texts", _load_index_texts, CACHE_TIMEOUT_SECONDS)
    return [
        city_id
        for city_id, index_text in (index_texts or {}).items()
        if any(pattern in index_text for pattern in patterns)
    ]


def _load_index_texts() -> dict[str, str]:
    return {city.id: build_index_text(extract_city_words(city.name)) for city in City.objects.all()}

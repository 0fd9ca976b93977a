"""Selects the documents that the filters of a search admit, in the order that breaks ties."""

from dataclasses import dataclass
from datetime import date

from django.db.models import Q
from django.utils import timezone

from ringsum.core.days import get_berlin_today, get_day_end, get_day_start
from ringsum.search.matching import Candidates
from ringsum.search.models import NOT_ENDED, ArticleDocument, EventDocument
from ringsum.search.ranking import CANDIDATE_FIELDS

# Built once, since resolving field names takes as long as most search queries do.
EVENT_DOCUMENTS: Candidates = EventDocument.objects.values(*CANDIDATE_FIELDS, "series_id").order_by(
    "starts_at", "pk"
)
ARTICLE_DOCUMENTS: Candidates = ArticleDocument.objects.values(*CANDIDATE_FIELDS).order_by(
    "-published_at", "-pk"
)


@dataclass(frozen=True)
class SearchFilters:
    city_id: str | None = None
    date_from: date | None = None
    date_to: date | None = None
    category: str | None = None


def select_event_documents(filters: SearchFilters) -> Candidates:
    today = get_berlin_today()
    date_from = filters.date_from or today
    start = timezone.now() if date_from == today else get_day_start(date_from)
    is_listed = Q(listed_until__gt=start)
    if date_from >= today:
        # The OR never changes the result. Without it, the planner takes the two conditions for
        # independent, expects too few rows, and stops reading frequent words in date order.
        is_listed = NOT_ENDED & (is_listed | Q(has_ended=True))
    is_first_of_series = Q(previous_listed_until=None) | Q(previous_listed_until__lte=start)
    documents = EVENT_DOCUMENTS.filter(is_listed, is_first_of_series)
    if filters.date_to:
        documents = documents.filter(starts_at__lt=get_day_end(filters.date_to))
    if filters.city_id:
        documents = documents.filter(city_id=filters.city_id)
    if filters.category:
        documents = documents.filter(category=filters.category)
    return documents


def select_article_documents(filters: SearchFilters) -> Candidates:
    documents = ARTICLE_DOCUMENTS.all()
    if filters.date_from:
        documents = documents.filter(published_at__gte=get_day_start(filters.date_from))
    if filters.date_to:
        documents = documents.filter(published_at__lt=get_day_end(filters.date_to))
    if filters.city_id:
        # State-wide articles have no city.
        documents = documents.filter(city_id__in=[filters.city_id, ""])
    return documents

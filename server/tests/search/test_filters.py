from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.core import CityFactory
from tests.factories.news import NewsArticleFactory
from tests.search.factories import build_march_time, create_event, create_events, create_series


def get_start_days(results):
    return [event["startsAt"][:10] for event in results["events"]]


def test_city_filter_selects_events(find_event_titles):
    create_event("Jazz am Inn", venue__city__id="passau")
    create_event("Jazz an der Isar", venue__city__id="muenchen")

    assert find_event_titles("jazz", cityId="passau") == ["Jazz am Inn"]


def test_city_filter_keeps_state_wide_topics(find_topic_titles):
    NewsArticleFactory(title="Bahn am Inn", city=CityFactory(id="passau"))
    NewsArticleFactory(title="Bahn an der Isar", city=CityFactory(id="muenchen"))
    NewsArticleFactory(title="Bahn in Bayern", published_at=build_march_time(1))

    assert find_topic_titles("bahn", cityId="passau") == ["Bahn am Inn", "Bahn in Bayern"]


def test_category_filter_selects_events(find_event_titles):
    create_event("Jazz live", category="concert")
    create_event("Jazz im Film", category="cinema")

    assert find_event_titles("jazz", category="cinema") == ["Jazz im Film"]


def test_date_range_covers_whole_berlin_days(search):
    create_event("Jazz", starts_at=build_march_time(26, 22), ends_at=build_march_time(27, 0))
    create_event("Jazz", starts_at=build_march_time(27, 12))
    create_event("Jazz", starts_at=build_march_time(28, 23))
    create_event("Jazz", starts_at=build_march_time(29, 0))

    results = search("jazz", dateFrom="2027-03-27", dateTo="2027-03-28")

    assert get_start_days(results) == ["2027-03-27", "2027-03-28"]


def test_date_range_selects_topics_by_publication(find_topic_titles):
    for day in (1, 2, 3):
        NewsArticleFactory(title=f"Bahn {day}", published_at=build_march_time(day))

    assert find_topic_titles("bahn", dateFrom="2027-03-02", dateTo="2027-03-02") == ["Bahn 2"]


@pytest.mark.parametrize("filters", [{}, {"dateFrom": "2027-03-10"}])
def test_ended_events_are_excluded(find_event_titles, time_machine, filters):
    create_event("Jazz beendet", starts_at=build_march_time(10, 13))
    create_event("Jazz läuft", starts_at=build_march_time(10, 14))
    time_machine.shift(timedelta(hours=3))

    assert find_event_titles("jazz", **filters) == ["Jazz läuft"]


def test_past_date_range_finds_ended_events(find_event_titles):
    create_event("Jazz", starts_at=build_march_time(2))

    assert find_event_titles("jazz", dateFrom="2027-03-01") == ["Jazz"]


def test_series_shows_once_with_its_next_date(search):
    create_series("Jazz", days=[3, 17, 24])

    assert get_start_days(search("jazz")) == ["2027-03-17"]


def test_series_shows_its_first_date_in_the_range(search):
    create_series("Jazz", days=[11, 17, 24])

    assert get_start_days(search("jazz", dateFrom="2027-03-12")) == ["2027-03-17"]


def test_series_with_differing_titles_shows_once(find_event_titles):
    series_id = uuid4()
    create_event("Jazzbrunch", series_id=series_id, starts_at=build_march_time(11))
    create_event("Jazz", series_id=series_id, starts_at=build_march_time(12))

    assert find_event_titles("jazz") == ["Jazzbrunch"]


def test_long_series_does_not_hide_later_events(find_event_titles):
    start_times = [build_march_time(11) + timedelta(days=offset) for offset in range(200)]
    create_events("Picasso täglich", start_times, series_id=uuid4())
    create_event("Picasso im Gespräch", starts_at=start_times[-1])

    assert find_event_titles("picasso") == ["Picasso täglich", "Picasso im Gespräch"]

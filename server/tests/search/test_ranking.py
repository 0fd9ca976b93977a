import pytest

from tests.factories.core import CityFactory
from tests.factories.news import NewsArticleFactory
from tests.search.factories import build_march_time, create_event, create_events


@pytest.mark.parametrize("query", ["radweg münchen", "radweg munich", "radweg mün", "radweg chen"])
def test_topic_of_the_named_city_ranks_first_despite_a_full_page_of_newer_matches(
    find_topic_titles, query
):
    city = CityFactory(id="muenchen")
    NewsArticleFactory(title="Radweg", city=city, published_at=build_march_time(1))
    NewsArticleFactory.create_batch(20, title="Umbau", teaser="Ein Radweg.", city=city)

    assert find_topic_titles(query) == ["Radweg"] + ["Umbau"] * 19


def test_topics_match_title_before_teaser(find_topic_titles):
    NewsArticleFactory(title="Neuer Radweg", published_at=build_march_time(1))
    NewsArticleFactory(title="Umbau", teaser="Mehr Radwege.", published_at=build_march_time(2))
    NewsArticleFactory(title="Haushalt")

    assert find_topic_titles("radweg") == ["Neuer Radweg", "Umbau"]


def test_opera_ranks_above_kooperation(find_event_titles):
    create_event("Kooperation", starts_at=build_march_time(11))
    create_event("Carmen", description="Oper in vier Akten", starts_at=build_march_time(12))
    create_event("Opernball", starts_at=build_march_time(13))
    create_event("Kinderoper", starts_at=build_march_time(14))
    create_event("Oper", starts_at=build_march_time(15))

    assert find_event_titles("Oper") == ["Oper", "Kinderoper", "Opernball", "Carmen", "Kooperation"]


@pytest.mark.parametrize(
    ("earlier_title", "later_title"),
    [("Kooperation", "Opernball"), ("Kooperation", "Kinderoper"), ("Opernball", "Oper")],
)
def test_stronger_match_ranks_first_despite_a_full_page_of_earlier_matches(
    find_event_titles, earlier_title, later_title
):
    create_events(earlier_title, [build_march_time(11)] * 60)
    create_event(later_title, starts_at=build_march_time(30))

    assert find_event_titles("oper") == [later_title] + [earlier_title] * 49


def test_equal_matches_are_ordered_by_start(find_event_titles):
    create_event("Jazz später", starts_at=build_march_time(20))
    create_event("Jazz früher", starts_at=build_march_time(11))

    assert find_event_titles("jazz") == ["Jazz früher", "Jazz später"]

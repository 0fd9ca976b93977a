from uuid import uuid4

import pytest

from tests.factories.news import NewsArticleFactory
from tests.search.factories import EMPTY_RESULTS, build_march_time, create_event, create_events


@pytest.mark.parametrize(
    ("query", "expected_correction"),
    [
        ("flohmakrt", "flohmarkt"),
        ("flomarkt", "flohmarkt"),
        ("flohhmarkt", "flohmarkt"),
        ("vlohmarkt", "flohmarkt"),
        ("nuernbreg", "nürnberg"),
        ("straqe", "straße"),
        ("markt nürnbrg", "markt nürnberg"),
        ("flohmakrt nürnbrg", "flohmarkt nürnberg"),
    ],
)
def test_typo_is_corrected(search, query, expected_correction):
    create_event("Flohmarkt Nürnberg", description="Jede Marke, die ganze Straße.")

    results = search(query)

    assert [event["title"] for event in results["events"]] == ["Flohmarkt Nürnberg"]
    assert results["correctedQuery"] == expected_correction


def test_ambiguous_typo_is_corrected_to_the_more_frequent_word(search):
    create_event("Konzept")
    create_event("Konzert im Park")
    create_event("Konzert am See")

    assert search("konzext")["correctedQuery"] == "konzert"


def test_typo_inside_a_longer_word_is_corrected_and_keeps_that_match(search):
    create_event("Lesung", description="Unter der Lichtreklame")
    create_event("Lichter")

    results = search("lichtre")

    assert [event["title"] for event in results["events"]] == ["Lichter", "Lesung"]
    assert results["correctedQuery"] == "lichter"


def test_typo_is_not_searched_in_the_text_if_its_correction_fills_the_page(
    search, django_assert_num_queries
):
    create_events("Film", [build_march_time(11)] * 50)
    NewsArticleFactory.create_batch(20, title="Film")
    search("film")  # Caches the city names.

    with django_assert_num_queries(9):
        search("flim")


def test_series_that_matches_the_typo_and_its_correction_appears_once(find_event_titles):
    series_id = uuid4()
    create_event("Lesung", description="Flimmern und Rauschen", series_id=series_id)
    create_event("Film", series_id=series_id, starts_at=build_march_time(12))

    assert find_event_titles("flim") == ["Film"]


def test_correctly_spelled_word_is_not_replaced(search):
    create_event("Wein", venue__city__id="passau")
    create_event("Wien", venue__city__id="bamberg")

    assert search("wein", cityId="bamberg") == EMPTY_RESULTS


def test_correction_without_a_match_is_not_reported(search):
    create_event("Flohmarkt", starts_at=build_march_time(1))

    assert search("flohmakrt") == EMPTY_RESULTS

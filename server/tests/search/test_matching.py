from uuid import uuid4

import pytest

from tests.factories.core import CityFactory
from tests.factories.news import NewsArticleFactory
from tests.search.factories import build_march_time, create_event, create_events

EMPTY_RESULTS = {"events": [], "topics": [], "correctedQuery": None}
EIGHT_WORDS = "jazz rock blues soul funk swing punk folk"


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("nuernberg", "Nürnberg liest"),
        ("nurnberg", "Nürnberg liest"),
        ("Nürnberg", "Nürnberg liest"),
        ("Nürnberg", "Nuernberg liest"),
        ("strasse", "Fest der Straße"),
        ("Straße", "Strassenfest"),
        ("markt", "Flohmarkt"),
        ("märkte", "Flohmarkt"),
        ("konzerte", "Jazzkonzert"),
        ("openair", "Open-Air"),
        ("openair", "Open Air am See"),
        ("open-air", "Openair"),
        ("fuehrung", "Führung"),
        ("fuehrung", "Stadtführung"),
        ("führungen", "Stadtführung"),
        ("erlebnis", "Kinoerlebnis"),
        ("cafe", "Repair-Café"),
        ("rocknroll", "Rock’n’Roll"),
        ("dj", "DJ-Abend"),
        ("tanz in der stadt", "Stadt voller Tanz"),
    ],
)
def test_query_finds_title_without_correction(search, query, title):
    create_event(title)
    create_event("Lesung")

    results = search(query)

    assert [event["title"] for event in results["events"]] == [title]
    assert results["correctedQuery"] is None


def test_acceptance_check_12_unknown_word_finds_nothing(search):
    create_event("Jazzkonzert")
    NewsArticleFactory()

    assert search("zzqx") == EMPTY_RESULTS


@pytest.mark.parametrize("query", ["!!", "%%", "__", "\\\\", "' OR 1=1 --", "🎷🎷"])
def test_punctuation_and_wildcards_find_nothing(search, query):
    create_event("Jazzkonzert!!")
    NewsArticleFactory()

    assert search(query) == EMPTY_RESULTS


def test_every_term_must_match(find_event_titles):
    create_event("Jazz im Park", venue__city__id="muenchen")
    create_event("Jazz im Keller", venue__city__id="nuernberg", venue__address="Am Tor 1")
    create_event("Lesung", venue__city__id="muenchen")

    assert find_event_titles("jazz münchen") == ["Jazz im Park"]


@pytest.mark.parametrize(("query", "expected"), [("munich", ["Isar"]), ("nuremberg", ["Pegnitz"])])
def test_english_city_name_matches(find_event_titles, query, expected):
    create_event("Isar", venue__city__id="muenchen")
    create_event("Pegnitz", venue__city__id="nuernberg")

    assert find_event_titles(query) == expected


@pytest.mark.parametrize("query", ["radweg münchen", "radweg munich", "radweg mün", "radweg chen"])
def test_topic_of_the_named_city_ranks_first_despite_a_full_page_of_newer_matches(
    find_topic_titles, query
):
    city = CityFactory(id="muenchen")
    NewsArticleFactory(title="Radweg", city=city, published_at=build_march_time(1))
    NewsArticleFactory.create_batch(20, title="Umbau", teaser="Ein Radweg.", city=city)

    assert find_topic_titles(query) == ["Radweg"] + ["Umbau"] * 19


def test_ninth_term_must_match(find_event_titles):
    create_event(f"{EIGHT_WORDS} Tango")
    create_event(f"{EIGHT_WORDS} Salsa")

    assert find_event_titles(f"{EIGHT_WORDS} tango") == [f"{EIGHT_WORDS} Tango"]


def test_typo_in_ninth_term_is_corrected(search):
    create_event(f"{EIGHT_WORDS} Tango")

    assert search(f"{EIGHT_WORDS} tnago")["correctedQuery"] == f"{EIGHT_WORDS} tango"


def test_article_without_words_in_its_heading_is_found_by_teaser(find_topic_titles):
    NewsArticleFactory(title="?!", teaser="Neuer Radweg", city=None)

    assert find_topic_titles("radweg") == ["?!"]


@pytest.mark.parametrize(
    ("query", "category"),
    [
        ("Konzert", "concert"),
        ("concerts", "concert"),
        ("Kino", "cinema"),
        ("cinema", "cinema"),
        ("Ausstellungen", "exhibition"),
        ("Flohmärkte", "fleamarket"),
        ("flea market", "fleamarket"),
        ("Familien", "family"),
        ("kids", "family"),
        ("Nachtleben", "nightlife"),
    ],
)
def test_category_name_matches_in_both_languages(find_event_titles, query, category):
    create_event("Blaue Stunde", category=category)
    create_event("Lesung")

    assert find_event_titles(query) == ["Blaue Stunde"]


@pytest.mark.parametrize(
    "fields",
    [
        {"description": "Mit Blick auf die Sternwarte."},
        {"venue__name": "Alte Sternwarte"},
        {"venue__address": "An der Sternwarte 2"},
    ],
)
def test_query_matches_beyond_the_title(find_event_titles, fields):
    create_event("Lesung", **fields)

    assert find_event_titles("sternwarte") == ["Lesung"]


def test_topics_match_title_before_teaser(find_topic_titles):
    NewsArticleFactory(title="Neuer Radweg", published_at=build_march_time(1))
    NewsArticleFactory(title="Umbau", teaser="Mehr Radwege.", published_at=build_march_time(2))
    NewsArticleFactory(title="Haushalt")

    assert find_topic_titles("radweg") == ["Neuer Radweg", "Umbau"]


def test_two_letter_term_does_not_match_inside_a_word(find_event_titles):
    create_event("Adjektive")

    assert find_event_titles("dj") == []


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

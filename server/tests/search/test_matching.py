import pytest

from tests.factories.news import NewsArticleFactory
from tests.search.factories import EMPTY_RESULTS, create_event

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


def test_two_letter_term_does_not_match_inside_a_word(find_event_titles):
    create_event("Adjektive")

    assert find_event_titles("dj") == []

import unicodedata

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from ringsum.search.normalization import build_index_text, extract_index_words, normalize_word
from ringsum.search.terms import MatchLevel, Term, parse_terms

SEED = 20270110
# Umlauts never follow "q" in German, and normalization relies on that.
german_words = st.text(alphabet="abcdeeeghilmnooprstuuäöüß", min_size=4, max_size=14)
property_settings = settings(database=None, deadline=None, max_examples=300)


def contains_query(text, query):
    index_text = build_index_text(extract_index_words(text))
    return all(
        any(pattern in index_text for pattern in term.build_patterns(MatchLevel.INFIX))
        for term in parse_terms(query)
    )


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("Nürnberg", "nurnberg"),
        ("NUERNBERG", "nurnberg"),
        ("Straße", "strasse"),
        ("STRAẞE", "strasse"),
        ("Café", "cafe"),
        ("Queer", "queer"),
        ("Kadıköy", "kadikoy"),
    ],
)
def test_normalize_word_folds_case_accents_and_umlauts(word, expected):
    assert normalize_word(word) == expected


def test_parse_terms_drops_filler_words():
    assert parse_terms("Konzerte in der Au") == [Term("konzerte", "konzert"), Term("au", "au")]


def test_parse_terms_keeps_filler_words_of_query_without_other_words():
    assert parse_terms("the") == [Term("the", "the")]


def test_extract_index_words_ignores_soft_hyphen():
    assert extract_index_words("Floh\u00admarkt") == ["flohmarkt"]


@seed(SEED)
@property_settings
@given(german_words)
def test_umlaut_spellings_normalize_equally(word):
    transcribed = word.translate(str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "ß": "ss"}))
    unaccented = word.translate(str.maketrans("äöü", "aou"))
    decomposed = unicodedata.normalize("NFD", word)

    for spelling in (transcribed, unaccented, decomposed, word.upper()):
        assert parse_terms(spelling) == parse_terms(word)


@seed(SEED)
@property_settings
@given(st.text())
def test_normalization_is_idempotent(text):
    for term in parse_terms(text):
        assert normalize_word(term.word) == term.word


@seed(SEED)
@property_settings
@given(st.text())
def test_terms_hold_only_letters_and_digits(text):
    assert [term for term in parse_terms(text) if not term.stem.isalnum()] == []


@seed(SEED)
@property_settings
@given(st.text())
def test_text_contains_itself(text):
    assert contains_query(text, text)


@seed(SEED)
@property_settings
@given(german_words, german_words.filter(lambda word: len(normalize_word(word)) > 2), german_words)
def test_compound_contains_its_part(head, part, tail):
    assert contains_query(head + part + tail, part)

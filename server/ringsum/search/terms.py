"""Turns a query into terms, and a term into the substrings that match it in indexed text."""

from dataclasses import dataclass
from enum import IntEnum

from ringsum.search.normalization import normalize_word, split_words

MIN_STEM_LENGTH = 4
# A shorter term has no trigram of its own and occurs inside most words.
MIN_INFIX_LENGTH = 3
INFLECTION_SUFFIXES = ("en", "er", "e", "n", "s")
STOP_WORDS = frozenset(
    {"am", "an", "auf", "bei", "das", "dem", "den", "der", "des", "die", "ein", "eine", "fur"}
    | {"im", "in", "mit", "und", "vom", "von", "zu", "zum", "zur"}
    | {"and", "at", "for", "of", "the", "with"}
)


class MatchLevel(IntEnum):
    """Where a term occurs in a word. The end of a German compound names what it is."""

    INFIX = 1
    PREFIX = 2
    SUFFIX = 3
    WHOLE_WORD = 4


@dataclass(frozen=True)
class Term:
    word: str
    stem: str

    def build_patterns(self, min_level: MatchLevel) -> list[str]:
        """Return substrings of which indexed text contains one if it matches at `min_level`."""
        forms = dict.fromkeys([self.stem, self.word])
        if min_level == MatchLevel.WHOLE_WORD or len(self.word) == 1:
            return [f" {form} " for form in forms]
        if len(self.word) < MIN_INFIX_LENGTH:
            return [f" {self.word} " if min_level == MatchLevel.SUFFIX else f" {self.word}"]
        if min_level == MatchLevel.INFIX:
            return [self.stem]
        suffix_patterns = [f"{form} " for form in forms]
        if min_level == MatchLevel.SUFFIX:
            return suffix_patterns
        return [f" {self.stem}", *suffix_patterns]


def strip_inflection(word: str) -> str:
    for suffix in INFLECTION_SUFFIXES:
        if word.endswith(suffix) and len(word) - len(suffix) >= MIN_STEM_LENGTH:
            return word.removesuffix(suffix)
    return word


def is_filler_word(word: str) -> bool:
    return word in STOP_WORDS or (len(word) == 1 and word.isalpha())


def parse_terms(query: str) -> list[Term]:
    """Return the terms that a result must all contain. Filler words count only on their own."""
    words = [word for word in dict.fromkeys(map(normalize_word, split_words(query))) if word]
    content_words = [word for word in words if not is_filler_word(word)] or words
    return [Term(word, strip_inflection(word)) for word in content_words]

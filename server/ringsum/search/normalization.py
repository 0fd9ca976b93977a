"""Maps the spellings of German text to one form, for documents and queries alike."""

import re
import unicodedata
from functools import lru_cache

WORD_PATTERN = re.compile(r"[^\W_]+")
# The lookbehind and the possessive quantifier keep the scan of a plain word linear.
COMPOUND_PATTERN = re.compile(r"(?<![^\W_])[^\W_]++(?:[-\u2010\u2011'\u2019][^\W_]+)+")
# The "e" of ae, oe and ue. "que" is never an umlaut, and "queer" must differ from "quer".
UMLAUT_E_PATTERN = re.compile(r"(?<=[aou])(?<!qu)e+")
# German joins or hyphenates its compounds. These loanwords are also written with a space.
SPACED_COMPOUND_PATTERN = re.compile(
    r"\b(?:after work|big band|hip hop|jam session|open air|poetry slam|pub quiz"
    r"|science slam|second hand|stand up|street food)"
)
SOFT_HYPHEN = "\u00ad"
# Precedes a word's tail in indexed text, so that the tail does not count as the start of a word.
FRAGMENT_MARKER = "-"


def convert_to_lowercase(text: str) -> str:
    # Lowercasing "İ" adds a combining dot, which WORD_PATTERN would treat as a separator.
    composed_text = unicodedata.normalize("NFKC", text.replace(SOFT_HYPHEN, ""))
    return composed_text.replace("İ", "i").lower()


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, with their accents."""
    return WORD_PATTERN.findall(convert_to_lowercase(text))


def extract_index_words(text: str) -> list[str]:
    """Return the words of `text` and its joined compounds: "Open-Air" adds "openair"."""
    lowercase_text = convert_to_lowercase(text)
    compounds = COMPOUND_PATTERN.findall(lowercase_text)
    compounds += SPACED_COMPOUND_PATTERN.findall(lowercase_text)
    joined_compounds = ["".join(WORD_PATTERN.findall(compound)) for compound in compounds]
    return WORD_PATTERN.findall(lowercase_text) + joined_compounds


def strip_accents(word: str) -> str:
    decomposed_word = unicodedata.normalize("NFKD", word.casefold())
    return "".join(WORD_PATTERN.findall(decomposed_word)).replace("\u0131", "i")


def normalize_word(word: str) -> str:
    """Map "Nürnberg", "nuernberg" and "nurnberg" to "nurnberg", and "Straße" to "strasse"."""
    return UMLAUT_E_PATTERN.sub("", strip_accents(word))


@lru_cache(maxsize=20_000)
def build_index_forms(word: str) -> str:
    """Return the normalized `word`, then its tail from each "e" that normalization drops.

    The "oe" in "Kinoerlebnis" is no umlaut, so the tail "erlebnis" must stay findable.
    """
    plain_word = strip_accents(word)
    tails = [
        FRAGMENT_MARKER + normalize_word(plain_word[match.start() :])
        for match in UMLAUT_E_PATTERN.finditer(plain_word)
    ]
    return " ".join([normalize_word(word), *tails])


def build_index_text(words: list[str]) -> str:
    """Return the distinct index forms of `words`, each with a space on both sides."""
    return f" {' '.join(dict.fromkeys(map(build_index_forms, words)))} "

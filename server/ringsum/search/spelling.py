"""Corrects the words of a query to those of indexed content."""

from itertools import product

from rapidfuzz.distance import OSA

from ringsum.search.normalization import normalize_word, split_words
from ringsum.search.vocabulary import find_similar_words, is_correctable

MIN_LENGTH_FOR_TWO_EDITS = 8
MAX_CANDIDATES_PER_WORD = 2
MAX_SUGGESTION_COUNT = 4
# The combinations of candidates grow exponentially with this number.
MAX_MISSPELLED_WORD_COUNT = 6


def suggest_queries(query: str) -> list[str]:
    """Return corrected versions of `query`, those with the fewest replaced words first."""
    words = split_words(query)
    usage_counts = find_similar_words(words)
    alternatives = [[word, *_select_candidates(word, usage_counts)] for word in words]
    if sum(len(spellings) > 1 for spellings in alternatives) > MAX_MISSPELLED_WORD_COUNT:
        return []
    _, *suggestions = sorted(
        product(*alternatives), key=lambda suggestion: len(set(suggestion) - set(words))
    )
    return [" ".join(suggestion) for suggestion in suggestions[:MAX_SUGGESTION_COUNT]]


def _select_candidates(word: str, usage_counts: dict[str, int]) -> list[str]:
    """Return the closest replacements for `word`, or none if it is spelled correctly."""
    if not is_correctable(word):
        return []
    edit_counts = {candidate: _count_edits(word, candidate) for candidate in usage_counts}
    if 0 in edit_counts.values():
        return []
    max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    candidates = [candidate for candidate, count in edit_counts.items() if count <= max_edit_count]
    candidates.sort(
        key=lambda candidate: (edit_counts[candidate], -usage_counts[candidate], candidate)
    )
    return candidates[:MAX_CANDIDATES_PER_WORD]


def _count_edits(word: str, candidate: str) -> int:
    normalized_distance = OSA.distance(normalize_word(word), normalize_word(candidate))
    return min(OSA.distance(word, candidate), normalized_distance)

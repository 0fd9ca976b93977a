"""Spelling correction against the words of indexed content, by symmetric deletion.

Two words that differ by one inserted, dropped, replaced or swapped letter become equal when at
most one letter is deleted from each, so one index lookup finds every candidate.
"""

from collections.abc import Mapping
from itertools import product

from rapidfuzz.distance import OSA

from ringsum.core.content import BATCH_SIZE
from ringsum.search.models import MAX_WORD_LENGTH, VocabularyWord
from ringsum.search.normalization import normalize_word, split_words

MIN_WORD_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
MAX_CANDIDATES_PER_WORD = 2
MAX_SUGGESTION_COUNT = 4
# The combinations of candidates grow exponentially with this number.
MAX_MISSPELLED_WORD_COUNT = 6


def is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH


def build_deletion_keys(word: str) -> list[str]:
    variants = [word, *(word[:index] + word[index + 1 :] for index in range(len(word)))]
    return sorted({normalize_word(variant) for variant in variants})


def add_vocabulary_words(usage_counts: Mapping[str, int]) -> None:
    """Insert the new words of `usage_counts`, and add its counts to those of stored words."""
    words = list(filter(is_correctable, usage_counts))
    stored_words = VocabularyWord.objects.filter(word__in=words)
    stored_counts = dict(stored_words.values_list("word", "usage_count"))
    VocabularyWord.objects.bulk_create(
        [
            VocabularyWord(
                word=word,
                deletion_keys=build_deletion_keys(word),
                usage_count=stored_counts.get(word, 0) + usage_counts[word],
            )
            for word in words
            if usage_counts[word] or word not in stored_counts
        ],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["word"],
        update_fields=["usage_count"],
    )


def count_edits(word: str, candidate: str) -> int:
    normalized_distance = OSA.distance(normalize_word(word), normalize_word(candidate))
    return min(OSA.distance(word, candidate), normalized_distance)


def select_candidates(word: str, vocabulary: dict[str, int]) -> list[str]:
    """Return the closest replacements for `word`, or none if it is spelled correctly."""
    if not is_correctable(word):
        return []
    edit_counts = {candidate: count_edits(word, candidate) for candidate in vocabulary}
    if 0 in edit_counts.values():
        return []
    max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    candidates = [candidate for candidate in vocabulary if edit_counts[candidate] <= max_edit_count]
    candidates.sort(
        key=lambda candidate: (edit_counts[candidate], -vocabulary[candidate], candidate)
    )
    return candidates[:MAX_CANDIDATES_PER_WORD]


def suggest_queries(query: str) -> list[str]:
    """Return corrected versions of `query`, those with the fewest replaced words first."""
    words = split_words(query)
    deletion_keys = [
        key for word in words if is_correctable(word) for key in build_deletion_keys(word)
    ]
    if not deletion_keys:
        return []
    matches = VocabularyWord.objects.filter(deletion_keys__overlap=deletion_keys)
    vocabulary = dict(matches.values_list("word", "usage_count"))
    alternatives = [[word, *select_candidates(word, vocabulary)] for word in words]
    if sum(len(spellings) > 1 for spellings in alternatives) > MAX_MISSPELLED_WORD_COUNT:
        return []
    _, *suggestions = sorted(
        product(*alternatives), key=lambda suggestion: len(set(suggestion) - set(words))
    )
    return [" ".join(suggestion) for suggestion in suggestions[:MAX_SUGGESTION_COUNT]]

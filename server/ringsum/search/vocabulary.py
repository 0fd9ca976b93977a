"""Stores the words of indexed content, and finds similar ones by symmetric deletion.

Two words that differ by one inserted, dropped, replaced or swapped letter become equal when at
most one letter is deleted from each, so one index lookup finds every candidate.
"""

from collections.abc import Iterable, Mapping

from ringsum.core.content import BATCH_SIZE
from ringsum.search.models import MAX_WORD_LENGTH, VocabularyWord
from ringsum.search.normalization import normalize_word

MIN_WORD_LENGTH = 4


def is_correctable(word: str) -> bool:
    return word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH


def add_vocabulary_words(usage_counts: Mapping[str, int]) -> None:
    """Insert the new words of `usage_counts`, and add its counts to those of stored words."""
    words = list(filter(is_correctable, usage_counts))
    stored_words = VocabularyWord.objects.filter(word__in=words)
    stored_counts = dict(stored_words.values_list("word", "usage_count"))
    VocabularyWord.objects.bulk_create(
        [
            VocabularyWord(
                word=word,
                deletion_keys=_build_deletion_keys(word),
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


def find_similar_words(words: Iterable[str]) -> dict[str, int]:
    """Return the usage count of each stored word that shares a deletion key with one of `words`."""
    deletion_keys = [
        key for word in words if is_correctable(word) for key in _build_deletion_keys(word)
    ]
    if not deletion_keys:
        return {}
    matches = VocabularyWord.objects.filter(deletion_keys__overlap=deletion_keys)
    return dict(matches.values_list("word", "usage_count"))


def _build_deletion_keys(word: str) -> list[str]:
    variants = [word, *(word[:index] + word[index + 1 :] for index in range(len(word)))]
    return sorted({normalize_word(variant) for variant in variants})

"""Finds misspellings and shortened words, in the query and in the organisation's records."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tappet.models.search import SearchWord
from tappet.search.edit_distance import compute_edit_distance
from tappet.search.vocabulary import TRADE_TERMS, TRADE_WORDS, stem_word

MIN_WORD_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 8
# A word counts as a misspelling of one that is at least this many times as frequent.
MIN_FREQUENCY_RATIO = 3


@dataclass(frozen=True)
class Spellings:
    standard_word: str
    variant_terms: frozenset[str] = frozenset()


def is_trade_word(word: str) -> bool:
    return stem_word(word) in TRADE_TERMS


def is_variant_of(variant: str, word: str) -> bool:
    """Tell whether variant can be word mistyped or truncated."""
    if len(variant) < MIN_WORD_LENGTH or variant[0] != word[0] or is_trade_word(variant):
        return False
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    return word.startswith(variant) or compute_edit_distance(variant, word) <= max_distance


def is_inflected_variant_of(variant: str, word: str) -> bool:
    """Tell whether variant has the stem of a trade word with one letter wrong, as "squeeling" has."""
    stem = stem_word(variant)
    return word in TRADE_WORDS and len(stem) == len(word) and is_variant_of(stem, word)


def count_similar_words(session: Session, org_id: UUID, word: str) -> dict[str, int]:
    """Return the entry count of each indexed word that is within two edits of word or shares a prefix."""
    rows = session.execute(
        select(SearchWord.word, SearchWord.entry_count).where(
            SearchWord.org_id == org_id,
            SearchWord.word >= word[0],
            SearchWord.word < chr(ord(word[0]) + 1),
            SearchWord.entry_count > 0,
            or_(
                func.levenshtein_less_equal(SearchWord.word, word, 2) <= 2,
                func.starts_with(SearchWord.word, word),
                func.starts_with(word, SearchWord.word),
            ),
        )
    )
    return {row.word: row.entry_count for row in rows if row.word.isalpha()}


def correct_word(word: str, entry_counts: dict[str, int]) -> str:
    own_count = entry_counts.get(word, 0)
    corrections = [
        candidate
        for candidate in entry_counts.keys() | TRADE_WORDS
        if (is_variant_of(word, candidate) or is_inflected_variant_of(word, candidate))
        and (
            entry_counts.get(candidate, 0) >= MIN_FREQUENCY_RATIO * own_count
            or (own_count == 1 and is_trade_word(candidate))
        )
    ]
    return min(
        corrections,
        key=lambda candidate: (
            compute_edit_distance(word, candidate),
            -entry_counts.get(candidate, 0),
            candidate,
        ),
        default=word,
    )


def find_spellings(session: Session, org_id: UUID, word: str) -> Spellings:
    if len(word) < MIN_WORD_LENGTH or not word.isalpha():
        return Spellings(word)
    entry_counts = count_similar_words(session, org_id, word)
    standard_word = correct_word(word, entry_counts)
    if standard_word != word:
        entry_counts = count_similar_words(session, org_id, standard_word)
    standard_term = stem_word(standard_word)
    inflections = {standard_word} | {other for other in entry_counts if stem_word(other) == standard_term}
    standard_count = sum(entry_counts.get(inflection, 0) for inflection in inflections)
    max_variant_count = max(MIN_FREQUENCY_RATIO, standard_count / MIN_FREQUENCY_RATIO)
    variants = {word} | {
        candidate
        for candidate, entry_count in entry_counts.items()
        if entry_count <= max_variant_count
        and any(is_variant_of(candidate, inflection) for inflection in inflections)
    }
    return Spellings(standard_word, frozenset(map(stem_word, variants)) - {standard_term})

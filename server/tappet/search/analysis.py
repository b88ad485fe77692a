"""Turns text as technicians type it into tokens. Records and queries go through the same steps."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from typing import Literal

from tappet.search.vocabulary import (
    ACTION_TERMS,
    FAILURE_MODES,
    QUALIFIER_TERMS,
    STANDARD_FORMS,
    STOP_WORDS,
    Phrase,
    split_words,
    stem_word,
)

TokenRole = Literal["subject", "fault", "action", "qualifier"]

# The length of the longest phrase that starts with each stem.
MAX_PHRASE_LENGTHS = {phrase[0]: len(phrase) for phrase in sorted((*STANDARD_FORMS, *FAILURE_MODES), key=len)}


@dataclass(frozen=True)
class Token:
    word: str
    term: str
    role: TokenRole
    failure_mode: str | None = None

    @property
    def concept(self) -> str:
        """The term that this token shares with every other word for the same thing."""
        return f"fault_{self.failure_mode}" if self.failure_mode else self.term


def match_phrases(words: Sequence[str], phrases: Mapping[Phrase, str]) -> Iterator[tuple[str, str | None]]:
    """Yield each longest run of words that is in phrases with its value, and every other word with None."""
    stems = tuple(map(stem_word, words))
    start = 0
    while start < len(words):
        if stems[start] not in MAX_PHRASE_LENGTHS:
            yield words[start], None
            start += 1
            continue
        end = min(start + MAX_PHRASE_LENGTHS[stems[start]], len(words))
        while end > start + 1 and stems[start:end] not in phrases:
            end -= 1
        yield " ".join(words[start:end]), phrases.get(stems[start:end])
        start = end


@lru_cache(maxsize=4096)
def create_token(word: str, failure_mode: str | None) -> Token:
    term = "".join(stem_word(part) for part in word.split())
    if failure_mode:
        return Token(word, term, "fault", failure_mode)
    if term in ACTION_TERMS:
        return Token(word, term, "action")
    if term in QUALIFIER_TERMS or len(word) == 1 or (word.isdigit() and len(word) < 3):
        return Token(word, term, "qualifier")
    return Token(word, term, "subject")


def analyse_text(text: str) -> list[Token]:
    standard_words = [
        word
        for phrase, standard_form in match_phrases(split_words(text), STANDARD_FORMS)
        for word in (standard_form or phrase).replace("/", " ").split()
    ]
    return [
        create_token(phrase, failure_mode)
        for phrase, failure_mode in match_phrases(standard_words, FAILURE_MODES)
        if phrase not in STOP_WORDS
    ]


def select_topic_tokens(tokens: Sequence[Token]) -> list[Token]:
    """Select the tokens that name a component or a fault."""
    return [token for token in tokens if token.role in ("subject", "fault")]


def extract_concepts(text: str) -> set[str]:
    return {token.concept for token in select_topic_tokens(analyse_text(text))}


def list_compounds(tokens: Sequence[Token]) -> list[tuple[Token, Token, str]]:
    """List adjacent subjects with their joined term, by which "drive shaft" matches "driveshaft"."""
    return [
        (first, second, stem_word(first.word + second.word))
        for first, second in pairwise(tokens)
        if first.role == second.role == "subject"
    ]


def collect_index_terms(tokens: Sequence[Token]) -> set[str]:
    return {term for token in tokens for term in (token.term, token.concept)}

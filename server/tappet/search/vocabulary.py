"""Loads vocabulary.toml into lookup tables."""

import hashlib
import re
import tomllib
import unicodedata
from functools import lru_cache
from pathlib import Path

from Stemmer import Stemmer

Phrase = tuple[str, ...]

MAX_WORD_LENGTH = 40
# An abbreviation with slashes such as "l/h" or "g/box", a code such as "e42", a word, or a number.
WORD_PATTERN = re.compile(r"\b[a-z](?:/[a-z])*/[a-z]+\b|[a-z]{1,3}\d[a-z\d]*|[^\W\d_]+|\d+")
# Stemming would merge each of these with a word that is not a fault, such as "plugged" with "plug".
UNSTEMMED_WORDS = frozenset({"blocked", "plugged", "holed", "shorted", "crushed", "pitted", "hunting"})

VOCABULARY_TEXT = Path(__file__).with_name("vocabulary.toml").read_text(encoding="utf-8")
VOCABULARY_VERSION = hashlib.sha256(VOCABULARY_TEXT.encode()).hexdigest()
VOCABULARY = tomllib.loads(VOCABULARY_TEXT)


def split_words(text: str) -> list[str]:
    """Split text into lower-case words without accents or apostrophes."""
    plain_text = re.sub(
        "[\u0300-\u036f]|['’]s\\b|['’](?=t\\b)", "", unicodedata.normalize("NFKD", text).lower()
    )
    return [word for word in WORD_PATTERN.findall(plain_text) if len(word) <= MAX_WORD_LENGTH]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A Stemmer is not thread-safe, so none is shared.
    return word if word in UNSTEMMED_WORDS else str(Stemmer("english", 0).stemWord(word))


def stem_phrase(text: str) -> Phrase:
    return tuple(stem_word(word) for word in split_words(text))


def split_entries(entries: str) -> list[str]:
    return [entry.strip() for entry in entries.split(",")]


STOP_WORDS = frozenset(split_entries(VOCABULARY["stop_words"]))
ACTION_TERMS = frozenset(stem_phrase(VOCABULARY["actions"]))
QUALIFIER_TERMS = frozenset(stem_phrase(VOCABULARY["qualifiers"]))
STANDARD_FORMS: dict[Phrase, str] = {
    stem_phrase(alias): standard_form
    for standard_form, aliases in VOCABULARY["aliases"].items()
    for alias in split_entries(aliases)
}
FAILURE_MODES: dict[Phrase, str] = {
    stem_phrase(phrase): failure_mode
    for failure_mode, phrases in VOCABULARY["faults"].items()
    for phrase in split_entries(phrases)
}
TRADE_WORDS = frozenset(
    word
    for entries in (
        VOCABULARY["actions"],
        VOCABULARY["qualifiers"],
        VOCABULARY["components"],
        *VOCABULARY["aliases"],
        *VOCABULARY["faults"].values(),
    )
    for word in split_words(entries)
    if word not in STOP_WORDS
)
TRADE_TERMS = frozenset(stem_word(word) for word in TRADE_WORDS)

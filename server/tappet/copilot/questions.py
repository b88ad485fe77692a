"""Separates what a question asks for from what it is about."""

import re
from dataclasses import dataclass
from typing import Literal

from rapidfuzz.distance import OSA

Intent = Literal["history", "procedure", "safety", "parts", "last_service", "health"]

INTENT_PATTERNS: dict[Intent, str] = {
    "history": (
        r"happen\w*|history|seen|previous\w*|in the past|similar|went wrong|what (fixed|caused|solved)"
        r"|how (often|many times)|last time"
    ),
    "procedure": (
        r"how (do|to|can|should|would)|(?<!safety )steps(?= to| for|\?|$)"
        r"|(?<!safety )(procedure|instruction)s?|the manual"
    ),
    "safety": (
        r"safe(ty|ly)?(?! (valve|switch|relay|guard|gate|chain|pin|rail|sensor|light|curtain))"
        r"( (step|protocol|rule|procedure|instruction)s?)?"
        r"|hazards|ppe|loto|lock ?out|lock it out|isolate|precautions?|danger\w*|risks?"
    ),
    "parts": r"parts|(which|what) part|spares|a spare|stock|inventory|on hand|do we have",
    "last_service": (
        r"(last|next|latest|recent) (servic\w+|maint\w*|pm)|(serviced|maintained)( last)?|(service|pm) due"
    ),
    "health": (
        r"health\w*|uptime|downtime|mtbf|reliab\w+|(what|its|good|bad) condition|how is it (doing|running)"
    ),
}
FILLER_PATTERN = (
    r"last|times?|problems?|issues?|asset|equipment|machine|work order|job|things?|records?|says?|wrong"
    r"|today|yesterday|morning|night|week|month|year|recently|lately|think|usually|used?|weird|strange|funny"
    r"|(working|work) on|before (i |we )?start\w*"
)
DATE_QUESTION_PATTERN = r"\bwhen (was|were|did)\b|\blast time\b"
QUESTION_START_PATTERN = (
    r"(how|what|when|which|why|where|who|has|have|is|are|do|does|did|can|should|seen|tell|show|any)\b"
)
MISSPELT_KEYWORDS = ("safety", "healthy", "serviced", "happened", "before", "procedure", "instructions")


@dataclass(frozen=True)
class Question:
    intents: frozenset[Intent]
    # The prompt without the words that express intents.
    subject: str
    # The first sentence that reports a problem rather than asks something, if there is one.
    statement: str | None
    asks_for_date: bool


def correct_keyword(match: re.Match[str]) -> str:
    word = match.group()
    for keyword in MISSPELT_KEYWORDS:
        if OSA.distance(word, keyword) == 1 and not keyword.startswith(word):
            return keyword
    return word


def find_statement(prompt: str) -> str | None:
    for sentence in re.split(r"(?<=[.!?])\s+|\n", prompt):
        text = sentence.strip().rstrip(".!")
        if text and not text.endswith("?") and not re.match(QUESTION_START_PATTERN, text, re.IGNORECASE):
            return text[0].upper() + text[1:]
    return None


def parse_question(prompt: str) -> Question:
    text = re.sub(r"[a-z]{5,}", correct_keyword, prompt.lower())
    intents = frozenset(
        intent for intent, pattern in INTENT_PATTERNS.items() if re.search(rf"\b({pattern})\b", text)
    )
    subject = re.sub(rf"\b({'|'.join([*INTENT_PATTERNS.values(), FILLER_PATTERN])})\b", " ", text)
    asks_for_date = re.search(DATE_QUESTION_PATTERN, text) is not None
    if asks_for_date and not intents:
        intents = frozenset(["history"])
    return Question(intents, subject, find_statement(prompt), asks_for_date)

"""Separates what a question asks for from what it is about."""

import re
from dataclasses import dataclass
from typing import Literal

from tappet.search.analysis import extract_concepts
from tappet.search.edit_distance import compute_edit_distance

Intent = Literal["history", "procedure", "safety", "parts", "last_service", "health"]

INTENT_PATTERNS: dict[Intent, str] = {
    "history": (
        r"happen\w*|history|seen|previous\w*|in the past|similar|went wrong|what (fixed|caused|solved)"
        r"|how (often|many times)|last time|who (fixed|changed|replaced|repaired)"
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
    "parts": (
        r"parts|(which|what) part|part (number|no)|sku|spares|a spare|stock|inventory|on hand"
        r"|in (the )?stores|do we have|have we got|got any(?! (idea|tip|advice))|how many(?=.* left\W*$)"
        r"|where (do we keep|(is|are)(?=.* (kept|stored)\b))"
    ),
    "last_service": (
        r"(last|next|latest|recent) (servic\w+|maint\w*|pm)|(serviced|maintained)( last)?|(service|pm) due"
        r"|(is it|anything) (over)?due"
    ),
    "health": (
        r"health\w*|uptime|downtime|mtbf|reliab\w+|(what|its|good|bad) condition|how is it (doing|running)"
        r"|is (it|this) (ok|okay|alright)(?=\W*$)|why does (it|this) keep (failing|breaking( down)?)(?=\W*$)"
    ),
}
FILLER_PATTERN = (
    r"last|times?|problems?|issues?|asset|equipment|machine|work order|job|things?|records?|says?|wrong"
    r"|today|yesterday|morning|night|week|month|year|recently|lately|think|usually|used?|weird|strange|funny"
    r"|(working|work) on|before (i |we )?start\w*|whats|wat|wheres|hows|ideas?|takes?(?=\W*$)"
)
DATE_QUESTION_PATTERN = r"\bwhen (was|were|did)\b|\blast time\b"
QUESTION_START_PATTERN = (
    r"((how|wh?at|when|where|who)s?|which|why|has|have|is|are|do|does|did|can(?!['’]t)|should"
    r"|seen|tell|show|any)\b"
)
# The end of a sentence, or the start of a question that follows a statement without punctuation.
CLAUSE_BOUNDARY_PATTERN = r"(?<=[.!?])\s+|\n|,? (?=(?:how|wh?ats?|why|has this|seen this|any ideas?)\b)"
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
        if compute_edit_distance(word, keyword) == 1 and not keyword.startswith(word):
            return keyword
    return word


def find_statement(prompt: str) -> str | None:
    for sentence in re.split(CLAUSE_BOUNDARY_PATTERN, prompt, flags=re.IGNORECASE):
        text = sentence.strip().rstrip(".!")
        is_question = text.endswith("?") or re.match(QUESTION_START_PATTERN, text, re.IGNORECASE)
        if extract_concepts(text) and not is_question:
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

import re
import textwrap
from collections.abc import Iterator
from dataclasses import replace

from tappet.search.analysis import extract_concepts
from tappet.search.entries import EntryText

MAX_PASSAGE_LENGTH = 700
MAX_HEADING_LENGTH = 80
# A blank line, unless a list item follows it.
PARAGRAPH_BOUNDARY = re.compile(r"\n[ \t\r]*\n(?!\s{0,20}(?:\d+[.)]|[-*•])\s)")
# The end of a sentence, but not the full stop of a list number.
SENTENCE_BOUNDARY = re.compile(r"(?<=\D[.!?])(?=\s)")
LIST_ITEM_PATTERN = re.compile(r"^[ \t]*(?:\d+[.)]|[-*•])[ \t]+(\S.*(?:\n[a-z].*)*)", re.MULTILINE)


def split_passages(text: str) -> Iterator[str]:
    """Split text into paragraphs, and a long paragraph into runs of whole sentences."""
    for paragraph in PARAGRAPH_BOUNDARY.split(text):
        passage = ""
        for sentence in SENTENCE_BOUNDARY.split(paragraph):
            for chunk in textwrap.wrap(
                sentence, MAX_PASSAGE_LENGTH, replace_whitespace=False, drop_whitespace=False
            ):
                if passage.strip() and len(passage) + len(chunk) > MAX_PASSAGE_LENGTH:
                    yield passage.strip()
                    passage = ""
                passage += chunk
        if passage.strip():
            yield passage.strip()


def extract_matching_span(passage: str, concepts: set[str]) -> str:
    """Keep the span of the sentences that name the most of concepts, and the sentence after it."""
    sentences = SENTENCE_BOUNDARY.split(passage)
    if LIST_ITEM_PATTERN.search(passage):
        return passage
    match_counts = [len(extract_concepts(sentence) & concepts) for sentence in sentences]
    indexes = [index for index, match_count in enumerate(match_counts) if match_count == max(match_counts)]
    return "".join(sentences[indexes[0] : indexes[-1] + 2]).strip()


def extract_heading(passage: str) -> str:
    """Return the first line of passage if it is short and is not a list item, or else an empty string."""
    first_line, _, other_lines = passage.partition("\n")
    is_heading = other_lines and len(first_line) <= MAX_HEADING_LENGTH and first_line[:1].isalpha()
    return first_line.strip() if is_heading else ""


def build_passage_entries(template: EntryText, text: str) -> Iterator[EntryText]:
    """Build a copy of template for each passage of text."""
    for passage in split_passages(text):
        yield replace(template, title=extract_heading(passage), body=passage, excerpt=passage)

"""Turns a question into weighted clauses."""

import math
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tappet.models.search import SearchIndexState, SearchWord
from tappet.search.analysis import Token, TokenRole, analyse_text, list_compounds
from tappet.search.spelling import find_spellings
from tappet.search.vocabulary import TRADE_TERMS

MAX_TOKEN_COUNT = 16
ROLE_WEIGHTS: dict[TokenRole, float] = {"subject": 1.0, "fault": 1.3, "action": 0.2, "qualifier": 0.2}
# In "hydraulic pump hose", the last noun is the component and the others only locate it.
HEAD_NOUN_WEIGHT = 1.3
# A word that is in neither the records nor the vocabulary is more often conversation than a component.
UNKNOWN_WORD_WEIGHT = 0.6
PRIOR_ENTRY_COUNT = 200
PRIOR_MATCH_COUNT = 10


@dataclass(frozen=True)
class Clause:
    """One token of the query. An entry matches it by token.term or, for less, by an alternative term."""

    token: Token
    alternative_terms: frozenset[str]
    weight: float


@dataclass(frozen=True)
class SearchQuery:
    clauses: Sequence[Clause]
    compound_terms: Sequence[str]

    @property
    def names_fault(self) -> bool:
        return any(clause.token.role == "fault" for clause in self.clauses)

    @property
    def names_subject(self) -> bool:
        return any(clause.token.role == "subject" for clause in self.clauses)


def compute_idf_weights(session: Session, org_id: UUID, concepts: Collection[str]) -> dict[str, float]:
    """Compute inverse document frequencies, smoothed so that a small index gives even weights."""
    total = session.scalar(select(SearchIndexState.entry_count).where(SearchIndexState.org_id == org_id)) or 0
    rows = session.execute(
        select(SearchWord.concept, func.sum(SearchWord.entry_count).label("entry_count"))
        .where(SearchWord.org_id == org_id, SearchWord.concept.in_(concepts))
        .group_by(SearchWord.concept)
    )
    entry_counts = {row.concept: row.entry_count for row in rows}
    weights = {}
    for concept in concepts:
        match_count = min(entry_counts.get(concept, 0), total)
        weights[concept] = math.log((total + PRIOR_ENTRY_COUNT) / (match_count + PRIOR_MATCH_COUNT))
        if match_count == 0 and concept.isalpha() and concept not in TRADE_TERMS:
            weights[concept] *= UNKNOWN_WORD_WEIGHT
    return weights


def build_query(
    session: Session, org_id: UUID, text: str, *, implied_concepts: Collection[str] = ()
) -> SearchQuery:
    """Build the query for text. implied_concepts, such as the asset's own name, only qualify it."""
    tokens: list[Token] = []
    alternatives: dict[str, set[str]] = {}
    for typed_token in analyse_text(text)[:MAX_TOKEN_COUNT]:
        spellings = find_spellings(session, org_id, typed_token.word)
        is_corrected = spellings.standard_word != typed_token.word
        for token in analyse_text(spellings.standard_word) if is_corrected else [typed_token]:
            tokens.append(token)
            alternatives.setdefault(token.concept, {token.concept}).update(spellings.variant_terms)

    compounds = list_compounds(tokens)
    for first, second, compound_term in compounds:
        alternatives[first.concept].add(compound_term)
        alternatives[second.concept].add(compound_term)

    idf_weights = compute_idf_weights(session, org_id, list(alternatives))
    modifiers = {first for first, _, _ in compounds}
    clauses = []
    for concept, token in {token.concept: token for token in tokens}.items():
        if concept in implied_concepts:
            token = replace(token, role="qualifier")
        weight = idf_weights[concept] * ROLE_WEIGHTS[token.role]
        if token.role == "subject" and token not in modifiers:
            weight *= HEAD_NOUN_WEIGHT
        clauses.append(Clause(token, frozenset(alternatives[concept] - {token.term}), weight))
    return SearchQuery(clauses, [compound_term for _, _, compound_term in compounds])

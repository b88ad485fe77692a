"""Ranks search entries in PostgreSQL."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, case, cast, func, literal, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from tappet.change_tracking.scope import build_site_scope, get_scope_parameters
from tappet.core.actor import Actor
from tappet.models.assets import Asset
from tappet.models.search import EntryType, SearchEntry
from tappet.search.analysis import TokenRole
from tappet.search.query import Clause, SearchQuery

ALTERNATIVE_TERM_FACTOR = 0.85
BODY_FACTOR = 0.75
COMPOUND_BONUS = 0.05
LENGTH_PENALTY = 0.03
SAME_ASSET_FACTOR = 1.6
SAME_MODEL_FACTOR = 1.25
# The candidate filter grows exponentially with the number of clauses that it tests.
MAX_FILTER_CLAUSE_COUNT = 7


@dataclass(frozen=True)
class SearchHit:
    entry: SearchEntry
    score: float
    # The share of the query's weight that the entry matches, from 0 to 1.
    coverage: float
    # False if the query names a fault and the entry reports none of that kind.
    matches_fault: bool
    # False if the query names components and the entry names none of them.
    matches_subject: bool


def match_terms(column: SQLColumnExpression[str], terms: Iterable[str]) -> ColumnElement[bool]:
    # A term holds only letters, digits and underscores, so none needs quoting.
    return column.bool_op("@@")(cast(" | ".join(sorted(terms)), TSQUERY))


def collect_terms(clauses: Iterable[Clause]) -> set[str]:
    return {term for clause in clauses for term in (clause.token.term, *clause.alternative_terms)}


def match_role(query: SearchQuery, role: TokenRole) -> ColumnElement[bool]:
    terms = collect_terms(clause for clause in query.clauses if clause.token.role == role)
    return match_terms(SearchEntry.terms, terms) if terms else true()


def format_threshold_query(clauses: Sequence[Clause], required_weight: float) -> str:
    """Format a tsquery for any combination of clauses, given heaviest first, that reaches required_weight."""
    options = []
    for index, clause in enumerate(clauses):
        if sum(remaining.weight for remaining in clauses[index:]) < required_weight:
            break
        option = f"({' | '.join(sorted(collect_terms([clause])))})"
        if clause.weight < required_weight and (
            rest := format_threshold_query(clauses[index + 1 :], required_weight - clause.weight)
        ):
            option += f" & ({rest})"
        options.append(option)
    return " | ".join(options)


def build_candidate_filter(clauses: Sequence[Clause], min_coverage: float) -> ColumnElement[bool]:
    """Build an index condition that spares scoring the entries which cannot reach min_coverage."""
    ordered = sorted(clauses, key=lambda clause: clause.weight, reverse=True)
    untested_weight = sum(clause.weight for clause in ordered[MAX_FILTER_CLAUSE_COUNT:])
    required_weight = min_coverage * sum(clause.weight for clause in clauses) - untested_weight
    if required_weight <= 0:
        return true()
    query_text = format_threshold_query(ordered[:MAX_FILTER_CLAUSE_COUNT], required_weight)
    return SearchEntry.terms.bool_op("@@")(cast(query_text, TSQUERY))


def build_coverage(clauses: Sequence[Clause]) -> ColumnElement[float]:
    total_weight = sum(clause.weight for clause in clauses)
    coverage: ColumnElement[float] = literal(0.0, Float())
    for clause in clauses:
        share = clause.weight / total_weight
        terms = collect_terms([clause])
        coverage += case(
            (~match_terms(SearchEntry.terms, terms), 0.0),
            (match_terms(SearchEntry.title_terms, [clause.token.term]), share),
            (match_terms(SearchEntry.title_terms, terms), share * ALTERNATIVE_TERM_FACTOR),
            else_=share * BODY_FACTOR,
        )
    return coverage


def build_same_model_filter(asset: Asset) -> ColumnElement[bool]:
    return SearchEntry.asset_id.in_(
        select(Asset.id).where(
            Asset.org_id == asset.org_id,
            Asset.model != "",
            func.lower(Asset.model) == func.lower(asset.model),
        )
    )


def build_asset_factor(asset: Asset) -> ColumnElement[Any]:
    factors = [(SearchEntry.asset_id == asset.id, SAME_ASSET_FACTOR)]
    if asset.model:
        factors.append((build_same_model_filter(asset), SAME_MODEL_FACTOR))
    return case(*factors, else_=1.0)


def search_entries(
    session: Session,
    actor: Actor,
    query: SearchQuery,
    *,
    entry_types: Sequence[EntryType],
    preferred_asset: Asset | None,
    min_coverage: float,
    limit: int,
    conditions: Sequence[ColumnElement[bool]] = (),
) -> list[SearchHit]:
    """Return the best entries that actor can read and that can reach min_coverage, newest first on a tie."""
    topic_clauses = [clause for clause in query.clauses if clause.token.role in ("subject", "fault")]
    if not topic_clauses:
        return []
    coverage = score = build_coverage(query.clauses)
    for term in query.compound_terms:
        score += case((match_terms(SearchEntry.title_terms, [term]), COMPOUND_BONUS), else_=0.0)
    score /= cast(SearchEntry.title_length, Float()) * LENGTH_PENALTY + 1.0
    if preferred_asset:
        score *= build_asset_factor(preferred_asset)

    score_column = score.label("score")
    statement = (
        select(SearchEntry, score_column, coverage, match_role(query, "fault"), match_role(query, "subject"))
        .where(
            SearchEntry.org_id == actor.org_id,
            build_site_scope(SearchEntry.site_id) | SearchEntry.site_id.is_(None),
            SearchEntry.type.in_(entry_types),
            match_terms(SearchEntry.terms, collect_terms(topic_clauses)),
            build_candidate_filter(query.clauses, min_coverage),
            *conditions,
        )
        .order_by(score_column.desc(), SearchEntry.occurred_at.desc(), SearchEntry.id)
        .limit(limit)
    )
    return [SearchHit(*row) for row in session.execute(statement, get_scope_parameters(actor))]

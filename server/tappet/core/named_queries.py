from sqlalchemy import Executable, StatementLambdaElement, lambda_stmt


def cache_query_by_name(query: Executable, name: str) -> StatementLambdaElement:
    """Key query's compiled form on name, which no other query may have.

    SQLAlchemy would otherwise hash the whole structure of a large query at each execution.
    """
    return lambda_stmt(lambda: query, track_on=[name])

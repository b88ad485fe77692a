from psycopg import RawCursor
from sqlalchemy import URL, Connection, Engine, create_engine, event, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

LOCK_TIMEOUT_SECONDS = 20
# Shorter than the idle timeouts of common firewalls and load balancers.
CONNECTION_LIFETIME_SECONDS = 230

# A lost connection, a lock timeout or an exhausted pool: the same request can succeed later.
TRANSIENT_DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def retain_loaded_objects(session: Session) -> None:
    """Keep objects in session's weak identity map, so that a repeated get needs no query."""
    retained_objects: list[object] = []
    for event_name in ("loaded_as_persistent", "pending_to_persistent"):
        event.listen(session, event_name, lambda _session, instance: retained_objects.append(instance))


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=10,
        max_overflow=10,
        # The most recently used connection has the most prepared statements.
        pool_use_lifo=True,
        pool_recycle=CONNECTION_LIFETIME_SECONDS,
        hide_parameters=True,
        # PostgreSQL's own placeholders. psycopg would convert a long statement's again at each execution.
        paramstyle="numeric_dollar",
        connect_args={
            "cursor_factory": RawCursor,
            # JIT compilation takes longer than any query of this server runs.
            "options": f"-c timezone=UTC -c jit=off -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
        },
    )


def connect_with_autocommit(engine: Engine) -> Connection:
    """Check out a connection that saves the round trips of BEGIN and COMMIT."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")

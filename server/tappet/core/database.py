import psycopg
from sqlalchemy import URL, Connection, Engine, create_engine, event, exc, make_url
from sqlalchemy.orm import Session, sessionmaker

SessionFactory = sessionmaker[Session]

LOCK_TIMEOUT_SECONDS = 20
# Shorter than the idle timeouts of common firewalls and load balancers.
CONNECTION_LIFETIME_SECONDS = 230

CONNECTION_SETTINGS = {
    "timezone": "UTC",
    "lock_timeout": f"{LOCK_TIMEOUT_SECONDS}s",
    # JIT compilation takes longer than any query of this server runs.
    "jit": "off",
    # The default assumes a spinning disk, and reads a record's few child rows with slower bitmap scans.
    "random_page_cost": "1.1",
}

# Execution options for a read in the middle of a mutation, where a flush would write rows twice.
WITHOUT_AUTOFLUSH = {"autoflush": False}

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
    options = " ".join(f"-c {name}={value}" for name, value in CONNECTION_SETTINGS.items())
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=10,
        max_overflow=10,
        # The most recently used connection has the most prepared statements.
        pool_use_lifo=True,
        pool_recycle=CONNECTION_LIFETIME_SECONDS,
        hide_parameters=True,
        # PostgreSQL's own placeholders. psycopg would convert a long statement's again at each execution.
        paramstyle="numeric_dollar",
        connect_args={"options": options},
    )
    event.listen(engine, "connect", use_raw_cursors, insert=True)
    return engine


def use_raw_cursors(connection: psycopg.Connection, _pool_entry: object) -> None:
    connection.cursor_factory = psycopg.RawCursor
    connection.server_cursor_factory = psycopg.RawServerCursor


def connect_with_autocommit(engine: Engine) -> Connection:
    """Check out a connection that saves the round trips of BEGIN and COMMIT."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")

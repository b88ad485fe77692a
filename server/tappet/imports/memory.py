"""Lets a process return the memory of a large import when the import ends."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from tappet.core.database import SessionFactory
from tappet.imports.parsing.dates import list_date_readings

DEFAULT_GC_THRESHOLDS = gc.get_threshold()
IMPORT_GC_THRESHOLD = 50_000


@contextmanager
def begin_bulk_session(session_factory: SessionFactory) -> Iterator[Session]:
    """Begin a transaction that leaves nothing in the statement cache or the connection pool.

    A cached statement keeps its first parameters, and a pooled connection its largest buffers.
    """
    with session_factory.begin() as session:
        session.connection(execution_options={"compiled_cache": None}).detach()
        yield session


@contextmanager
def defer_garbage_collection() -> Iterator[None]:
    """At the default threshold, full collections take a quarter of a large import's time."""
    gc.set_threshold(IMPORT_GC_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*DEFAULT_GC_THRESHOLDS)
        # One surviving object keeps a whole arena allocated. A full collection also empties free lists.
        list_date_readings.cache_clear()
        gc.collect()

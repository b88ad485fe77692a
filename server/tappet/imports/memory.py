"""Keeps a large import from costing its process memory afterwards, or time in garbage collection."""

import ctypes
import gc
import platform
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from tappet.core.database import SessionFactory
from tappet.operations.process import GC_THRESHOLDS

# Only the youngest generation is collected, so each of an import's objects is traversed once.
IMPORT_GC_THRESHOLDS = (10_000, 1000)


@contextmanager
def begin_bulk_session(session_factory: SessionFactory) -> Iterator[Session]:
    """Begin a transaction that leaves nothing in the statement cache or the connection pool.

    A cached statement keeps its first parameters, and a pooled connection its largest buffers.
    """
    with session_factory.begin() as session:
        session.connection(execution_options={"compiled_cache": None}).detach()
        yield session


def release_free_memory() -> None:
    """glibc keeps the pages of freed long texts, and a large buffer cannot reuse them."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)


@contextmanager
def defer_garbage_collection() -> Iterator[None]:
    """Collections of the older generations would traverse a large import's rows many times."""
    gc.set_threshold(*IMPORT_GC_THRESHOLDS)
    try:
        yield
    finally:
        gc.set_threshold(*GC_THRESHOLDS)

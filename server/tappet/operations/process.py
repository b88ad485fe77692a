"""Interpreter and allocator settings of the production processes."""

import ctypes
import gc
import platform
import sys

# A push holds its organisation's lock over many round trips, and after each it waits this long for the GIL.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005

# At the default of 700 allocations, one push runs several collections that find almost nothing.
YOUNG_COLLECTION_THRESHOLD = 10_000

# The parameter of mallopt(3).
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 1024 * 1024


def configure_process() -> None:
    """Call after the imports."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    # Full collections then skip the modules' objects, which live as long as the process.
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_COLLECTION_THRESHOLD)
    if platform.libc_ver()[0] == "glibc":
        # Without a fixed threshold, each thread keeps the buffers of its largest response or password hash.
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)

def compute_edit_distance(first: str, second: str) -> int:
    """Count the insertions, deletions, substitutions and adjacent swaps that turn first into second."""
    # Imported on first use, because RapidFuzz adds 4 MB to a process.
    from rapidfuzz.distance import OSA

    return OSA.distance(first, second)

"""Statistical tests for trends. Times are in days."""

import math
from collections.abc import Sequence
from statistics import NormalDist, correlation, fmean, linear_regression

MIN_FAILURE_COUNT = 6
# Under the 5% target, so that a sample of assets with constant failure rates stays within it.
FALSE_POSITIVE_RATE = 0.035
TREND_THRESHOLD = NormalDist().inv_cdf(1 - FALSE_POSITIVE_RATE)

MIN_READING_COUNT = 5
MIN_READING_CORRELATION = 0.85


def compute_laplace_statistic(times: Sequence[float], *, start: float, end: float) -> float:
    """Compute a statistic that is standard normal if times are uniform between start and end."""
    return (fmean(times) - (start + end) / 2) / ((end - start) / math.sqrt(12 * len(times)))


def is_failure_rate_increasing(failure_times: Sequence[float], *, now: float) -> bool:
    """Apply the one-sided Laplace test to ascending failure_times.

    The trend must hold up to the last failure, and also up to now, so that it lapses once failures stop.
    """
    if len(failure_times) < MIN_FAILURE_COUNT:
        return False
    first, *middle, last = failure_times
    return (
        compute_laplace_statistic(middle, start=first, end=last) > TREND_THRESHOLD
        and compute_laplace_statistic([*middle, last], start=first, end=max(now, last)) > TREND_THRESHOLD
    )


def estimate_time_at_limit(times: Sequence[float], values: Sequence[float], limit: float) -> float | None:
    """Estimate when values reach limit, or return None unless they move steadily towards it."""
    if len(values) < MIN_READING_COUNT or len(set(values)) < 3 or len(set(times)) < MIN_READING_COUNT:
        return None
    if abs(correlation(times, values)) < MIN_READING_CORRELATION:
        return None
    remaining_days = (limit - values[-1]) / linear_regression(times, values).slope
    return times[-1] + remaining_days if remaining_days > 0 else None

"""Compares two short fault reports without the index."""

from dataclasses import dataclass

from tappet.search.analysis import analyse_text

MIN_SHARED_SUBJECT_RATIO = 0.6


@dataclass(frozen=True)
class FaultDescription:
    subjects: set[str]
    failure_modes: set[str]

    def exclude_subjects(self, subjects: set[str]) -> "FaultDescription":
        return FaultDescription(self.subjects - subjects, self.failure_modes)


def parse_fault(text: str) -> FaultDescription:
    tokens = analyse_text(text)
    return FaultDescription(
        subjects={token.term for token in tokens if token.role == "subject"},
        failure_modes={token.failure_mode for token in tokens if token.failure_mode},
    )


def is_same_fault(first: FaultDescription, second: FaultDescription) -> bool:
    shares_failure_mode = bool(first.failure_modes & second.failure_modes)
    if not first.subjects or not second.subjects:
        return shares_failure_mode and first.subjects == second.subjects
    if first.failure_modes and second.failure_modes and not shares_failure_mode:
        return False
    # With a shared failure mode, the shorter report only has to be contained in the longer one.
    subject_counts = (len(first.subjects), len(second.subjects))
    compared_count = min(subject_counts) if shares_failure_mode else sum(subject_counts) / 2
    return len(first.subjects & second.subjects) / compared_count >= MIN_SHARED_SUBJECT_RATIO

from tappet.core.errors import ConflictError


class SchedulePausedError(ConflictError):
    code = "schedule_paused"


class NoWorkToCreateError(ConflictError):
    code = "no_work_to_create"


class MeterInUseError(ConflictError):
    code = "meter_in_use"

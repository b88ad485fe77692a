"""Production entry point of the worker: `python -m tappet.worker`."""

import signal
from contextlib import suppress
from datetime import UTC, datetime

from apscheduler.schedulers.blocking import BlockingScheduler

from tappet.core.runtime import Services
from tappet.core.settings import Settings
from tappet.operations.logs import configure_logging
from tappet.operations.process import configure_process
from tappet.registry import JOBS, create_runtime, create_services


def create_worker(settings: Settings, services: Services) -> BlockingScheduler:
    runtime = create_runtime(settings, services)
    scheduler = BlockingScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in JOBS:
        scheduler.add_job(
            job.function,
            "interval",
            args=[runtime],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


def run_worker(settings: Settings, services: Services) -> None:
    """Run jobs until SIGINT or SIGTERM."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        create_worker(settings, services).start()
    # The interpreter waits for running jobs at exit, and a repeated SIGTERM must not interrupt that.
    signal.signal(signal.SIGTERM, signal.SIG_IGN)


if __name__ == "__main__":
    configure_logging()
    configure_process()
    production_settings = Settings()
    run_worker(production_settings, create_services(production_settings))

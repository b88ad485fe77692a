"""Runs functions in forked processes, which share the memory of the modules that are already imported."""

import multiprocessing
import os
import signal
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from multiprocessing.process import BaseProcess
from threading import Thread

import structlog

STOP_SIGNALS = {signal.SIGINT, signal.SIGTERM}
POLL_INTERVAL_SECONDS = 0.5
STOP_TIMEOUT_SECONDS = 60

logger = structlog.get_logger()


def supervise_processes(functions: Sequence[Callable[[], None]]) -> None:
    """Run each of functions in a process, and restart any that exits, until SIGINT or SIGTERM.

    The caller must have no other thread and no open database connection, since a fork copies neither safely.
    """
    # A blocked signal stays pending, whereas a handler could miss one that arrives during a fork.
    signal.pthread_sigmask(signal.SIG_BLOCK, STOP_SIGNALS)
    processes = [start_process(function) for function in functions]
    while not signal.sigpending() & STOP_SIGNALS:
        for index, process in enumerate(processes):
            if process.exitcode is not None:
                logger.error("process_exited", pid=process.pid, exit_code=process.exitcode)
                processes[index] = start_process(functions[index])
        time.sleep(POLL_INTERVAL_SECONDS)
    stop_processes(processes)


def start_process(function: Callable[[], None]) -> BaseProcess:
    process = multiprocessing.get_context("fork").Process(
        target=run_until_stopped, args=[function, os.getpid()]
    )
    process.start()
    return process


def stop_when_orphaned(supervisor_pid: int) -> None:
    """A child of a killed supervisor would keep the listening socket from the next start."""
    while os.getppid() == supervisor_pid:
        time.sleep(POLL_INTERVAL_SECONDS)
    os.kill(os.getpid(), signal.SIGTERM)


def run_until_stopped(function: Callable[[], None], supervisor_pid: int) -> None:
    Thread(target=stop_when_orphaned, args=[supervisor_pid], daemon=True).start()
    with suppress(KeyboardInterrupt):
        signal.pthread_sigmask(signal.SIG_UNBLOCK, STOP_SIGNALS)
        function()


def stop_processes(processes: Sequence[BaseProcess]) -> None:
    """Let processes finish their requests and jobs, and kill those that exceed STOP_TIMEOUT_SECONDS."""
    deadline = time.monotonic() + STOP_TIMEOUT_SECONDS
    for process in processes:
        process.terminate()
    for process in processes:
        process.join(max(0, deadline - time.monotonic()))
        process.kill()
        process.join()

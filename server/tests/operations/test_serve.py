"""Runs `python -m tappet.serve` as docs/deployment.md does."""

import os
import subprocess
import sys
from dataclasses import dataclass

import psutil
import pytest
from httpx2 import Client

from benchmarks.deployment import find_free_port, is_healthy, run_deployment, wait_until
from dev.api_client import read_json, sign_up_admin
from dev.databases import create_temporary_database

TIMEOUT_SECONDS = 90
CHILD_PROCESS_COUNT = 3


@dataclass
class Server:
    process: subprocess.Popen
    url: str

    def list_children(self):
        return psutil.Process(self.process.pid).children()

    def is_ready(self):
        return is_healthy(self.url) and len(self.list_children()) == CHILD_PROCESS_COUNT


@pytest.fixture
def server():
    with create_temporary_database() as database_url, run_deployment(database_url) as deployment:
        port = find_free_port()
        server = Server(deployment.start_server(port), f"http://127.0.0.1:{port}")
        wait_until(server.is_ready, "the child processes", timeout_seconds=TIMEOUT_SECONDS)
        yield server


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


def run_serve_command(*arguments, **environment):
    command = [sys.executable, "-m", "tappet.serve", *arguments]
    return subprocess.run(
        command, env=os.environ | environment, capture_output=True, text=True, timeout=TIMEOUT_SECONDS
    )


def test_worker_runs_beside_the_api(server):
    admin = sign_up_admin(Client(base_url=server.url, timeout=TIMEOUT_SECONDS))

    def is_worker_running():
        return read_json(admin.send_request("GET", "/organisation/server-status"))["isWorkerRunning"]

    wait_until(is_worker_running, "the worker's heartbeat", timeout_seconds=TIMEOUT_SECONDS)

    assert is_worker_running()


def test_killed_child_processes_are_replaced(server):
    killed_children = server.list_children()
    for child in killed_children:
        child.kill()

    wait_until(
        lambda: not any(child.is_running() for child in killed_children) and server.is_ready(),
        "the restart",
        timeout_seconds=TIMEOUT_SECONDS,
    )

    assert set(server.list_children()).isdisjoint(killed_children)


def test_sigterm_stops_every_child_process(server):
    children = server.list_children()

    server.process.terminate()
    server.process.wait(TIMEOUT_SECONDS)

    assert all(map(has_exited, children))


def test_children_of_a_killed_supervisor_free_the_port(server):
    children = server.list_children()

    server.process.kill()
    wait_until(
        lambda: all(map(has_exited, children)), "the children to exit", timeout_seconds=TIMEOUT_SECONDS
    )

    assert not is_healthy(server.url)


def test_zero_api_processes_is_refused():
    assert "--api-processes must be at least 1" in run_serve_command("--api-processes=0").stderr


def test_metrics_of_several_processes_require_a_shared_directory(settings):
    result = run_serve_command(
        DATABASE_URL=settings.database_url,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MEDIA_DIRECTORY=str(settings.media_directory),
        METRICS_TOKEN="metrics token of the test",
    )

    assert "METRICS_TOKEN requires PROMETHEUS_MULTIPROC_DIR" in result.stderr

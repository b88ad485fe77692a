"""Runs `python -m tappet.serve` as docs/deployment.md does."""

import subprocess
import sys

import psutil
import pytest
from httpx2 import Client

from benchmarks.deployment import find_free_port, is_healthy, run_deployment, wait_until
from dev.api_client import read_json, sign_up_admin
from dev.databases import create_temporary_database


@pytest.fixture
def port():
    return find_free_port()


@pytest.fixture
def server_process(port):
    with create_temporary_database() as database_url, run_deployment(database_url) as deployment:
        process = deployment.start_server(port)
        wait_until(lambda: len(list_child_processes(process)) == 3, "two API processes and the worker")
        yield process


def list_child_processes(process):
    return psutil.Process(process.pid).children()


def test_worker_runs_beside_the_api(server_process, port):
    admin = sign_up_admin(Client(base_url=f"http://127.0.0.1:{port}", timeout=60))

    def is_worker_running():
        return read_json(admin.send_request("GET", "/organisation/server-status"))["isWorkerRunning"]

    wait_until(is_worker_running, "the worker's heartbeat")

    assert is_worker_running()


def test_api_answers_again_after_every_child_process_is_killed(server_process, port):
    for child in list_child_processes(server_process):
        child.kill()

    wait_until(lambda: is_healthy(f"http://127.0.0.1:{port}"), "the restart")

    assert server_process.poll() is None


def test_sigterm_stops_every_child_process(server_process):
    children = list_child_processes(server_process)

    server_process.terminate()
    server_process.wait(timeout=120)

    assert not any(child.is_running() for child in children)


def test_zero_api_processes_is_refused():
    result = subprocess.run(
        [sys.executable, "-m", "tappet.serve", "--api-processes=0"], capture_output=True, text=True
    )

    assert "--api-processes must be at least 1" in result.stderr

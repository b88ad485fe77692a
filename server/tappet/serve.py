"""Production entry point of one machine: `python -m tappet.serve` runs the API and the worker."""

import argparse
import os
import sys
from functools import partial

import uvicorn
from sqlalchemy.orm import configure_mappers

from tappet.app import create_app
from tappet.core.settings import Settings
from tappet.operations.logs import configure_logging
from tappet.operations.process import configure_process
from tappet.operations.supervisor import supervise_processes
from tappet.registry import create_services
from tappet.worker import run_worker

# Longer than the idle timeouts of common clients. A request is reset if it crosses the server's close.
KEEP_ALIVE_SECONDS = 75


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.ArgumentDefaultsHelpFormatter
    )
    parser.add_argument("--host", default="127.0.0.1", help="the address to listen on")
    parser.add_argument("--port", type=int, default=8000, help="the port to listen on")
    parser.add_argument("--api-processes", type=int, default=2, help="the number of API processes")
    arguments = parser.parse_args()
    if arguments.api_processes < 1:
        parser.error("--api-processes must be at least 1")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    settings = Settings()
    if (
        settings.metrics_token
        and arguments.api_processes > 1
        and "PROMETHEUS_MULTIPROC_DIR" not in os.environ
    ):
        sys.exit("METRICS_TOKEN requires PROMETHEUS_MULTIPROC_DIR when --api-processes is more than 1")
    services = create_services(settings)
    app = create_app(settings, services)
    config = uvicorn.Config(
        app,
        host=arguments.host,
        port=arguments.port,
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
    # What is prepared before the fork exists once in memory, not once per process.
    config.load()
    configure_mappers()
    configure_process()
    run_api = partial(uvicorn.Server(config).run, sockets=[config.bind_socket()])
    supervise_processes([*[run_api] * arguments.api_processes, partial(run_worker, settings, services)])


if __name__ == "__main__":
    main()

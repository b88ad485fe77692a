"""Runs the API, the worker and the web export on a temporary database, for end-to-end tests."""

import argparse
import os
import signal
import threading
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.databases import create_temporary_database
from dev.fake_erp.demo import start_demo_erp
from dev.seed.demo import seed_demo_once
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from tappet.app import create_app
from tappet.serve import KEEP_ALIVE_SECONDS
from tappet.worker import create_worker

WEB_EXPORT_DIRECTORY = Path(__file__).parents[2] / "dist"


def run_server(*, port: int, with_demo: bool) -> None:
    os.environ["FAKE_ERP_PORT"] = str(start_demo_erp(port=0))
    settings = load_dev_settings()
    services = create_dev_services(settings)
    app = create_app(settings, services)
    if with_demo:
        seed_demo_once(app.state.runtime)
    threading.Thread(target=create_worker(settings, services).start, daemon=True).start()
    uvicorn.run(
        app,
        port=port,
        log_level="warning",
        timeout_graceful_shutdown=2,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--demo", action="store_true", help="seed the demo organisation")
    arguments = parser.parse_args()

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        suppress(KeyboardInterrupt),
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
    ):
        os.environ.update(
            DATABASE_URL=database_url,
            MEDIA_DIRECTORY=media_directory,
            WEB_DIRECTORY=str(WEB_EXPORT_DIRECTORY),
            PUBLIC_URL=f"http://127.0.0.1:{arguments.port}",
        )
        run_server(port=arguments.port, with_demo=arguments.demo)


if __name__ == "__main__":
    main()

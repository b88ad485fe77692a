"""Development entry point of the worker: `python -m dev.worker`."""

from dev.fake_erp.demo import get_demo_erp_port, start_demo_erp
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from tappet.worker import run_worker

if __name__ == "__main__":
    settings = load_dev_settings()
    start_demo_erp(get_demo_erp_port())
    run_worker(settings, create_dev_services(settings))

import json
import os
import secrets
from pathlib import Path

from dev.databases import get_database_url
from dev.fake_erp.demo import get_demo_erp_url
from tappet.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".dev-data"


def load_secret_key() -> str:
    """Read this checkout's random secret key, creating it on first use."""
    key_path = DATA_DIRECTORY / "secret-key"
    if not key_path.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return key_path.read_text()


def load_dev_settings() -> Settings:
    """Read the settings from the environment, with development defaults for the required ones."""
    os.environ["DATABASE_URL"] = get_database_url()
    os.environ.setdefault("SECRET_KEY", load_secret_key())
    os.environ.setdefault("MEDIA_DIRECTORY", str(DATA_DIRECTORY / "media"))
    # Expo serves the web app from another port.
    os.environ.setdefault("CORS_ORIGIN_REGEX", r"http://(localhost|127\.0\.0\.1):\d+")
    os.environ.setdefault("ERP_ALLOWED_ENDPOINTS", json.dumps([get_demo_erp_url()]))
    return Settings()

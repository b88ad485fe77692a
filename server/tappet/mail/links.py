from tappet.core.settings import Settings


def build_app_url(settings: Settings, path: str) -> str:
    return settings.public_url.rstrip("/") + path

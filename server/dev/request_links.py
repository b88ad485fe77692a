from fastapi import FastAPI, Request

from tappet.work_requests.link_router import get_public_url


def override_request_link_url(app: FastAPI) -> None:
    """In development PUBLIC_URL is Expo's address, and Expo does not serve the request page."""

    async def get_api_url(request: Request) -> str:
        return str(request.base_url)

    app.dependency_overrides[get_public_url] = get_api_url

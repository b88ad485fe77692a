from collections.abc import Mapping, Sequence
from contextlib import aclosing, suppress
from hashlib import sha256
from typing import TypeVar
from urllib.parse import quote, urlencode

import httpx
from pydantic import BaseModel, ValidationError

from tappet.erp.address_guard import has_same_origin
from tappet.erp.errors import ErpError

PageT = TypeVar("PageT", bound=BaseModel)

MAX_REDIRECT_COUNT = 5
MAX_PAGE_BYTES = 32 * 1024 * 1024
MAX_TOTAL_BYTES = 256 * 1024 * 1024


class ErpClient:
    """Reads the JSON pages of one sync. It sends requests only to endpoint's origin, at addresses."""

    def __init__(self, http_client: httpx.AsyncClient, endpoint: httpx.URL, addresses: Sequence[str]) -> None:
        self.endpoint = endpoint
        self._http_client = http_client
        self._addresses = addresses
        self._page_digests: set[bytes] = set()
        self._total_bytes = 0

    def build_url(self, path: str, parameters: Mapping[str, str | int]) -> httpx.URL:
        """Append path and parameters to those of the endpoint."""
        # httpx would encode a space as "+", which OData does not define.
        query = urlencode({**self.endpoint.params, **parameters}, safe="$", quote_via=quote)
        return self.endpoint.copy_with(
            path=self.endpoint.path.rstrip("/") + path, query=query.encode() or None
        )

    async def read_page(self, page_type: type[PageT], url: httpx.URL, body: object = None) -> PageT:
        """Send a GET request, or a POST request if body is given, and validate the response."""
        content = await self._read_content(url, body)
        digest = sha256(url.path.encode() + content).digest()
        if digest in self._page_digests:
            raise ErpError("malformed_response", "a page was repeated")
        self._page_digests.add(digest)
        try:
            return page_type.model_validate_json(content)
        except ValidationError:
            raise ErpError("malformed_response") from None

    async def _read_content(self, url: httpx.URL, body: object) -> bytes:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            async with aclosing(await self._send_request(url, body)) as response:
                if not response.has_redirect_location:
                    require_success(response)
                    return await self._read_body(response)
                url = url.join(response.headers["Location"])
        raise ErpError("http_error", "too many redirects")

    async def _send_request(self, url: httpx.URL, body: object) -> httpx.Response:
        if not has_same_origin(url, self.endpoint):
            raise ErpError("cross_origin_link")
        for address in self._addresses:
            request = self._http_client.build_request(
                "GET" if body is None else "POST",
                url.copy_with(host=address),
                json=body,
                headers={"Host": url.netloc.decode("ascii"), "Accept-Encoding": "identity"},
                # The certificate is verified against this name instead of the address.
                extensions={"sni_hostname": url.raw_host.decode("ascii")},
            )
            with suppress(httpx.ConnectError, httpx.ConnectTimeout):
                response = await self._http_client.send(request, stream=True)
                self._addresses = [address]
                return response
        raise ErpError("unreachable")

    async def _read_body(self, response: httpx.Response) -> bytes:
        # A compressed chunk could expand past the limits before they are checked.
        if response.headers.get("Content-Encoding", "identity") != "identity":
            raise ErpError("malformed_response", "it was compressed")
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            self._total_bytes += len(chunk)
            if len(content) > MAX_PAGE_BYTES or self._total_bytes > MAX_TOTAL_BYTES:
                raise ErpError("response_too_large")
        return bytes(content)


def require_success(response: httpx.Response) -> None:
    if response.status_code in (httpx.codes.UNAUTHORIZED, httpx.codes.FORBIDDEN):
        raise ErpError("unauthorized")
    if not response.is_success:
        raise ErpError("http_error", f"HTTP {response.status_code}")

from pathlib import PurePath

from starlette.exceptions import HTTPException
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# Files in these directories have a content hash in their name.
IMMUTABLE_DIRECTORIES = ("_expo/static/", "assets/node_modules/")


class WebAppFiles(StaticFiles):
    """Serves the web export. A path without a file extension is an app route and gets index.html."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        if path.startswith("api/"):
            raise HTTPException(404)
        file_path = path if PurePath(path).suffix else "index.html"
        response = await super().get_response(file_path, scope)
        is_immutable = file_path.startswith(IMMUTABLE_DIRECTORIES)
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_immutable else "no-cache"
        )
        return response

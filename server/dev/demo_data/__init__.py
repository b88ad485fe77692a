"""The JSON and text files that describe the demo organisation."""

import json
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent


def read_demo_json(file_name: str) -> Any:
    return json.loads((DATA_DIRECTORY / file_name).read_bytes())

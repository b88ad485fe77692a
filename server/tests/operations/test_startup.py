import subprocess
import sys

import pytest


@pytest.fixture(scope="module")
def startup_modules():
    script = "import sys, tappet.app, tappet.worker; print(*sys.modules)"
    return subprocess.run([sys.executable, "-c", script], capture_output=True, text=True, check=True).stdout


@pytest.mark.parametrize("module", ["botocore", "pypdf", "qrcode", "rapidfuzz", "reportlab.platypus"])
def test_startup_does_not_import_large_library(startup_modules, module):
    assert module not in startup_modules.split()

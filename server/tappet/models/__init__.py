"""SQLAlchemy tables, one module per domain."""

import importlib
import pkgutil


def import_all_models() -> None:
    """Import every module of this package, so that Base.metadata holds all tables."""
    for module in pkgutil.iter_modules(__path__):
        importlib.import_module(f"{__name__}.{module.name}")

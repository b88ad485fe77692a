from tappet.core.errors import ConflictError


class InsufficientStockError(ConflictError):
    """fields maps the id of each part that is short to its shortfall."""

    code = "insufficient_stock"


class DuplicateSkuError(ConflictError):
    code = "duplicate_code"

from tappet.core.errors import ConflictError


class DuplicateCodeError(ConflictError):
    code = "duplicate_code"


class AssetHasOpenWorkOrdersError(ConflictError):
    code = "asset_has_open_work_orders"

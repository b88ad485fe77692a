from tappet.core.errors import ConflictError


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class MandatoryItemIncompleteError(ConflictError):
    code = "mandatory_item_incomplete"

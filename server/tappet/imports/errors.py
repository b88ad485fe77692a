"""The app shows the messages about a file, a row or a cell as they are, so they are in the user's words."""

from tappet.core.errors import ConflictError, InvalidInputError, PayloadTooLargeError


class UnreadableFileError(InvalidInputError):
    code = "unreadable_file"


class ImportLimitError(PayloadTooLargeError):
    code = "import_limit_exceeded"


class InvalidCellError(Exception):
    """A cell has no valid interpretation as its field's type."""


class InvalidRowError(Exception):
    """A row breaks a rule of its import kind because of field_name."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name


class ImportStatusError(ConflictError):
    code = "invalid_import_status"


class StalePlanError(Exception):
    """Another transaction invalidated a plan before it was committed. The runner plans again."""

"""Import errors. The app shows their messages as they are, so they are in the user's words."""

from tappet.core.errors import InvalidInputError, PayloadTooLargeError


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

from typing import Literal

from tappet.core.errors import InvalidInputError

FailureCode = Literal[
    "address_refused",
    "cross_origin_link",
    "unreachable",
    "timeout",
    "unauthorized",
    "http_error",
    "truncated_response",
    "malformed_response",
    "empty_response",
    "response_too_large",
    "unreadable_secret",
]

# Admins read these in the app and in notifications. They never quote the ERP's response.
FAILURE_MESSAGES: dict[FailureCode, str] = {
    "address_refused": "The address is on a private network or does not use https. "
    "Ask whoever runs your Tappet server to allow it.",
    "cross_origin_link": "The ERP pointed to a different address, which Tappet does not follow.",
    "unreachable": "The ERP could not be reached. Check its address and certificate.",
    "timeout": "The ERP took too long to answer.",
    "unauthorized": "The ERP did not accept the secret, or its user may not read stock.",
    "http_error": "The ERP answered with an error.",
    "truncated_response": "The ERP’s reply was cut short.",
    "malformed_response": "The ERP’s reply was not in the expected format. Check the system and address.",
    "empty_response": "The ERP sent no stock. Check what its user may read.",
    "response_too_large": "The ERP sent more data than Tappet accepts.",
    "unreadable_secret": "The saved secret can no longer be read. Enter it again.",
}


class ErpError(Exception):
    """Reading from the ERP failed."""

    def __init__(self, code: FailureCode, detail: str | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.user_message = f"{FAILURE_MESSAGES[code]} ({detail})" if detail else FAILURE_MESSAGES[code]


class SecretRequiredError(InvalidInputError):
    code = "erp_secret_required"


class EndpointRefusedError(InvalidInputError):
    code = "erp_endpoint_refused"

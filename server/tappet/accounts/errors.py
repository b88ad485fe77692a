from tappet.core.errors import ApiError, ConflictError, ForbiddenError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


class EmailTakenError(ConflictError):
    code = "email_taken"


class SignUpClosedError(ForbiddenError):
    code = "sign_up_closed"


class InvalidInviteError(ApiError):
    code = "invite_invalid"


class ExpiredInviteError(ApiError):
    code = "invite_expired"


class UsedInviteError(ApiError):
    code = "invite_used"


class WrongPasswordError(ApiError):
    code = "wrong_password"


class InvalidResetCodeError(ApiError):
    code = "reset_code_invalid"

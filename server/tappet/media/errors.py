from tappet.core.errors import ApiError, PayloadTooLargeError


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_media_type"


class MediaTooLargeError(PayloadTooLargeError):
    code = "media_too_large"


class MediaDeletedError(ApiError):
    status_code = 410
    code = "media_deleted"

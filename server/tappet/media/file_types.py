from dataclasses import dataclass

import filetype

from tappet.core.body_limit import MEGABYTE
from tappet.media.errors import MediaTooLargeError, UnsupportedFileError
from tappet.models.media import MediaKind

SIGNATURE_BYTES = 8192


@dataclass(frozen=True)
class FileType:
    kind: MediaKind
    content_type: str
    max_megabytes: int = 25

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_megabytes * MEGABYTE:
            raise MediaTooLargeError(f"The {self.kind} file exceeds the limit of {self.max_megabytes} MB")


# Keyed by detected type. Every audio format here plays on iOS, on Android and in browsers.
FILE_TYPES = {
    "image/jpeg": FileType("image", "image/jpeg"),
    "image/png": FileType("image", "image/png"),
    "image/webp": FileType("image", "image/jpeg"),
    "audio/mp4": FileType("audio", "audio/mp4"),
    # Android's recorder writes the generic MP4 signature.
    "video/mp4": FileType("audio", "audio/mp4"),
    "audio/mpeg": FileType("audio", "audio/mpeg"),
    "audio/x-wav": FileType("audio", "audio/wav"),
    "application/pdf": FileType("pdf", "application/pdf", max_megabytes=50),
}


def detect_file_type(content: bytes) -> FileType:
    """Identify a file from its first SIGNATURE_BYTES. The name and declared type are never trusted."""
    detected_type = filetype.guess_mime(content[:SIGNATURE_BYTES]) or "unknown"
    if detected_type not in FILE_TYPES:
        raise UnsupportedFileError(
            f"File type {detected_type} is not supported; expected JPEG, PNG, WebP, M4A, MP3, WAV or PDF"
        )
    return FILE_TYPES[detected_type]

"""Validates a file and converts it to the form in which it is stored."""

from dataclasses import dataclass

from tappet.media.file_types import FileType, detect_file_type


@dataclass(frozen=True)
class PreparedFile:
    file_type: FileType
    content: bytes
    thumbnail: bytes | None = None


def prepare_file(content: bytes) -> PreparedFile:
    file_type = detect_file_type(content)
    file_type.check_size(len(content))
    if file_type.kind != "image":
        return PreparedFile(file_type, content)
    # Imported on first use, because Pillow adds 4 MB to a process.
    from tappet.media.images import convert_image

    return PreparedFile(file_type, *convert_image(content, file_type.content_type))

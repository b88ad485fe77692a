from io import BytesIO

import boto3
import pytest
from botocore.response import StreamingBody
from botocore.stub import Stubber

from tappet.media.s3_storage import S3MediaStorage

OBJECT = {"Bucket": "media", "Key": "a/b"}


@pytest.fixture
def stubber():
    client = boto3.client("s3", aws_access_key_id="test", aws_secret_access_key="test")
    with Stubber(client) as stubber:
        yield stubber


@pytest.fixture
def storage(stubber):
    return S3MediaStorage(stubber.client, "media")


def test_read_file_requests_an_inclusive_range(stubber, storage):
    stubber.add_response(
        "get_object", {"Body": StreamingBody(BytesIO(b"cd"), 2)}, {**OBJECT, "Range": "bytes=2-3"}
    )

    assert b"".join(storage.read_file("a/b", range(2, 4))) == b"cd"


def test_read_file_reports_a_missing_object(stubber, storage):
    stubber.add_client_error("get_object", "NoSuchKey", expected_params=OBJECT)

    with pytest.raises(FileNotFoundError):
        storage.read_file("a/b")

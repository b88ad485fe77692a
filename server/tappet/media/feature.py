from datetime import timedelta

from tappet.core.settings import Settings
from tappet.feature import Feature, Job
from tappet.media.directory_storage import DirectoryMediaStorage
from tappet.media.router import router
from tappet.media.s3_storage import S3MediaStorage
from tappet.media.service import purge_media
from tappet.media.storage import MediaStorage


def create_media_storage(settings: Settings) -> MediaStorage:
    if settings.media_s3_bucket:
        # Imported here because it adds about 10 MB to every process.
        import boto3

        # boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY from the environment.
        client = boto3.client("s3", endpoint_url=settings.media_s3_endpoint_url)
        return S3MediaStorage(client, settings.media_s3_bucket)
    return DirectoryMediaStorage(settings.media_directory)


MEDIA_FEATURE = Feature(
    routers=[router],
    jobs=[Job(purge_media, timedelta(seconds=30))],
    service_factories={MediaStorage: create_media_storage},
)

from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer


@pytest.fixture(scope="session")
def s3_connection():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield {"endpoint_url": f"http://{host}:{port}", "region_name": "us-east-1"}
    server.stop()


@pytest.fixture(params=["disk", "s3"])
def file_store(request, settings, s3_connection):
    """Runs the test on each kind of file store."""
    if request.param == "s3":
        bucket_name = uuid4().hex
        client = boto3.client("s3", aws_access_key_id="test", aws_secret_access_key="test", **s3_connection)
        client.create_bucket(Bucket=bucket_name)
        use_s3_bucket(settings, s3_connection, bucket_name)


@pytest.fixture(params=["disk", "s3"])
def broken_file_store(request, settings, s3_connection, tmp_path):
    if request.param == "s3":
        use_s3_bucket(settings, s3_connection, "missing-bucket")
    else:
        (tmp_path / "regular-file").touch()
        settings.MEDIA_ROOT = str(tmp_path / "regular-file")


def use_s3_bucket(settings, connection, bucket_name):
    options = {"bucket_name": bucket_name, "access_key": "test", "secret_key": "test", **connection}
    backend = {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    settings.STORAGES = {**settings.STORAGES, "default": backend}

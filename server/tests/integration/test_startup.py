import pytest


@pytest.mark.parametrize(
    ("variables", "expected_setting"),
    [
        pytest.param({"SECRET_KEY": ""}, "SECRET_KEY", id="missing_secret"),
        pytest.param({"S3_BUCKET": "absent-bucket"}, "S3_BUCKET", id="absent_bucket"),
        pytest.param({"S3_REGION": "ap-southeast-4"}, "S3_BUCKET", id="bucket_in_other_region"),
    ],
)
async def test_api_exits_naming_setting(deployment, variables, expected_setting):
    process = deployment.with_environment(**variables).start_api()

    exit_code = await process.wait_for_exit()

    assert exit_code != 0
    assert process.read_log().splitlines()[-1].startswith(f"Invalid setting {expected_setting}:")


async def test_worker_exits_naming_setting(deployment):
    process = deployment.with_environment(S3_REGION="us-east-1").start_celery("worker")

    exit_code = await process.wait_for_exit()

    assert exit_code != 0
    assert process.read_log().startswith("Invalid setting S3_REGION:")

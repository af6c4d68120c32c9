"""No test here calls a task: beat schedules each one, and the worker runs it."""

from datetime import date, timedelta

import pytest
from sqlalchemy import select, update

from paperbark.documents.models import Document
from paperbark.messages.models import Message
from tests.integration.support.polling import wait_until


@pytest.fixture(scope="module", autouse=True)
async def celery_processes(deployment):
    frequent_deployment = deployment.with_environment(
        CLEANUP_INTERVAL_SECONDS="2",
        REMINDER_INTERVAL_SECONDS="2",
        # CI runs as root, which Celery warns about before it sets up logging.
        PYTHONWARNINGS="ignore:You're running the worker with superuser privileges",
    )
    beat = frequent_deployment.start_celery("beat")
    worker = frequent_deployment.start_celery("worker", "--concurrency", "2")

    async def has_completed_task():
        return "succeeded" in worker.read_log()

    await wait_until(has_completed_task)
    yield beat, worker
    beat.stop()
    worker.stop()


@pytest.fixture
async def retained_document(client):
    document = await client.upload_document()
    (await client.api.delete("/me")).raise_for_status()
    return document


async def expire_retention(database, document):
    await database.execute(
        update(Document).where(Document.id == document["id"]).values(retain_until=date(2020, 1, 1))
    )


async def wait_for_purge(client):
    async def has_no_documents():
        return await client.accountant.list_items("/documents") == []

    await wait_until(has_no_documents)


async def test_beat_purges_objects_of_expired_document(
    services, deployment, database, client, retained_document
):
    select_prefix = select(Document.storage_prefix).where(Document.id == retained_document["id"])
    storage_prefix = (await database.execute(select_prefix)).scalar_one()
    keys_before = services.list_object_keys(deployment.bucket)
    document_keys = {key for key in keys_before if key.startswith(storage_prefix)}

    await expire_retention(database, retained_document)
    await wait_for_purge(client)

    assert document_keys
    assert services.list_object_keys(deployment.bucket) == keys_before - document_keys


async def test_beat_sends_reminder_for_unread_message(services, database, client):
    message = await client.accountant.send_message()
    subjects_before = await services.list_email_subjects(client.email)

    async def has_new_email():
        return await services.list_email_subjects(client.email) != subjects_before

    await database.execute(
        update(Message)
        .where(Message.id == message["id"])
        .values(sent_at=Message.sent_at - timedelta(minutes=11))
    )
    await wait_until(has_new_email)

    [subject, *_] = await services.list_email_subjects(client.email)
    assert "Harbour Accounting" in subject


def test_worker_and_beat_log_json_lines(celery_processes):
    for process in celery_processes:
        records = process.read_log_records()

        assert records
        assert all("level" in record for record in records)


async def test_purge_resumes_after_redis_restart(services, database, client, retained_document):
    async with services.stop_service("redis"):
        await expire_retention(database, retained_document)

    await wait_for_purge(client)

    response = await client.accountant.get(f"/documents/{retained_document['id']}")
    assert response.status_code == 404

import asyncio
import ssl

from paperbark.core.logging import LogFormatter
from paperbark.jobs import create_celery_app
from tests.support.settings import create_production_settings


async def test_every_scheduled_task_runs_against_the_database(
    database_url, storage, email_sender, client
):
    await client.create_request()
    settings = create_production_settings(database_url=database_url)
    app = create_celery_app(settings, storage, email_sender)
    task_names = [entry["task"] for entry in app.conf.beat_schedule.values()]

    counts = {name: await asyncio.to_thread(app.tasks[name]) for name in task_names}

    assert counts == {
        "delete_expired_codes": 0,
        "delete_expired_sessions": 0,
        "delete_incomplete_documents": 0,
        "purge_expired_records": 0,
        "send_reminder_emails": 1,
    }


async def test_failed_task_is_logged_with_its_frames_and_without_its_message(
    database_url, storage, email_sender, client, caplog, monkeypatch
):
    async def raise_value_error(email):
        raise ValueError(email.to)

    await client.create_request()
    monkeypatch.setattr(email_sender, "send_email", raise_value_error)
    settings = create_production_settings(database_url=database_url)
    app = create_celery_app(settings, storage, email_sender)

    await asyncio.to_thread(app.tasks["send_reminder_emails"].apply)

    log_text = "\n".join(map(LogFormatter().format, caplog.records))
    assert "raise_value_error" in log_text
    assert client.email not in log_text


def test_tls_broker_requires_a_valid_certificate(storage, email_sender):
    settings = create_production_settings(redis_url="rediss://127.0.0.1:1")

    connection = create_celery_app(settings, storage, email_sender).connection_for_write()

    assert connection.ssl["ssl_cert_reqs"] == ssl.CERT_REQUIRED

"""Periodic jobs. Each selects its work from PostgreSQL, so a run can be skipped or repeated."""

import asyncio
import logging
import ssl
from collections.abc import Awaitable, Callable
from contextlib import aclosing

from celery import Celery

from paperbark.auth.codes import delete_expired_codes
from paperbark.auth.service import delete_expired_sessions
from paperbark.core.database import Database
from paperbark.core.dates import get_current_time
from paperbark.core.email import EmailSender
from paperbark.core.settings import ProductionSettings
from paperbark.core.storage import ObjectStorage
from paperbark.notifications.reminders import send_reminder_emails
from paperbark.retention.incomplete_documents import delete_incomplete_documents
from paperbark.retention.purge import purge_expired_records

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 10
# Jobs scan whole tables, which the API never does.
STATEMENT_TIMEOUT_SECONDS = 300

# Returns the number of items processed, which Celery logs.
Job = Callable[[Database], Awaitable[int]]


def create_celery_app(
    settings: ProductionSettings, storage: ObjectStorage, email_sender: EmailSender
) -> Celery:
    app = Celery("paperbark", broker=settings.redis_url)
    app.conf.update(
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    if settings.redis_url.startswith("rediss://"):
        # Without this option Celery does not verify the broker's certificate.
        app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}

    async def run_job(job: Job) -> int:
        # Connections belong to an event loop, and each run has its own.
        database = Database(settings.database_url, timeout_seconds=STATEMENT_TIMEOUT_SECONDS)
        async with aclosing(database):
            return await job(database)

    def schedule_job(name: str, interval_seconds: int, job: Job) -> None:
        def run_task() -> int:
            try:
                return asyncio.run(run_job(job))
            except Exception:
                logger.exception("Job failed", extra={"job": name})
                # Celery logs the message of every chained exception, and some quote personal data.
                raise RuntimeError(f"Job {name} failed") from None

        app.task(name=name, shared=False)(run_task)
        # Expiry drops the runs that queued up while no worker was running.
        app.conf.beat_schedule[name] = {
            "task": name,
            "schedule": interval_seconds,
            "options": {"expires": interval_seconds},
        }

    cleanup_interval = settings.cleanup_interval_seconds
    schedule_job("delete_expired_codes", cleanup_interval, delete_expired_codes)
    schedule_job("delete_expired_sessions", cleanup_interval, delete_expired_sessions)
    schedule_job(
        "delete_incomplete_documents",
        cleanup_interval,
        lambda database: delete_incomplete_documents(database, storage, get_current_time()),
    )
    schedule_job(
        "purge_expired_records",
        cleanup_interval,
        lambda database: purge_expired_records(database, storage, get_current_time()),
    )
    schedule_job(
        "send_reminder_emails",
        settings.reminder_interval_seconds,
        lambda database: send_reminder_emails(database, email_sender, get_current_time()),
    )
    return app

"""The entry point of `celery -A paperbark.worker worker` and `celery -A paperbark.worker beat`."""

from celery import signals

from paperbark.core.email import SmtpEmailSender
from paperbark.core.logging import configure_logging
from paperbark.core.settings import ProductionSettings, load_settings
from paperbark.jobs import create_celery_app
from paperbark.production import create_storage, verify_bucket_region


@signals.setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()


settings = load_settings(ProductionSettings)
verify_bucket_region(settings)
app = create_celery_app(settings, create_storage(settings), SmtpEmailSender(settings))

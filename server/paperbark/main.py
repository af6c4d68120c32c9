"""The production entry point: `uvicorn paperbark.main:app`."""

import gc

from paperbark.app import create_app
from paperbark.core.logging import configure_logging
from paperbark.core.settings import ProductionSettings, load_settings
from paperbark.production import create_services, verify_bucket_region

configure_logging()
settings = load_settings(ProductionSettings)
verify_bucket_region(settings)
app = create_app(settings, create_services(settings))
# Otherwise each full collection scans every imported module, which stalls all requests and sockets.
gc.freeze()

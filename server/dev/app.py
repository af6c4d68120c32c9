"""The production application, with local implementations and the /dev routes passed in."""

import re
from collections.abc import Mapping
from typing import Any

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.emails import InMemoryEmailSender
from dev.router import create_dev_router
from dev.upload_faults import UploadFault, UploadFaultMiddleware
from paperbark.app import create_app
from paperbark.core.context import Services
from paperbark.core.settings import Settings
from paperbark.core.storage import ObjectStorage

LOCALHOST_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"


def create_dev_settings(database_url: str, public_url: str) -> Settings:
    # The keys are fixed, so that sessions and encrypted values survive a restart.
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key="paperbark-development-secret-key",
        encryption_keys=["cGFwZXJiYXJrLWRldmVsb3BtZW50LWZpZWxkLWtleSE="],
        sign_in_requests_per_ip_per_hour=1_000_000,
    )


def create_dev_services(storage: ObjectStorage, email_sender: InMemoryEmailSender) -> Services:
    return Services(
        storage=storage,
        email_sender=email_sender,
        socket_manager=socketio.AsyncManager(),
        is_socket_origin_allowed=_is_socket_origin_allowed,
        rate_limit_storage_url="memory://",
    )


def create_dev_app(settings: Settings, storage: ObjectStorage) -> FastAPI:
    email_sender = InMemoryEmailSender()
    faults_by_email: dict[str, UploadFault] = {}
    app = create_app(settings, create_dev_services(storage, email_sender))
    app.include_router(create_dev_router(email_sender, faults_by_email))
    app.add_middleware(
        UploadFaultMiddleware, context=app.state.context, faults_by_email=faults_by_email
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app


def _is_socket_origin_allowed(origin: str | None, environ: Mapping[str, Any]) -> bool:
    """A browser sends the preview's origin, and a phone sends the server's own."""
    is_own_origin = origin == f"http://{environ.get('HTTP_HOST')}"
    return is_own_origin or re.fullmatch(LOCALHOST_ORIGIN_PATTERN, origin or "") is not None

"""What an entry point passes to the application, and what the application passes to services."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from typing import Annotated

import socketio
from fastapi import Depends, Request

from paperbark.core.database import Database
from paperbark.core.email import EmailSender
from paperbark.core.encryption import FieldCipher
from paperbark.core.rate_limits import CallerRateLimiter, create_ip_rate_limit
from paperbark.core.settings import Settings
from paperbark.core.socket_server import OriginCheck, create_socket_server
from paperbark.core.storage import ObjectStorage

ReadinessCheck = Callable[[], Awaitable[object]]


@dataclass(frozen=True)
class Services:
    storage: ObjectStorage
    email_sender: EmailSender
    socket_manager: socketio.AsyncManager
    is_socket_origin_allowed: OriginCheck
    rate_limit_storage_url: str
    extra_readiness_checks: Mapping[str, ReadinessCheck] = field(default_factory=dict)


class AppContext:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.database = Database(settings.database_url, settings.database_pool_size)
        self.cipher = FieldCipher(settings.encryption_keys)
        self.storage = services.storage
        self.email_sender = services.email_sender
        self.socket_server = create_socket_server(
            services.socket_manager, services.is_socket_origin_allowed
        )
        self.enforce_sign_in_rate_limit = create_ip_rate_limit(
            services.rate_limit_storage_url, settings.sign_in_requests_per_ip_per_hour
        )
        self.user_rate_limiter = CallerRateLimiter(settings.requests_per_user_per_minute)
        self.firm_rate_limiter = CallerRateLimiter(settings.requests_per_firm_per_minute)
        self.socket_rate_limiter = CallerRateLimiter(settings.socket_events_per_user_per_minute)
        self.readiness_checks: dict[str, ReadinessCheck] = {
            "database": self.database.check_availability,
            "storage": self.storage.check_availability,
            **services.extra_readiness_checks,
        }


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]

"""Settings of the application, and the stricter set that production reads from the environment."""

from typing import Annotated, Literal, TypeVar

from cryptography.fernet import Fernet
from pydantic import (
    AfterValidator,
    AnyHttpUrl,
    BaseModel,
    BeforeValidator,
    Field,
    NameEmail,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def _validate_encryption_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def _require_https(url: AnyHttpUrl) -> AnyHttpUrl:
    if url.scheme != "https":
        raise ValueError("the URL scheme must be https")
    return url


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
HttpsUrl = Annotated[AnyHttpUrl, AfterValidator(_require_https)]
EncryptionKeys = Annotated[
    list[Annotated[SecretStr, AfterValidator(_validate_encryption_key)]],
    Field(min_length=1),
    NoDecode,
    BeforeValidator(_split_commas),
]


class Settings(BaseModel):
    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    encryption_keys: EncryptionKeys
    public_url: AnyHttpUrl
    sign_in_requests_per_ip_per_hour: PositiveInt = 120
    requests_per_user_per_minute: PositiveInt = 3000
    requests_per_firm_per_minute: PositiveInt = 30000
    socket_events_per_user_per_minute: PositiveInt = 300


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class EncryptionSettings(EnvironmentSettings):
    encryption_keys: EncryptionKeys


class ProductionSettings(Settings, EnvironmentSettings):
    public_url: HttpsUrl
    redis_url: Annotated[str, Field(pattern=r"^rediss?://", repr=False)]
    s3_bucket: str
    s3_region: Literal["ap-southeast-2", "ap-southeast-4"]
    s3_endpoint_url: HttpsUrl | None = None
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    email_from: NameEmail
    reminder_interval_seconds: PositiveInt = 300
    cleanup_interval_seconds: PositiveInt = 3600


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per invalid variable and none of the values."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [
            f"Invalid setting {str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from None

import pytest
from cryptography.fernet import Fernet

from paperbark.core.settings import ProductionSettings, load_settings
from tests.support.settings import build_production_values


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    for name, value in build_production_values().items():
        monkeypatch.setenv(name.upper(), value)


def test_encryption_keys_are_separated_by_commas(monkeypatch):
    keys = [Fernet.generate_key().decode() for _ in range(2)]
    monkeypatch.setenv("ENCRYPTION_KEYS", ", ".join(keys))

    settings = load_settings(ProductionSettings)

    assert [key.get_secret_value() for key in settings.encryption_keys] == keys


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "ENCRYPTION_KEYS", "S3_BUCKET", "SMTP_HOST"]
)
def test_empty_setting_stops_start_up(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: Field required$"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "changeme"),
        ("ENCRYPTION_KEYS", "not-a-fernet-key"),
        ("DATABASE_URL", "mysql://user:password@127.0.0.1/paperbark"),
        ("PUBLIC_URL", "http://api.example.com"),
        ("S3_ENDPOINT_URL", "http://127.0.0.1:9000"),
        ("S3_REGION", "us-east-1"),
        ("SMTP_SECURITY", "none"),
        ("EMAIL_FROM", "no-reply"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid setting {name}: ") as exit_info:
        load_settings(ProductionSettings)

    assert value not in str(exit_info.value)

from cryptography.fernet import Fernet

from paperbark.core.settings import ProductionSettings
from tests.support.ports import find_unused_port


def build_production_values():
    """Valid settings whose servers are all at a loopback port where nothing listens."""
    port = find_unused_port()
    return {
        "database_url": f"postgresql://127.0.0.1:{port}/paperbark",
        "redis_url": f"redis://127.0.0.1:{port}",
        "secret_key": "s" * 32,
        "encryption_keys": Fernet.generate_key().decode(),
        "public_url": "https://api.example.com",
        "s3_bucket": "documents",
        "s3_region": "ap-southeast-2",
        "s3_endpoint_url": f"https://127.0.0.1:{port}",
        "smtp_host": "127.0.0.1",
        "smtp_port": str(port),
        "email_from": "Paperbark <no-reply@example.com>",
    }


def create_production_settings(**overrides):
    return ProductionSettings(**build_production_values() | overrides)

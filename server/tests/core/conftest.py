"""A certificate authority for the loopback S3 and SMTP servers, which production reaches by TLS."""

import ssl

import pytest
import trustme


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def server_tls_context(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    return tls_context


@pytest.fixture(scope="session")
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path

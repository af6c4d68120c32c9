import email.policy
from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from paperbark.core.email import Email, SmtpEmailSender
from paperbark.core.errors import ServiceUnavailableError
from tests.support.ports import find_unused_port
from tests.support.settings import create_production_settings

EMAIL = Email(to="sam@example.com", subject="Mã của bạn", body="您的验证码是 123456")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"
        # aiosmtpd finds its hooks under these names.
        self.handle_RCPT = self.answer_recipient
        self.handle_DATA = self.record_envelope

    async def answer_recipient(self, _server, _session, envelope, address, _options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def record_envelope(self, _server, _session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"

    def get_message(self):
        [envelope] = self.envelopes
        return email.message_from_bytes(envelope.content, policy=email.policy.default)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def start_smtp_server(handler, ca_file, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", ca_file)
    with ExitStack() as stack:

        def _start_smtp_server(**server_options):
            controller = Controller(handler, "127.0.0.1", find_unused_port(), **server_options)
            controller.start()
            stack.callback(controller.stop)
            return controller.port

        yield _start_smtp_server


def create_sender(port, **settings):
    return SmtpEmailSender(create_production_settings(smtp_port=port, **settings))


@pytest.fixture
def sender(start_smtp_server, server_tls_context):
    return create_sender(start_smtp_server(tls_context=server_tls_context, require_starttls=True))


async def test_email_in_any_script_arrives_over_starttls(sender, handler):
    await sender.send_email(EMAIL)

    message = handler.get_message()
    assert message["From"] == "Paperbark <no-reply@example.com>"
    assert Email(message["To"], message["Subject"], message.get_content().strip()) == EMAIL


async def test_email_arrives_over_implicit_tls(start_smtp_server, server_tls_context, handler):
    sender = create_sender(start_smtp_server(ssl_context=server_tls_context), smtp_security="tls")

    await sender.send_email(EMAIL)

    assert handler.get_message()["To"] == EMAIL.to


async def test_sender_logs_in_with_its_credentials(start_smtp_server, server_tls_context, handler):
    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"password"), handled=False)

    port = start_smtp_server(
        tls_context=server_tls_context, auth_required=True, authenticator=authenticate
    )

    await create_sender(port, smtp_username="user", smtp_password="password").send_email(EMAIL)

    assert handler.get_message()["To"] == EMAIL.to


async def test_international_domain_is_sent_as_punycode(sender, handler):
    await sender.send_email(Email("sam@müller.example.com", "Subject", "Body"))

    assert handler.envelopes[0].rcpt_tos == ["sam@xn--mller-kva.example.com"]


async def test_line_break_in_a_subject_adds_no_header(sender, handler):
    await sender.send_email(Email(EMAIL.to, "Firm\r\nBcc: other@example.com", "Body"))

    assert handler.get_message()["Subject"] == "Firm Bcc: other@example.com"


async def test_server_without_tls_is_refused(start_smtp_server):
    with pytest.raises(ServiceUnavailableError):
        await create_sender(start_smtp_server()).send_email(EMAIL)


async def test_untrusted_certificate_is_refused(sender, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ServiceUnavailableError):
        await sender.send_email(EMAIL)


async def test_unreachable_server_is_reported_as_unavailable():
    with pytest.raises(ServiceUnavailableError):
        await create_sender(find_unused_port()).send_email(EMAIL)


async def test_deferred_recipient_is_reported_as_unavailable(sender, handler):
    handler.recipient_reply = "451 Try again later"

    with pytest.raises(ServiceUnavailableError):
        await sender.send_email(EMAIL)


async def test_unknown_recipient_is_not_reported_to_the_caller(sender, handler):
    handler.recipient_reply = "550 No such user"

    await sender.send_email(EMAIL)

    assert handler.envelopes == []


@pytest.mark.parametrize("reply", ["530 Authentication required", "550 5.7.1 Relaying denied"])
async def test_refused_sender_is_reported_as_unavailable(sender, handler, reply):
    handler.recipient_reply = reply

    with pytest.raises(ServiceUnavailableError):
        await sender.send_email(EMAIL)

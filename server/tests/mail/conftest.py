import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

LOOPBACK_HOST = "127.0.0.1"


class Mailbox:
    """An aiosmtpd handler that keeps each message, or answers it with `refusal`."""

    def __init__(self):
        self.messages = []
        self.recipients = []
        self.refusal = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.refusal:
            return self.refusal
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def start_smtp_server(override_settings):
    """Returns a function that starts an SMTP server, configures it and returns its `Mailbox`."""
    controllers = []

    def start(**server_options):
        mailbox = Mailbox()
        port = find_free_port()
        controllers.append(Controller(mailbox, LOOPBACK_HOST, port, **server_options))
        controllers[-1].start()
        override_settings(
            SMTP_HOST=LOOPBACK_HOST,
            SMTP_PORT=port,
            SMTP_SECURITY="none",
            SMTP_FROM="beatbook@example.com",
        )
        return mailbox

    yield start
    for controller in controllers:
        controller.stop()


@pytest.fixture
def mailbox(start_smtp_server):
    return start_smtp_server()


@pytest.fixture
def executive(session, executive):
    executive.email = "esha@example.com"
    session.commit()
    return executive

import ssl

import pytest
import trustme

SERVER_CONTEXT_OPTIONS = {"starttls": "tls_context", "tls": "ssl_context"}


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture(params=SERVER_CONTEXT_OPTIONS)
def tls_mailbox(request, start_smtp_server, override_settings, authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    mailbox = start_smtp_server(**{SERVER_CONTEXT_OPTIONS[request.param]: context})
    override_settings(SMTP_SECURITY=request.param)
    return mailbox


def test_mail_reaches_a_server_with_a_trusted_certificate(
    tls_mailbox, authority, monkeypatch, admin_client, executive
):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        admin_client.post(f"/users/{executive.id}/reset-password")

    assert tls_mailbox.recipients == ["esha@example.com"]


def test_no_mail_reaches_a_server_with_an_untrusted_certificate(
    tls_mailbox, admin_client, executive, caplog
):
    admin_client.post(f"/users/{executive.id}/reset-password")

    assert tls_mailbox.recipients == []
    assert "certificate verify failed" in caplog.text

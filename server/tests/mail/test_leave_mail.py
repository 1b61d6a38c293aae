import pytest
from aiosmtpd.smtp import AuthResult
from sqlalchemy import event
from sqlalchemy.orm import Session

from beatbook.errors import ApiError
from tests.leave.calls import create_leave_id, decide_leave


@pytest.fixture
def leave_id(executive_client):
    return create_leave_id(executive_client, start_date="2027-03-01", end_date="2027-03-02")


def test_decision_is_mailed_to_the_requester(mailbox, head_client, leave_id):
    decide_leave(head_client, leave_id, "APPROVED", comment="Enjoy")

    [message] = mailbox.messages
    assert (mailbox.recipients, message["Subject"]) == (
        ["esha@example.com"],
        "Your leave was approved",
    )
    assert message.get_body().get_content().splitlines() == [
        "Hello Esha,",
        "",
        "Hari has approved your casual leave from 1 March 2027 to 2 March 2027.",
        "",
        "Comment: Enjoy",
        "",
        "Beatbook",
    ]


def test_repeated_decision_is_mailed_once(mailbox, head_client, leave_id):
    decide_leave(head_client, leave_id)
    decide_leave(head_client, leave_id)

    assert len(mailbox.messages) == 1


def test_user_text_stays_plain_text_in_the_body(session, mailbox, executive, head_client, leave_id):
    executive.name = "ஈஷா\r\nBcc: other@example.com"
    session.commit()
    comment = "<b>{{ 7 * 7 }}</b>\r\n.\r\nSubject: changed"

    decide_leave(head_client, leave_id, comment=comment)

    [message] = mailbox.messages
    body = message.get_body()
    assert (mailbox.recipients, message["Bcc"]) == (["esha@example.com"], None)
    assert message.get_all("Subject") == ["Your leave was approved"]
    assert body.get_content_type() == "text/plain"
    assert executive.name in body.get_content()
    assert comment in body.get_content()


def test_no_mail_is_sent_when_the_commit_fails(mailbox, head_client, leave_id):
    def refuse_commit(session):
        raise ApiError(503, "database_unavailable", "the commit was refused")

    event.listen(Session, "before_commit", refuse_commit)
    try:
        response = decide_leave(head_client, leave_id)
    finally:
        event.remove(Session, "before_commit", refuse_commit)

    assert (response.status_code, mailbox.messages) == (503, [])


def test_no_mail_is_sent_to_user_without_email(session, mailbox, executive, head_client, leave_id):
    executive.email = None
    session.commit()

    response = decide_leave(head_client, leave_id)

    assert (response.status_code, mailbox.messages) == (200, [])


def test_refused_mail_is_logged_and_the_request_succeeds(mailbox, head_client, leave_id, caplog):
    mailbox.refusal = "554 Transaction failed"

    response = decide_leave(head_client, leave_id)

    assert (response.status_code, response.json()["status"]) == (200, "APPROVED")
    assert "was not sent" in caplog.text


def test_starttls_setting_never_falls_back_to_plain_text(
    mailbox, override_settings, head_client, leave_id
):
    override_settings(SMTP_SECURITY="starttls")

    response = decide_leave(head_client, leave_id)

    assert (response.status_code, mailbox.messages) == (200, [])


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_configured_login_is_used(start_smtp_server, override_settings, head_client, leave_id):
    logins = []

    def accept_login(server, session, envelope, mechanism, login):
        logins.append((login.login, login.password))
        return AuthResult(success=True)

    start_smtp_server(authenticator=accept_login, auth_require_tls=False)
    override_settings(SMTP_USERNAME="mailer", SMTP_PASSWORD="smtp-secret")

    decide_leave(head_client, leave_id)

    assert logins == [(b"mailer", b"smtp-secret")]

import pytest
from fastapi_mail import FastMail

from tests import factories


@pytest.fixture
def sent_messages(override_settings, monkeypatch):
    override_settings(SMTP_HOST="127.0.0.1", SMTP_FROM="beatbook@example.com")
    messages = []

    async def record_message(mailer, message):
        messages.append(message)

    monkeypatch.setattr(FastMail, "send_message", record_message)
    return messages


@pytest.fixture
def user(session):
    return factories.create_user(session, email="esha@example.com")


def test_new_user_is_mailed_without_the_password(admin_client, sent_messages):
    body = {"employeeCode": "SE9", "name": "Nila", "role": "SE", "email": "nila@example.com"}

    password = admin_client.post("/users", json=body).json()["initialPassword"]

    [message] = sent_messages
    assert message.recipients[0].email == "nila@example.com"
    assert password not in message.body


def test_password_reset_is_mailed(admin_client, sent_messages, user):
    admin_client.post(f"/users/{user.id}/reset-password")

    assert [message.subject for message in sent_messages] == ["Your Beatbook password was reset"]


def test_only_the_change_to_disabled_is_mailed(admin_client, sent_messages, user):
    for changes in ({"name": "Esha Rao"}, {"active": False}, {"active": False}):
        admin_client.patch(f"/users/{user.id}", json=changes)

    assert [message.subject for message in sent_messages] == ["Your Beatbook account is disabled"]

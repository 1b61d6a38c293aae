def get_text(message):
    return f"{message.items()}\n{message.get_body().get_content()}"


def test_new_account_mail_has_the_employee_code_and_no_password(mailbox, admin_client):
    fields = {"employeeCode": "SE9", "name": "Nila", "role": "SE", "territoryIds": []}

    user = admin_client.post("/users", json=fields | {"email": "nila@example.com"}).json()

    [message] = mailbox.messages
    assert mailbox.recipients == ["nila@example.com"]
    assert "Employee ID: SE9" in get_text(message)
    assert user["initialPassword"] not in get_text(message)


def test_password_reset_mail_has_no_password(mailbox, admin_client, executive):
    user = admin_client.post(f"/users/{executive.id}/reset-password").json()

    [message] = mailbox.messages
    assert message["Subject"] == "Your Beatbook password was reset"
    assert user["initialPassword"] not in get_text(message)


def test_disabling_an_account_is_mailed_once(mailbox, admin_client, executive):
    admin_client.patch(f"/users/{executive.id}", json={"active": False})
    admin_client.patch(f"/users/{executive.id}", json={"active": False})

    assert [each["Subject"] for each in mailbox.messages] == ["Your Beatbook account is disabled"]

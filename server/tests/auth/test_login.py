import datetime as dt

import jwt
import pytest

from beatbook.auth.throttle import MAX_ATTEMPT_COUNT, THROTTLE_WINDOW
from beatbook.company_time import get_current_time
from tests import factories
from tests.clients import log_in
from tests.field_writes import get_error, run_concurrently


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_summary(client, access_token):
    return client.get("/summary", headers={"Authorization": f"Bearer {access_token}"})


def change_password(client, tokens, current_password=factories.PASSWORD, new_password="new-secret"):
    return client.post(
        "/auth/password",
        json={"currentPassword": current_password, "newPassword": new_password},
        headers={"Authorization": f"Bearer {tokens['accessToken']}"},
    )


@pytest.fixture
def tokens(anonymous_client, executive):
    return log_in(anonymous_client).json()


@pytest.mark.parametrize("identifier", [" se7 ", "Priya@Example.COM"])
def test_login_matches_code_or_email_in_any_case(session, anonymous_client, identifier):
    user = factories.create_user(session, employee_code="SE7", email="priya@example.com")

    body = log_in(anonymous_client, identifier).json()

    assert body["user"]["id"] == str(user.id)
    assert body["company"] == {"name": "Beatbook", "timeZone": "Asia/Kolkata", "currency": "INR"}


def test_access_token_carries_user_role_and_auth_id(tokens, executive):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    assert (claims["sub"], claims["role"]) == (str(executive.id), "SE")
    assert claims["authId"] == str(executive.auth_id)


@pytest.mark.parametrize(
    ("identifier", "password"), [("SE1", "wrong"), ("SE1", "a\x00b"), ("UNKNOWN", "wrong")]
)
def test_login_refuses_wrong_credentials(anonymous_client, executive, identifier, password):
    assert get_error(log_in(anonymous_client, identifier, password)) == (401, "invalid_credentials")


def test_disabled_is_revealed_only_with_the_right_password(session, anonymous_client):
    factories.create_user(session, employee_code="SE1", active=False)

    assert get_error(log_in(anonymous_client, password="wrong")) == (401, "invalid_credentials")
    assert get_error(log_in(anonymous_client)) == (403, "disabled")


def test_concurrent_wrong_passwords_cannot_exceed_the_limit(anonymous_client, executive):
    attempts = [lambda: log_in(anonymous_client, password="wrong")] * (MAX_ATTEMPT_COUNT + 2)

    status_codes = [response.status_code for response in run_concurrently(*attempts)]

    assert sorted(status_codes) == [401] * MAX_ATTEMPT_COUNT + [429] * 2


def test_throttle_blocks_the_right_password_until_its_window_ends(
    anonymous_client, executive, monkeypatch
):
    for _ in range(MAX_ATTEMPT_COUNT):
        log_in(anonymous_client, password="wrong")
    blocked = log_in(anonymous_client)
    monkeypatch.setattr(
        "beatbook.auth.throttle.get_current_time", lambda: get_current_time() + THROTTLE_WINDOW
    )

    assert get_error(blocked) == (429, "too_many_attempts")
    assert log_in(anonymous_client).status_code == 200


def test_refresh_token_survives_a_lost_reply(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)

    new_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert get_summary(anonymous_client, new_tokens["accessToken"]).status_code == 200


def test_tokens_are_not_interchangeable(anonymous_client, tokens):
    as_access = get_summary(anonymous_client, tokens["refreshToken"])
    as_refresh = refresh_tokens(anonymous_client, {"refreshToken": tokens["accessToken"]})

    assert get_error(as_access) == (401, "invalid_token")
    assert get_error(as_refresh) == (401, "invalid_refresh_token")


def test_access_token_is_refused_after_its_lifetime(anonymous_client, tokens, monkeypatch):
    before = get_summary(anonymous_client, tokens["accessToken"])
    expired_at = get_current_time() + dt.timedelta(minutes=15)
    monkeypatch.setattr("beatbook.auth.tokens.get_current_time", lambda: expired_at)

    after = get_summary(anonymous_client, tokens["accessToken"])

    assert (before.status_code, get_error(after)) == (200, (401, "invalid_token"))


def test_disabling_a_user_refuses_both_tokens(session, anonymous_client, executive, tokens):
    executive.active = False
    session.commit()

    assert get_error(get_summary(anonymous_client, tokens["accessToken"])) == (403, "disabled")
    assert get_error(refresh_tokens(anonymous_client, tokens)) == (403, "disabled")


def test_logout_revokes_only_that_login(anonymous_client, tokens):
    other_tokens = log_in(anonymous_client).json()

    anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(refresh_tokens(anonymous_client, tokens)) == (401, "invalid_refresh_token")
    assert refresh_tokens(anonymous_client, other_tokens).status_code == 200


def test_password_change_revokes_only_the_other_logins(anonymous_client, tokens):
    other_tokens = log_in(anonymous_client).json()

    change_password(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 200
    assert get_error(refresh_tokens(anonymous_client, other_tokens)) == (
        401,
        "invalid_refresh_token",
    )


def test_password_above_72_bytes_is_compared_in_full(anonymous_client, tokens):
    change_password(anonymous_client, tokens, new_password="த" * 40 + "1")

    assert log_in(anonymous_client, password="த" * 40 + "1").status_code == 200
    assert log_in(anonymous_client, password="த" * 40 + "2").status_code == 401


def test_password_change_needs_the_current_password(anonymous_client, tokens):
    response = change_password(anonymous_client, tokens, current_password="wrong")

    assert get_error(response) == (422, "wrong_password")

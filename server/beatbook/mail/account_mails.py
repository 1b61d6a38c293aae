"""Mail about changes to a user's account. It never contains a password."""

from enum import Enum, auto

from fastapi import BackgroundTasks
from sqlalchemy.orm import Session

from beatbook.mail.outbox import schedule_mail
from beatbook.users.models import User


class AccountEvent(Enum):
    CREATED = auto()
    PASSWORD_RESET = auto()
    DISABLED = auto()


_SUBJECT_AND_TEXT = {
    AccountEvent.CREATED: (
        "Your Beatbook account is ready",
        "Your Beatbook account has been created. Sign in to the app with your employee ID or this"
        " e-mail address. Your administrator will give you your first password.",
    ),
    AccountEvent.PASSWORD_RESET: (
        "Your Beatbook password was reset",
        "An administrator has reset your Beatbook password and will give you the new one."
        " If you did not ask for this, tell your administrator.",
    ),
    AccountEvent.DISABLED: (
        "Your Beatbook account is disabled",
        "An administrator has disabled your Beatbook account, so you can no longer sign in."
        " If this is a mistake, ask your administrator to enable it.",
    ),
}


def schedule_account_mail(
    session: Session, tasks: BackgroundTasks, user: User, event: AccountEvent
) -> None:
    subject, text = _SUBJECT_AND_TEXT[event]
    schedule_mail(session, tasks, user, subject, f"{text}\n\nEmployee ID: {user.employee_code}")

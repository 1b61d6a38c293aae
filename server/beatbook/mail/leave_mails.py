"""Mail that tells the requester how a leave request was decided."""

import datetime as dt

from fastapi import BackgroundTasks
from sqlalchemy.orm import Session

from beatbook.leave.models import LeaveRequest
from beatbook.mail.outbox import schedule_mail
from beatbook.users.models import User


def _format_date(date: dt.date) -> str:
    return f"{date.day} {date:%B %Y}"


def schedule_decision_mail(
    session: Session, tasks: BackgroundTasks, requester: User, leave: LeaveRequest
) -> None:
    decision = leave.status.lower()
    dates = f"on {_format_date(leave.start_date)}"
    if leave.end_date != leave.start_date:
        dates = f"from {_format_date(leave.start_date)} to {_format_date(leave.end_date)}"
    text = f"{leave.approver_name} has {decision} your {leave.type.lower()} leave {dates}."
    if leave.comment:
        text += f"\n\nComment: {leave.comment}"
    schedule_mail(session, tasks, requester, f"Your leave was {decision}", text)

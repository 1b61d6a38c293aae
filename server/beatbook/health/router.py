import datetime as dt

from fastapi import APIRouter
from sqlalchemy import select

from beatbook.company_time import get_current_time
from beatbook.database import DatabaseSession
from beatbook.wire import WireModel

router = APIRouter(tags=["health"])


class Health(WireModel):
    status: str
    server_time: dt.datetime


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    session.execute(select(1))
    return Health(status="ok", server_time=get_current_time())

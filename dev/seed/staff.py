"""The people of the demo company. Everyone has the password of logins.json."""

import json
from enum import Enum, auto
from pathlib import Path
from typing import NamedTuple
from uuid import UUID

from beatbook.users.models import Role
from determinism import derive_id

PASSWORD: str = json.loads((Path(__file__).parent / "logins.json").read_text())[0]["password"]


class TodayState(Enum):
    NOT_STARTED = auto()
    MOVING = auto()
    STALE = auto()
    LOCATION_OFF = auto()
    ON_LEAVE = auto()


class Employee(NamedTuple):
    code: str
    name: str
    role: Role
    territory: str
    supervisor_id: UUID | None = None
    today_state: TodayState = TodayState.NOT_STARTED

    @property
    def id(self) -> UUID:
        return derive_id("user", self.code)


CITY = "Bengaluru"
ANITA = Employee("AD301", "Anita Desai", Role.ADMIN, CITY)
SURESH = Employee("HD201", "Suresh Menon", Role.HEAD, "Bengaluru South", ANITA.id)
FARAH = Employee("HD202", "Farah Khan", Role.HEAD, "Bengaluru North", ANITA.id)
KAVYA = Employee("SE101", "Kavya Rao", Role.SE, "Jayanagar", SURESH.id)
IRFAN = Employee("SE102", "Mohammed Irfan", Role.SE, "Basavanagudi", SURESH.id, TodayState.STALE)
PRIYA = Employee(
    "SE103", "Priya Joseph", Role.SE, "Koramangala", SURESH.id, TodayState.LOCATION_OFF
)
ARJUN = Employee("SE104", "Arjun Shetty", Role.SE, "BTM Layout", SURESH.id, TodayState.MOVING)
DEEPA = Employee("SE105", "Deepa Naik", Role.SE, "JP Nagar", SURESH.id, TodayState.MOVING)
VIKRAM = Employee("SE106", "Vikram Nair", Role.SE, "Banashankari", SURESH.id, TodayState.ON_LEAVE)
ROHIT = Employee("SE107", "Rohit Kulkarni", Role.SE, "Malleshwaram", FARAH.id, TodayState.MOVING)
SNEHA = Employee("SE108", "Sneha Gowda", Role.SE, "Rajajinagar", FARAH.id)

HEADS = [SURESH, FARAH]
EXECUTIVES = [KAVYA, IRFAN, PRIYA, ARJUN, DEEPA, VIKRAM, ROHIT, SNEHA]
EMPLOYEES = [ANITA, *HEADS, *EXECUTIVES]

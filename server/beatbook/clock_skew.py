from typing import Annotated

from fastapi import Depends, Header
from pydantic import AwareDatetime

from beatbook.company_time import MAX_CLOCK_SKEW, get_current_time


async def detect_clock_skew(
    x_client_time: Annotated[
        AwareDatetime | None, Header(description="The phone's clock at the time of sending.")
    ] = None,
) -> bool:
    return x_client_time is not None and abs(x_client_time - get_current_time()) > MAX_CLOCK_SKEW


HasClockSkew = Annotated[bool, Depends(detect_clock_skew)]

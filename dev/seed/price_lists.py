import datetime as dt

from sqlalchemy import select
from sqlalchemy.orm import Session

from baskets import load_items
from beatbook.company_time import combine_company_time
from beatbook.price_lists.models import PriceList
from determinism import derive_id
from drawings import draw_price_list
from media_files import add_media
from staff import ANITA


def add_missing_price_list(session: Session, today: dt.date) -> None:
    """Adds this month's list, unless one already takes effect this month or later."""
    effective_from = today.replace(day=1)
    if session.scalar(select(PriceList.id).where(PriceList.effective_from >= effective_from)):
        return
    price_list = PriceList(
        id=derive_id("price list", effective_from),
        version=f"{effective_from:%B %Y}",
        effective_from=effective_from,
        created_at=combine_company_time(effective_from),
    )
    rows = [(item.code, item.name, item.unit, f"₹{item.price}") for item in load_items(session)]
    pdf = draw_price_list(f"Trade price list, {price_list.version}", rows)
    price_list.media_id = add_media(session, price_list, ANITA.id, "application/pdf", pdf)
    session.flush()
    session.add(price_list)

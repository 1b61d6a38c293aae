from uuid import UUID

from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_today
from beatbook.errors import ConflictError
from beatbook.idempotency import create_once
from beatbook.master_data import get_record
from beatbook.media.content import PDF_CONTENT_TYPE
from beatbook.media.service import get_own_media_ids
from beatbook.price_lists.models import PriceList
from beatbook.price_lists.schemas import PriceListCreate


def create_price_list(session: Session, caller: Caller, request: PriceListCreate) -> PriceList:
    def build_price_list() -> PriceList:
        [media_id] = get_own_media_ids(
            session,
            caller,
            [request.pdf_url],
            content_type=PDF_CONTENT_TYPE,
            wire_name="pdfUrl",
        )
        return PriceList(
            version=request.version, effective_from=request.effective_from, media_id=media_id
        )

    return create_once(session, PriceList, request.id, caller.id, request, build_price_list)


def withdraw_price_list(session: Session, price_list_id: UUID) -> None:
    """Deletes a list that has not yet come into force."""
    price_list = get_record(session, PriceList, price_list_id)
    if price_list.effective_from <= get_today():
        raise ConflictError(
            "price_list_in_force",
            f"effective_from={price_list.effective_from} is not in the future",
        )
    session.delete(price_list)

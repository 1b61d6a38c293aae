from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.company_time import get_company_date
from beatbook.competitors.models import CompetitorRecord
from beatbook.competitors.schemas import CompetitorRecordCreate
from beatbook.idempotency import create_once
from beatbook.media.service import get_own_media_ids
from beatbook.offline_access import get_writable_customer


def create_competitor_record(
    session: Session, caller: Caller, request: CompetitorRecordCreate
) -> CompetitorRecord:
    def build_record() -> CompetitorRecord:
        if request.customer_id:
            get_writable_customer(session, caller, request.customer_id)
        photo_ids = get_own_media_ids(session, caller, request.photo_urls)
        return CompetitorRecord(
            **request.model_dump(exclude={"photo_urls"}),
            user_id=caller.id,
            date=get_company_date(request.created_at),
            photo_ids=photo_ids,
        )

    return create_once(session, CompetitorRecord, request.id, caller.id, request, build_record)

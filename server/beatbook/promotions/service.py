from sqlalchemy.orm import Session

from beatbook.activity_dates import check_activity_date
from beatbook.auth.dependencies import Caller
from beatbook.idempotency import create_once
from beatbook.media.service import get_own_media_ids
from beatbook.promotions.models import Promotion
from beatbook.promotions.schemas import PromotionCreate


def create_promotion(session: Session, caller: Caller, request: PromotionCreate) -> Promotion:
    def build_promotion() -> Promotion:
        check_activity_date(request.date, request.created_at)
        return Promotion(
            **request.model_dump(exclude={"photo_urls"}),
            user_id=caller.id,
            photo_ids=get_own_media_ids(session, caller, request.photo_urls),
        )

    return create_once(session, Promotion, request.id, caller.id, request, build_promotion)

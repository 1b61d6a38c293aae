from sqlalchemy.orm import Session

from beatbook.auth.dependencies import Caller
from beatbook.catalogue.models import Item
from beatbook.company_time import get_company_date
from beatbook.errors import NotFoundError
from beatbook.feedback.models import Feedback
from beatbook.feedback.schemas import FeedbackCreate
from beatbook.idempotency import create_once
from beatbook.media.service import get_own_media_ids
from beatbook.offline_access import get_writable_customer


def create_feedback(session: Session, caller: Caller, request: FeedbackCreate) -> Feedback:
    def build_feedback() -> Feedback:
        get_writable_customer(session, caller, request.customer_id)
        if request.item_id and session.get(Item, request.item_id) is None:
            raise NotFoundError("item", request.item_id)
        return Feedback(
            **request.model_dump(exclude={"photo_urls"}),
            user_id=caller.id,
            date=get_company_date(request.created_at),
            photo_ids=get_own_media_ids(session, caller, request.photo_urls),
        )

    return create_once(session, Feedback, request.id, caller.id, request, build_feedback)

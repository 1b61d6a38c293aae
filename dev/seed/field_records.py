"""Feedback, competitor records, promotions and coaching calls of the last two weeks."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from beatbook.catalogue.models import Item
from beatbook.coaching.models import CoachingCall, CoachingParticipant
from beatbook.company_time import ONE_DAY
from beatbook.competitors.models import CompetitorRecord
from beatbook.feedback.models import Feedback, FeedbackKind
from beatbook.media.models import PhotoRecord
from beatbook.promotions.models import Promotion, PromotionType
from determinism import create_random, derive_id
from drawings import draw_product_photo, draw_shelf_photo
from media_files import add_media
from staff import EXECUTIVES
from workday import Workday

RECORD_PERIOD = 14 * ONE_DAY
FEEDBACK = [
    ("OIL-S1L", FeedbackKind.COMPLAINT, "Three pouches in the last case were leaking at the seal."),
    ("TEA-250", FeedbackKind.FEEDBACK, "Shoppers like the new pack and ask for a ₹10 sachet."),
    ("BIS-B12", FeedbackKind.COMPLAINT, "One carton arrived crushed. The owner wants it replaced."),
    ("COF-F20", FeedbackKind.FEEDBACK, "Sells out by the weekend since it moved near the counter."),
    ("SOA-S10", FeedbackKind.COMPLAINT, "The price and batch number are smudged on 12 pieces."),
]
COMPETITORS = [
    ("Hill Crest", "Masala Chai 250 g", "114.00", "Buy 12, get 1 free", "Has the eye-level shelf."),
    ("Suryodaya", "Sunflower Oil 1 L", "136.00", "₹40 off per case", "Delivers twice a week."),
    ("Crunchy Day", "Butter Bites 100 g", "17.50", "Free jar with 2 cases", "Launched this month."),
    ("Shine Plus", "Detergent 1 kg", "86.00", "Free bucket with 5 kg", "Posters on the main road."),
    ("Baba Budan", "Filter Coffee 200 g", "122.00", "21 days of credit", "Gives out samples."),
]
PROMOTIONS = [
    (PromotionType.RETAILER_MEET, "Community hall", "Presented the festival scheme. Six orders."),
    (PromotionType.CLUSTER_MEET, "Traders' association", "Agreed on fixed delivery days."),
    (PromotionType.OTHER, "Market entrance", "Tea sampling stall from 4 to 6 pm."),
]
COACHING = [
    (
        4,
        "Opens well and knows every owner. Skips the shelf check when rushed.",
        "Check stock before suggesting an order.",
    ),
    (
        3,
        "Takes repeat orders quickly but rarely offers a new item.",
        "Offer one new item at every counter this week.",
    ),
    (
        5,
        "Handled a price objection calmly and won a display.",
        "Share the approach at Monday's meeting.",
    ),
]


def save_photo_record(
    session: Session, day: Workday, record: PhotoRecord, photos: Sequence[bytes]
) -> None:
    record.id = derive_id(record.__tablename__, day.duty.id)
    record.user_id, record.date = day.duty.user_id, day.duty.date
    record.created_at = record.received_at = day.visits[0].check_in_at + dt.timedelta(minutes=1)
    record.photo_ids = [
        add_media(session, record, record.user_id, "image/jpeg", photo, index)
        for index, photo in enumerate(photos)
    ]
    session.add(record)


def add_feedback(session: Session, day: Workday, random: Random, variant: int) -> None:
    item_code, kind, text = FEEDBACK[variant % len(FEEDBACK)]
    item = session.scalars(select(Item).filter_by(id=derive_id("item", item_code))).one()
    record = Feedback(customer_id=day.visits[0].customer_id, item_id=item.id, kind=kind, text=text)
    photos = [draw_product_photo(random, item.name)]
    if kind is FeedbackKind.COMPLAINT:
        photos.append(draw_shelf_photo(random, item.name))
    save_photo_record(session, day, record, photos)


def add_competitor_record(session: Session, day: Workday, random: Random, variant: int) -> None:
    brand, product, price, scheme, notes = COMPETITORS[variant % len(COMPETITORS)]
    record = CompetitorRecord(
        customer_id=day.visits[0].customer_id,
        brand=brand,
        product=product,
        price=Decimal(price),
        scheme=scheme,
        notes=notes,
    )
    save_photo_record(session, day, record, [draw_shelf_photo(random, scheme)])


def add_promotion(session: Session, day: Workday, random: Random, variant: int) -> None:
    promotion_type, venue, notes = PROMOTIONS[variant % len(PROMOTIONS)]
    record = Promotion(
        type=promotion_type,
        place=f"{venue}, {day.executive.territory}",
        attendees=random.randint(8, 40),
        notes=notes,
    )
    save_photo_record(session, day, record, [draw_shelf_photo(random, "Festival offers")])


def add_coaching_call(session: Session, day: Workday, _random: Random, variant: int) -> None:
    rating, observations, actions = COACHING[variant % len(COACHING)]
    session.add(
        CoachingCall(
            id=derive_id("coaching call", day.duty.id),
            user_id=day.executive.supervisor_id,
            date=day.duty.date,
            markets=day.executive.territory,
            observations=observations,
            rating=rating,
            actions=actions,
            created_at=day.pings[-1].captured_at,
            participants=[CoachingParticipant(user_id=day.executive.id)],
        )
    )


# Each executive adds one record of a kind per cycle. The keys are cycle lengths in days.
RECORD_CYCLES = {5: add_feedback, 6: add_competitor_record, 9: add_promotion, 11: add_coaching_call}


def add_field_records(session: Session, days: Sequence[Workday], today: dt.date) -> None:
    for day in days:
        if today - day.duty.date > RECORD_PERIOD:
            continue
        index = EXECUTIVES.index(day.executive)
        for cycle_days, add_record in RECORD_CYCLES.items():
            cycle, phase = divmod(day.duty.date.toordinal() + index, cycle_days)
            if phase == 0:
                add_record(session, day, create_random(cycle_days, day.duty.id), cycle + index)

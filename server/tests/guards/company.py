"""Two teams, in which the executive `owner` has one record of every kind."""

import datetime as dt
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

from beatbook.auth.service import create_login
from beatbook.company_time import ONE_DAY, get_today
from beatbook.flags import Flag
from beatbook.users.models import Role
from tests import factories
from tests.field_writes import post_json
from tests.uploads import upload_pdf, upload_photo

# Occurs in the owner's name and code, in their customer's, and in every text that they wrote.
PRIVATE_TEXT = "private"
OWNER_LAT = 23.456789
ORDER_TOTAL = Decimal("4217.50")


def _create_users(session, territory):
    head = factories.create_user(session, role=Role.HEAD)
    other_head = factories.create_user(session, role=Role.HEAD)
    other_territories = [factories.create_territory(session)]
    factories.create_user(session, other_territories, supervisor_id=other_head.id)
    return {
        "owner": factories.create_user(
            session,
            [territory],
            name=PRIVATE_TEXT,
            employee_code=PRIVATE_TEXT,
            supervisor_id=head.id,
        ),
        "peer": factories.create_user(session, other_territories, supervisor_id=head.id),
        "head": head,
        "other_head": other_head,
        "admin": factories.create_user(session, role=Role.ADMIN),
        # An administrator, so that only being disabled can explain a refusal.
        "disabled": factories.create_user(session, role=Role.ADMIN),
    }


def _create_working_day(session, owner, customer, item, now):
    today, start_at = get_today(), now - dt.timedelta(hours=1)
    duty_session = factories.create_duty_session(session, owner, start_at)
    factories.create_ping(session, duty_session, now, lat=OWNER_LAT)
    visit = factories.create_visit(
        session, duty_session, customer, discussion=PRIVATE_TEXT, flags=[Flag.OFF_SITE]
    )
    # Has no own check-out, and so accepts one.
    unfinished_visit = factories.create_visit(
        session, duty_session, customer, check_out_fingerprint=None
    )
    factories.create_target(session, owner)
    factories.create_report(session, owner, notes=PRIVATE_TEXT)
    return {
        "duty_session": duty_session.id,
        "visit": visit.id,
        "unfinished_visit": unfinished_visit.id,
        "order": factories.create_order(session, visit, [(item, 35)], remarks=PRIVATE_TEXT).id,
        "stop": factories.create_plan(session, owner, [customer]).stops[0].id,
        "leave": factories.create_leave_request(session, owner, today, today).id,
    }


def _post_record(client, path, **fields):
    response = post_json(client, path, {"id": uuid4()} | fields)
    assert response.status_code == 200, response.text
    return response.json()["id"]


def _post_field_records(company):
    owner_client, text = company.clients["owner"], PRIVATE_TEXT
    shared = {"photoUrls": [company.photo_url], "createdAt": company.now, "date": company.today}
    return {
        "feedback": _post_record(
            owner_client,
            "/feedback",
            **shared,
            customerId=company.customer,
            kind="FEEDBACK",
            text=text,
        ),
        "competitor_record": _post_record(
            owner_client, "/competitor-records", **shared, brand=text, product=text
        ),
        "promotion": _post_record(
            owner_client, "/promotions", **shared, type="OTHER", place=text, attendees=1
        ),
        "coaching_call": _post_record(
            company.clients["head"],
            "/coaching-calls",
            **shared,
            seIds=[company.owner],
            markets=text,
            observations=text,
            rating=3,
        ),
        "price_list": _post_record(
            company.clients["admin"],
            "/price-lists",
            version="1",
            effectiveFrom=company.tomorrow,
            pdfUrl=company.pdf_url,
        ),
    }


def create_company(session, create_client, anonymous_client, now):
    """Returns the IDs by name, the dates, and a client per actor in `clients`."""
    territory = factories.create_territory(session, name=PRIVATE_TEXT)
    customer = factories.create_customer(session, territory, name=PRIVATE_TEXT, code=PRIVATE_TEXT)
    item = factories.create_item(session)
    users = _create_users(session, territory)
    clients = {name: create_client(user) for name, user in users.items()}
    refresh_token = create_login(session, users["owner"]).refresh_token
    users["disabled"].active = False
    photo_url, pdf_url = upload_photo(clients["owner"]), upload_pdf(clients["admin"])
    company = SimpleNamespace(
        **{name: user.id for name, user in users.items()},
        **_create_working_day(session, users["owner"], customer, item, now),
        clients=clients | {"anonymous": anonymous_client},
        refresh_token=refresh_token,
        territory=territory.id,
        customer=customer.id,
        item=item.id,
        category=item.sub_category_id,
        photo_url=photo_url,
        photo=photo_url.removeprefix("/media/"),
        pdf_url=pdf_url,
        pdf=pdf_url.removeprefix("/media/"),
        now=now,
        today=get_today(),
        tomorrow=get_today() + ONE_DAY,
        month=f"{get_today():%Y-%m}",
    )
    vars(company).update(_post_field_records(company))
    return company


def has_owner_data(company, text):
    record_ids = (company.owner, company.customer, company.duty_session, company.visit)
    markers = (PRIVATE_TEXT, OWNER_LAT, ORDER_TOTAL, company.photo, *record_ids)
    return any(str(marker) in text for marker in markers)

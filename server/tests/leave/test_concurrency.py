from functools import partial

from tests.clients import list_ids
from tests.field_writes import run_concurrently
from tests.leave.calls import cancel_leave, create_leave, create_leave_id, decide_leave


def test_one_of_concurrent_overlapping_requests_is_stored(executive_client):
    responses = run_concurrently(
        *[
            partial(
                create_leave, executive_client, start_date=f"2027-03-0{day}", end_date="2027-03-09"
            )
            for day in range(1, 9)
        ]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert len(list_ids(executive_client, "/leave")) == 1


def test_one_of_concurrent_approval_and_cancellation_succeeds(executive_client, head_client):
    for day in range(10, 20):
        date = f"2027-03-{day}"
        leave_id = create_leave_id(executive_client, start_date=date, end_date=date)

        responses = run_concurrently(
            partial(decide_leave, head_client, leave_id),
            partial(cancel_leave, executive_client, leave_id),
        )

        accepted, refused = sorted(responses, key=lambda response: response.status_code)
        assert (accepted.status_code, refused.status_code) == (200, 409)
        assert executive_client.get("/leave").json()["items"][0] == accepted.json()

"""Runs the server's CLI with a `create_once` that stores every replay as a new record."""

from uuid import uuid4

from beatbook import idempotency

create_once = idempotency.create_once


def create_every_time(session, model, record_id, *arguments):
    is_replay = session.get(model, record_id) is not None
    return create_once(session, model, uuid4() if is_replay else record_id, *arguments)


idempotency.create_once = create_every_time

if __name__ == "__main__":
    # Imported after the replacement, because the services import `create_once` by name.
    from beatbook.cli import app

    app()

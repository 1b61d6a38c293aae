from sqlalchemy.orm import Session

from beatbook.access import build_territory_scope
from beatbook.auth.dependencies import Caller
from beatbook.customers.models import Customer
from beatbook.exports import queries
from beatbook.exports.register import load_register
from beatbook.exports.schemas import ExportKind, ExportQuery
from beatbook.exports.writers import Table

FETCH_BATCH_SIZE = 2000


def load_export(session: Session, caller: Caller, kind: ExportKind, query: ExportQuery) -> Table:
    """Returns the rows that `caller` may read. Consume them before `session` closes."""
    query.check_options(kind)
    match kind:
        case ExportKind.ATTENDANCE:
            return load_register(session, caller, query.get_month())
        case ExportKind.CUSTOMERS:
            scope = build_territory_scope(caller, Customer.territory_id)
            statement = queries.select_customer_rows().where(scope)
        case ExportKind.ITEMS:
            statement = queries.select_item_rows()
        case ExportKind.ORDERS:
            statement = queries.select_order_rows(caller, *query.get_date_range())
        case ExportKind.VISITS:
            statement = queries.select_visit_rows(caller, *query.get_date_range())
    result = session.execute(statement.execution_options(yield_per=FETCH_BATCH_SIZE))
    return Table(list(result.keys()), result)

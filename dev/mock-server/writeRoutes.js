// Queued writes are stored as sent, once per ID, with the display fields that replies carry.
const { items, plans, users } = require("./company");
const { ApiError, sumAmounts, toCompanyDate } = require("./state");

const FIRST_ORDER_NUMBER = 1001;

const getRecord = (state, name, id) => {
    const record = state.find(name, id);
    if (!record) {
        throw new ApiError(404, "not_found", `${name} has no id=${id}`);
    }
    return record;
};

const findItem = itemId => items.find(item => item.id === itemId);

const createInsertHandler =
    (name, getFields = () => ({})) =>
    request => {
        const { state, user, body } = request;
        const id = body.id ?? body.clientId;
        const fields = { ...body, ...getFields(request) };
        return (
            state.find(name, id) ??
            state.save(name, {
                id,
                userId: user.id,
                userName: user.name,
                customerName: state.find("customers", fields.customerId)?.name,
                date: toCompanyDate(
                    body.startAt ?? body.checkInAt ?? body.placedAt ?? body.createdAt,
                ),
                createdAt: new Date().toISOString(),
                receivedAt: new Date().toISOString(),
                discussion: "",
                ...fields,
            })
        );
    };

const createUpdateHandler =
    (name, fields) =>
    ({ state, id, body }) =>
        Object.assign(getRecord(state, name, id), body, fields);

const getOrderFields = ({ state, body }) => {
    const lines = body.lines.map(line => ({
        ...line,
        itemCode: findItem(line.itemId)?.code,
        itemName: findItem(line.itemId)?.name,
        unit: findItem(line.itemId)?.unit,
        lineTotal: sumAmounts([line.qty * line.unitPrice]),
    }));
    return {
        number: FIRST_ORDER_NUMBER + state.getAll("orders").length,
        customerId: state.find("visits", body.visitId)?.customerId,
        status: "PLACED",
        total: sumAmounts(lines.map(line => line.lineTotal)),
        lines,
    };
};

const writeRoutes = {
    "POST /duty-sessions": createInsertHandler("dutySessions", () => ({ status: "ON" })),
    "POST /duty-sessions/{id}/end": createUpdateHandler("dutySessions", { status: "OFF" }),
    "POST /visits": createInsertHandler("visits"),
    "POST /visits/{id}/check-out": createUpdateHandler("visits"),
    "POST /visits/{id}/discussion": createUpdateHandler("visits"),
    "POST /stop-skips": createInsertHandler("stopSkips", ({ body }) => ({
        customerId: plans.flatMap(plan => plan.stops).find(stop => stop.id === body.stopId)
            ?.customerId,
    })),
    "POST /orders": createInsertHandler("orders", getOrderFields),
    "POST /orders/{id}/cancel": request =>
        createUpdateHandler("orders", { status: "CANCELLED", cancelReason: request.body.reason })(
            request,
        ),
    "POST /field-customers": createInsertHandler("customers", ({ state }) => ({
        code: `N${state.getAll("customers").length}`,
        active: true,
    })),
    "POST /reports": createInsertHandler("reports"),
    "POST /leave": createInsertHandler("leaveRequests", ({ user }) => ({
        status: "PENDING",
        approverId: user.supervisorId,
        approverName: user.supervisorName,
    })),
    "POST /leave/{id}/cancel": createUpdateHandler("leaveRequests", { status: "CANCELLED" }),
    "POST /feedback": createInsertHandler("feedback", ({ body }) => ({
        itemName: findItem(body.itemId)?.name,
    })),
    "POST /competitor-records": createInsertHandler("competitorRecords"),
    "POST /promotions": createInsertHandler("promotions"),
    "POST /coaching-calls": createInsertHandler("coachingCalls", ({ user, body }) => ({
        headId: user.id,
        headName: user.name,
        seNames: body.seIds.map(seId => users.find(({ id }) => id === seId)?.name),
    })),
    "POST /media": createInsertHandler("media", ({ body }) => ({ url: `/media/${body.id}` })),
    "GET /media/{id}": ({ state, id }) => getRecord(state, "media", id).file,
};

module.exports = { writeRoutes };

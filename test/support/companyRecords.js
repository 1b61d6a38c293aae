const { randomUUID } = require("node:crypto");
const { getCompanyDate, getCompanyDay } = require("./companyDates");

/** Posts a whole duty session with one visit and one order of `lines` ([{item, qty}]) at `time`. */
const createPastOrder = async ({ api }, { customer, lines, time = new Date() }) => {
    const at = time.toISOString();
    const [sessionId, visitId] = [randomUUID(), randomUUID()];
    await api.post("/duty-sessions", { id: sessionId, startAt: at });
    await api.post("/visits", {
        id: visitId,
        sessionId,
        customerId: customer.id,
        checkInAt: at,
        checkInLat: customer.lat,
        checkInLng: customer.lng,
    });
    const order = await api.post("/orders", {
        clientId: randomUUID(),
        visitId,
        placedAt: at,
        remarks: "",
        lines: lines.map(({ item, qty }) => ({ itemId: item.id, qty, unitPrice: item.price })),
    });
    await api.post(`/visits/${visitId}/check-out`, {
        checkOutAt: at,
        discussion: "",
        outcome: "ORDER",
    });
    await api.post(`/duty-sessions/${sessionId}/end`, { endAt: at });
    return order;
};

/** Plans today's beat of the company's executive through `customers`. */
const planToday = (company, customers) =>
    company.head.api.put("/plans", {
        userId: company.executive.id,
        kind: "DAILY",
        date: getCompanyDate(),
        customerIds: customers.map(({ id }) => id),
    });

/** Sets the executive's target for the month `monthOffset` months from the current one. */
const setTarget = ({ head, executive }, { monthOffset = 0, ...figures }) =>
    head.api.put("/targets", {
        userId: executive.id,
        month: getCompanyDay().add(monthOffset, "months").format("YYYY-MM"),
        ...figures,
    });

/** Posts a duty session from 9:00 to 17:00 yesterday, without a report. */
const createYesterdaysSession = async ({ api }) => {
    const id = randomUUID();
    await api.post("/duty-sessions", { id, startAt: getCompanyDay(-1).hour(9).toISOString() });
    await api.post(`/duty-sessions/${id}/end`, { endAt: getCompanyDay(-1).hour(17).toISOString() });
};

const listOrders = async ({ api }) => (await api.get("/orders")).items;

module.exports = { createPastOrder, createYesterdaysSession, listOrders, planToday, setTarget };

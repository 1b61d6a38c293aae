const { categories, company, items, plans, territories, users } = require("./company");
const { SAMPLE_STRINGS } = require("./openapi");
const { sumAmounts, toCompanyMoment } = require("./state");

const DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1, 0, 1];
const OWN_COLLECTIONS = [
    "dutySessions",
    "reports",
    "leaveRequests",
    "feedback",
    "competitorRecords",
    "promotions",
    "coachingCalls",
];

/** Always answers with a full sync. */
const getSyncReply = ({ state, user }) => {
    const getOwn = name => state.getOwn(name, user.id);
    const selectOwn = (name, field, value) =>
        getOwn(name)
            .filter(record => record[field] === value)
            .reverse();
    const month = toCompanyMoment().format("YYYY-MM");
    const placedOrders = selectOwn("orders", "status", "PLACED");
    const customers = state.getAll("customers");

    return {
        since: String(Date.now()),
        profile: { user, company },
        territories,
        customers,
        categories,
        items,
        plans: plans.filter(plan => plan.userId === user.id),
        targets: [
            {
                id: SAMPLE_STRINGS.uuid,
                userId: user.id,
                month,
                valueTarget: "300000.00",
                visitTarget: 250,
            },
        ],
        summaries: [
            {
                month,
                orderValue: sumAmounts(placedOrders.map(order => order.total)),
                orderCount: placedOrders.length,
                visitCount: getOwn("visits").length,
            },
        ],
        priceLists: [],
        teamMembers: users.filter(member => member.supervisorId === user.id),
        ...Object.fromEntries(OWN_COLLECTIONS.map(name => [name, getOwn(name)])),
        days: DAY_OFFSETS.map(offset =>
            toCompanyMoment().add(offset, "days").format("YYYY-MM-DD"),
        ).map(date => ({
            date,
            visits: selectOwn("visits", "date", date),
            orders: selectOwn("orders", "date", date),
            stopSkips: selectOwn("stopSkips", "date", date),
        })),
        histories: [
            {
                bucket: 0,
                customers: customers.map(({ id }) => ({
                    customerId: id,
                    orders: selectOwn("orders", "customerId", id),
                    visits: selectOwn("visits", "customerId", id),
                })),
            },
        ],
    };
};

module.exports = { syncRoutes: { "GET /sync": getSyncReply } };

const { users } = require("./company");
const { sumAmounts } = require("./state");

const STALE_MARKER_AGE_MS = 10 * 60 * 1000;

const savePosition = (state, user, fields) => {
    state.save("positions", { ...state.find("positions", user.id), ...fields, id: user.id });
};

const describeMember = (state, { id, name }) => {
    const duty = state.getOwn("dutySessions", id).at(-1);
    const isOnDuty = duty?.status === "ON";
    const position = isOnDuty ? state.find("positions", id) : undefined;
    const orders = state.getOwn("orders", id).filter(order => order.status === "PLACED");
    return {
        ...position,
        userId: id,
        name,
        status: { ON: "ON_DUTY", OFF: "ENDED" }[duty?.status] ?? "NOT_STARTED",
        startAt: duty?.startAt,
        endAt: duty?.endAt,
        isStale: Date.now() - Date.parse(position?.lastSeenAt) > STALE_MARKER_AGE_MS,
        visitCount: state.getOwn("visits", id).length,
        orderCount: orders.length,
        orderValue: sumAmounts(orders.map(order => order.total)),
    };
};

const getLiveTeam = ({ state, user }) => {
    const roster = users
        .filter(member => member.supervisorId === user.id)
        .map(member => describeMember(state, member));
    return {
        serverTime: new Date().toISOString(),
        members: roster.filter(member => member.status === "ON_DUTY"),
        roster,
    };
};

const liveRoutes = {
    "POST /pings": ({ state, user, body }) => {
        for (const { lat, lng, at, battery } of body.pings) {
            savePosition(state, user, { lat, lng, battery, lastSeenAt: at, isLocationOff: false });
        }
    },
    "POST /location-status": ({ state, user, body }) =>
        savePosition(state, user, { isLocationOff: body.isLocationOff }),
    "GET /team/live": getLiveTeam,
};

module.exports = { getLiveTeam, liveRoutes };

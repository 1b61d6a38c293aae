import * as steps from "./steps";

/** About 220 m, so that the tracker records every move. */
const MOVE_LATITUDE_DEGREES = 0.002;

/** Uses no money code of the app, so that it checks that code. Prices have two decimals. */
const computeTotalMinorUnits = quantities =>
    quantities.reduce((sum, { item, qty }) => sum + qty * Number(item.price.replace(".", "")), 0);

/**
 * Draws one working day. Returns its `steps`, the `expectedRows` that they must leave in the
 * database, in the format of storedRows.js, and the `optionalRows`: pings that the app has not
 * confirmed, which may be stored once or not at all. The move steps update both as they run.
 */
export const drawDayPlan = ({ label, random, territory, customers, items }) => {
    const plan = { steps: [], expectedRows: [], optionalRows: new Set() };
    let tagCount = 0;
    let moveCount = 0;

    const createTag = () => `${label}#${++tagCount}`;
    const getPosition = () => ({
        lat: Number((12.9 + moveCount * MOVE_LATITUDE_DEGREES).toFixed(3)),
        lng: 77.6,
        accuracyM: 10,
    });

    const addSession = () => {
        plan.steps.push(steps.createStartDayStep());
        plan.expectedRows.push("session ended=true flags={}");
    };

    const addMove = () => {
        moveCount += 1;
        const position = getPosition();
        const row = `ping lat=${position.lat}`;
        const onRecorded = () => plan.optionalRows.delete(row) && plan.expectedRows.push(row);
        plan.optionalRows.add(row);
        plan.steps.push(steps.createMoveStep({ position, onRecorded }));
    };

    /** Returns the outlet's name. */
    const addOutlet = () => {
        const tag = createTag();
        const position = getPosition();
        plan.steps.push(steps.createOutletStep({ tag, territoryId: territory.id, position }));
        plan.expectedRows.push(`outlet ${tag}`);
        return tag;
    };

    /** Returns true unless the order is cancelled. */
    const addOrder = visitTag => {
        const tag = createTag();
        const quantities = items
            .slice(random.drawInteger(0, items.length - 1))
            .map(item => ({ item, qty: random.drawInteger(1, 500) }));
        const isCancelled = random.drawBoolean(0.2);
        plan.steps.push(steps.createOrderStep({ tag, quantities }));
        if (isCancelled) {
            plan.steps.push(steps.createCancellationStep({ tag }));
        }
        const total = computeTotalMinorUnits(quantities);
        const status = isCancelled ? "CANCELLED" : "PLACED";
        plan.expectedRows.push(
            `order ${tag} visit=${visitTag} ${status} total=${total} lines=${quantities.length}`,
        );
        return !isCancelled;
    };

    const addFeedback = () => {
        const tag = createTag();
        const photoCount = random.drawInteger(1, 2);
        plan.steps.push(steps.createFeedbackStep({ tag, photoCount }));
        plan.expectedRows.push(`feedback ${tag}`, ...Array(photoCount).fill(`photo of ${tag}`));
    };

    const addVisit = () => {
        Array.from({ length: random.drawInteger(1, 3) }).forEach(addMove);
        const isNewOutlet = random.drawBoolean(0.15);
        const customerName = isNewOutlet ? addOutlet() : random.drawElement(customers).name;
        const tag = createTag();
        plan.steps.push(steps.createCheckInStep({ tag, customerName, position: getPosition() }));
        const orderCount = random.drawElement([0, 1, 1, 2]);
        const hasOrder = Array.from({ length: orderCount }, () => addOrder(tag)).includes(true);
        if (random.drawBoolean(0.25)) {
            addFeedback();
        }
        const discussion = createTag();
        plan.steps.push(steps.createCheckOutStep({ tag, discussion }));
        const outcome = hasOrder ? "ORDER" : "SHOP_CLOSED";
        plan.expectedRows.push(`visit ${tag} at=${customerName} ${outcome} ${discussion} flags={}`);
    };

    const addBreak = () => {
        plan.steps.push(random.drawElement([steps.createEndDayStep, steps.createSignOutStep])());
        addSession();
    };

    addSession();
    addVisit();
    for (let remainingCount = random.drawInteger(1, 3); remainingCount > 0; remainingCount--) {
        if (random.drawBoolean(0.1)) {
            addBreak();
        }
        addVisit();
    }
    const reportTag = createTag();
    plan.steps.push(steps.createReportStep({ tag: reportTag }));
    plan.expectedRows.push(`report ${reportTag}`);
    return plan;
};

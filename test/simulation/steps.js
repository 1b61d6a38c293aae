import { randomUUID } from "node:crypto";
import { SAMPLE_PHOTO_URI } from "../../dev/fakes/samplePhoto";
import { createLine } from "../../src/Domain/cart";
import { getToday } from "../../src/Domain/dates";
import { queueFieldRecord } from "../../src/Services/records/fieldRecords";
import { storeDraftPhoto } from "../../src/Services/records/photos";

// A step is one thing that the user does: `perform(account, services)`. After an error or a
// restart the user looks at the screen, `isVisible(account)`, and repeats a step that is missing.
// Each record carries a unique `tag` in a text field, so a repeat under a new ID is still noticed.
// A step with `isRecord` must still be visible at the end of the day.

const findRecord = ({ records }, collection, field, tag) =>
    records.getAll(collection).find(record => record[field] === tag);

const isOffDuty = account => account.getActiveSession() === null;

export const createStartDayStep = () => ({
    name: "start day",
    perform: account => account.duty.startDay(),
    isVisible: account => !isOffDuty(account),
});

export const createEndDayStep = () => ({
    name: "end day",
    perform: account => account.duty.endDay(),
    isVisible: isOffDuty,
});

export const createSignOutStep = () => ({
    name: "sign out",
    isSignOut: true,
    perform: (account, services) => services.signOut(),
    isVisible: isOffDuty,
});

/** A position is not repeated. `onRecorded()` is called if the tracker reports it as recorded. */
export const createMoveStep = ({ position, onRecorded }) => {
    let isEmitted = false;
    return {
        name: "move",
        perform: async ({ platform, tracker }) => {
            isEmitted = true;
            platform.location.emitPosition(position);
            await tracker.updateTracking();
            if (tracker.store.getState().lastPing?.lat === position.lat) {
                onRecorded();
            }
        },
        isVisible: () => isEmitted,
    };
};

export const createOutletStep = ({ tag, territoryId, position }) => ({
    name: `add outlet ${tag}`,
    isRecord: true,
    perform: ({ visits }) =>
        visits.addOutlet({ name: tag, type: "RETAILER", territoryId, position }),
    isVisible: account => Boolean(findRecord(account, "customers", "name", tag)),
});

export const createCheckInStep = ({ tag, customerName, position }) => ({
    name: `check in ${tag}`,
    isRecord: true,
    perform: account =>
        account.visits.checkIn({
            customer: findRecord(account, "customers", "name", customerName),
            position,
            offSiteReason: tag,
        }),
    isVisible: account => Boolean(findRecord(account, "visits", "offSiteReason", tag)),
});

export const createOrderStep = ({ tag, quantities }) => ({
    name: `place order ${tag}`,
    isRecord: true,
    perform: async ({ orders }) => {
        await orders.setLines(quantities.map(({ item, qty }) => createLine(item, qty)));
        await orders.setRemarks(tag);
        await orders.placeOrder();
    },
    isVisible: account => Boolean(findRecord(account, "orders", "remarks", tag)),
});

export const createCancellationStep = ({ tag }) => ({
    name: `cancel order ${tag}`,
    isRecord: true,
    perform: account =>
        account.orders.cancelOrder(findRecord(account, "orders", "remarks", tag), "Wrong shop"),
    isVisible: account => findRecord(account, "orders", "remarks", tag)?.status === "CANCELLED",
});

export const createFeedbackStep = ({ tag, photoCount }) => ({
    name: `send feedback ${tag}`,
    isRecord: true,
    perform: async account => {
        const photoUrls = [];
        while (photoUrls.length < photoCount) {
            photoUrls.push(await storeDraftPhoto(account, SAMPLE_PHOTO_URI));
        }
        const { customerId } = account.visits.getOpenVisit();
        const fields = { customerId, kind: "COMPLAINT", text: tag, photoUrls };
        await queueFieldRecord(account, { kind: "feedback", recordId: randomUUID(), fields });
    },
    isVisible: account => Boolean(findRecord(account, "feedback", "text", tag)),
});

export const createCheckOutStep = ({ tag, discussion }) => ({
    name: `check out ${tag}`,
    perform: async ({ visits }) => {
        await visits.saveDiscussion(visits.getOpenVisit(), discussion);
        await visits.checkOut({ outcome: "SHOP_CLOSED" });
    },
    isVisible: ({ visits }) => visits.getOpenVisit() === null,
});

export const createReportStep = ({ tag }) => ({
    name: `submit report ${tag}`,
    isRecord: true,
    perform: ({ duty }) => duty.submitReport({ date: getToday(), kind: "EOD", notes: tag }),
    isVisible: account => Boolean(findRecord(account, "reports", "notes", tag)),
});

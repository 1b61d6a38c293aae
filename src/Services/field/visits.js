import { v4 as createId } from "uuid";
import { AppError } from "../../Api/errors";
import { getNowIso, getToday, toDate } from "../../Domain/dates";
import { findOpenVisit } from "../../Domain/duty";
import { findDistanceM } from "../../Domain/geo";
import { isPlacedOrder } from "../../Domain/figures";
import { serializeCalls } from "../storage/serialExecutor";

/** The draft that holds `{visitId, text}`, the open visit's discussion note. */
export const DISCUSSION_KEY = "discussion";

/** Records check-ins, check-outs, skipped stops and new outlets. */
export const createVisits = ({ records, drafts, uploadQueue, getActiveSession }) => {
    const getOpenVisit = () => findOpenVisit(records.getAll("visits"), getActiveSession());

    const hasOrder = visit =>
        records.getAll("orders").some(order => order.visitId === visit.id && isPlacedOrder(order));

    const getDiscussion = visit => {
        const draft = drafts.get(DISCUSSION_KEY);
        return draft?.visitId === visit.id ? draft.text : "";
    };

    const saveDiscussion = (visit, text) =>
        drafts.save(DISCUSSION_KEY, { visitId: visit.id, text });

    /** `position` is null when the phone found none. Resolves with the visit's ID. */
    const checkIn = async ({ customer, position, stopId = null, offSiteReason = null }) => {
        const session = getActiveSession();
        if (session === null) {
            throw new AppError("not_on_duty", "a check-in needs an open duty session");
        }
        if (getOpenVisit() !== null) {
            throw new AppError("visit_already_open", `session_id=${session.id} has an open visit`);
        }
        const body = {
            id: createId(),
            sessionId: session.id,
            customerId: customer.id,
            stopId,
            checkInAt: getNowIso(),
            checkInLat: position?.lat ?? null,
            checkInLng: position?.lng ?? null,
            accuracyM: position?.accuracyM ?? null,
            mocked: position?.mocked ?? false,
            offSiteReason,
        };
        await uploadQueue.enqueue({
            kind: "checkIn",
            recordId: body.id,
            body,
            record: {
                ...body,
                customerName: customer.name,
                date: toDate(body.checkInAt),
                checkOutAt: null,
                distanceFromCustomerM: findDistanceM(position, customer),
            },
            dependsOn: [session.id, customer.id],
            after: uploadQueue
                .getEntries()
                .filter(({ kind }) => kind === "checkOut")
                .at(-1)?.id,
        });
        return body.id;
    };

    /** Returns the write that closes the open visit, or no write when none is open. */
    const createCheckOutWrites = ({ outcome = null, outcomeReason = null } = {}) => {
        const visit = getOpenVisit();
        if (visit === null) {
            return [];
        }
        const body = {
            checkOutAt: getNowIso(),
            discussion: getDiscussion(visit).trim(),
            outcome: hasOrder(visit) ? "ORDER" : outcome,
            outcomeReason,
        };
        const record = { ...body, customerName: visit.customerName };
        return [{ kind: "checkOut", recordId: visit.id, body, record }];
    };

    const checkOut = outcomeFields => uploadQueue.enqueue(...createCheckOutWrites(outcomeFields));

    /** Queues the note of a visit that 23:59 or another phone closed, with no check-out. */
    const queueInterruptedDiscussion = async () => {
        const draft = drafts.get(DISCUSSION_KEY);
        const visit = records.getAll("visits").find(({ id }) => id === draft?.visitId);
        if (visit === undefined || visit.sessionId === getActiveSession()?.id) {
            return;
        }
        const body = { discussion: draft.text.trim() };
        if (body.discussion !== "" && !visit.discussion) {
            const record = { ...body, customerName: visit.customerName };
            await uploadQueue.enqueue({ kind: "discussion", recordId: visit.id, body, record });
        }
        await drafts.remove(DISCUSSION_KEY);
    };

    const skipStop = ({ stop, customer, reason }) => {
        const body = { id: createId(), stopId: stop.id, date: getToday(), reason };
        const record = { ...body, customerId: customer.id, customerName: customer.name };
        return uploadQueue.enqueue({ kind: "stopSkip", recordId: body.id, body, record });
    };

    /** Adds a shop found in the field, pinned at `position` if any. Resolves with the customer. */
    const addOutlet = async ({ position, ...fields }) => {
        const { lat = null, lng = null, accuracyM = null } = position ?? {};
        const body = { id: createId(), ...fields, lat, lng, accuracyM, createdAt: getNowIso() };
        const record = { ...body, code: null, active: true, isPinFromField: lat !== null };
        await uploadQueue.enqueue({ kind: "customer", recordId: body.id, body, record });
        return record;
    };

    return {
        getOpenVisit,
        hasOrder,
        getDiscussion,
        saveDiscussion,
        checkIn: serializeCalls(checkIn),
        createCheckOutWrites,
        checkOut,
        queueInterruptedDiscussion,
        skipStop,
        addOutlet,
    };
};

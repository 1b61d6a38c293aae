/**
 * Every write that the upload queue can hold. The keys are stored in queue entries, so they are
 * part of the phone's storage format. The request bodies are described in `schema.d.ts`.
 *
 * `collection` names the cached collection in which the write appears until a sync includes it.
 * `action` marks a write that updates the record at `{path}/{recordId}/{action}`.
 */
export const WRITE_KINDS = {
    dutyStart: { collection: "dutySessions", path: "/duty-sessions" },
    dutyEnd: { collection: "dutySessions", path: "/duty-sessions", action: "end" },
    locationStatus: { path: "/location-status" },
    customer: { collection: "customers", path: "/field-customers" },
    stopSkip: { collection: "stopSkips", path: "/stop-skips" },
    checkIn: { collection: "visits", path: "/visits" },
    checkOut: { collection: "visits", path: "/visits", action: "check-out" },
    discussion: { collection: "visits", path: "/visits", action: "discussion" },
    order: { collection: "orders", path: "/orders" },
    orderCancel: { collection: "orders", path: "/orders", action: "cancel" },
    report: { collection: "reports", path: "/reports" },
    leave: { collection: "leaveRequests", path: "/leave" },
    leaveCancel: { collection: "leaveRequests", path: "/leave", action: "cancel" },
    photo: { path: "/media" },
    feedback: { collection: "feedback", path: "/feedback" },
    competitorRecord: { collection: "competitorRecords", path: "/competitor-records" },
    promotion: { collection: "promotions", path: "/promotions" },
    coachingCall: { collection: "coachingCalls", path: "/coaching-calls" },
};

export const isUpdateKind = kind => WRITE_KINDS[kind].action !== undefined;

/** Sends a queue entry and resolves with the stored record. */
export const sendQueuedWrite = (api, { kind, recordId, body, file }) => {
    const { path, action } = WRITE_KINDS[kind];
    if (file) {
        return api.uploadFile(path, { file, fields: body });
    }
    return api.post(action ? `${path}/${recordId}/${action}` : path, body);
};

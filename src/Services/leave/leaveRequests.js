import { v4 as createId } from "uuid";

/** Queues a request of `{from, to, type, reason}`. */
export const requestLeave = ({ uploadQueue }, fields) => {
    const body = { id: createId(), ...fields };
    const record = { ...body, status: "PENDING" };
    return uploadQueue.enqueue({ kind: "leave", recordId: body.id, body, record });
};

export const cancelLeave = ({ uploadQueue }, { id, from, to }) =>
    uploadQueue.enqueue({
        kind: "leaveCancel",
        recordId: id,
        body: {},
        record: { from, to, isCancelRequested: true },
    });

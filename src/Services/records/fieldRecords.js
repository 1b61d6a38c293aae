import { WRITE_KINDS } from "../../Api/writes";
import { getNowIso, toDate } from "../../Domain/dates";
import { preparePhotoWrite, removeDraftPhotos } from "./photos";

// A form's draft is `{kind, recordId, customerId, values}`. `customerId` names the customer that
// the form was opened for, so that one visit's draft never appears in another visit.

export const getDraftKey = ({ kind, customerId }) => `${kind}Form.${customerId ?? "general"}`;

/**
 * Returns true unless the draft's record is already queued or stored, which happens when the app
 * ends between queueing the record and removing its draft.
 */
export const isUnfinishedDraft = ({ records }, { kind, recordId }) =>
    !records.getAll(WRITE_KINDS[kind].collection).some(({ id }) => id === recordId);

export const discardDraft = async (account, draftKey) => {
    const photoUrls = account.drafts.get(draftKey)?.values.photoUrls;
    await account.drafts.remove(draftKey);
    await removeDraftPhotos(account, photoUrls);
};

const findName = (records, collection, recordId) =>
    records.getAll(collection).find(({ id }) => id === recordId)?.name ?? null;

/** Returns what screens show until the server's version of the record arrives. */
const buildQueuedRecord = (records, body) => {
    const { user } = records.getProfile();
    if (body.seIds) {
        const seNames = body.seIds.map(id => findName(records, "teamMembers", id));
        return { ...body, headId: user.id, headName: user.name, seNames };
    }
    return {
        date: toDate(body.createdAt),
        ...body,
        userId: user.id,
        userName: user.name,
        customerName: findName(records, "customers", body.customerId),
        itemName: findName(records, "items", body.itemId),
    };
};

/** Queues a record of `kind` behind its photos, all or nothing. */
export const queueFieldRecord = async (account, { kind, recordId, fields }) => {
    const body = { id: recordId, ...fields, createdAt: getNowIso() };
    const photoWrites = await Promise.all(
        (fields.photoUrls ?? []).map(url => preparePhotoWrite(account, url)),
    );
    await account.uploadQueue.enqueue(...photoWrites, {
        kind,
        recordId,
        body,
        record: buildQueuedRecord(account.records, body),
        dependsOn: [fields.customerId, ...photoWrites.map(write => write.recordId)],
    });
};

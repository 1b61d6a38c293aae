// A queue entry's `dependsOn` lists the IDs of the records that it refers to: it cannot be stored
// without them. Its `after` names one entry that must merely be sent first. Both always point to
// earlier entries. `getEntry(id)` returns a queue entry, or undefined.

export const isUnsent = entry => entry !== undefined && entry.status !== "ACKNOWLEDGED";

export const dependsOnFailedEntry = (entry, getEntry) =>
    entry.dependsOn
        .map(getEntry)
        .filter(isUnsent)
        .some(other => other.status === "FAILED" || dependsOnFailedEntry(other, getEntry));

/**
 * A visit that the server never opened needs no check-out. When the `after` entry's own record was
 * refused, `entry` therefore waits only for whatever that record had to follow.
 */
const hasUnsentPredecessor = (entry, getEntry) => {
    const previousEntry = getEntry(entry.after);
    if (!isUnsent(previousEntry)) {
        return false;
    }
    return (
        !dependsOnFailedEntry(previousEntry, getEntry) ||
        previousEntry.dependsOn
            .map(getEntry)
            .filter(isUnsent)
            .some(other => hasUnsentPredecessor(other, getEntry))
    );
};

/** Returns true when `entry` has to wait for another entry. */
export const isBlocked = (entry, getEntry) =>
    entry.dependsOn.map(getEntry).some(isUnsent) || hasUnsentPredecessor(entry, getEntry);

/** Returns the unsent `entries` that refer to `entryId`, directly or through other entries. */
export const findDependants = (entryId, entries) => {
    const requiredIds = new Set([entryId]);
    const dependants = [];
    for (const entry of entries.filter(isUnsent)) {
        if (entry.dependsOn.some(id => requiredIds.has(id))) {
            requiredIds.add(entry.id);
            dependants.push(entry);
        }
    }
    return dependants;
};

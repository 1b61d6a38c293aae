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
 * Returns true when `entry` has to wait for another entry. It does not wait for an `after` entry
 * whose own record was refused: a visit that the server never opened needs no check-out.
 */
export const isBlocked = (entry, getEntry) => {
    const previousEntry = getEntry(entry.after);
    return (
        entry.dependsOn.map(getEntry).some(isUnsent) ||
        (isUnsent(previousEntry) && !dependsOnFailedEntry(previousEntry, getEntry))
    );
};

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

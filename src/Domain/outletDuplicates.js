import { findDistanceM } from "./geo";

const NEARBY_DISTANCE_M = 200;
const MIN_NAME_SIMILARITY = 0.6;
/** Comparing the last digits ignores country codes and trunk prefixes. */
const COMPARED_DIGIT_COUNT = 10;

const normalizePhone = phone => (phone ?? "").replace(/\D/g, "").slice(-COMPARED_DIGIT_COUNT);

const collectBigrams = name => {
    const letters = Array.from(
        name
            .normalize("NFC")
            .toLowerCase()
            .replace(/[\s.,'&-]/g, ""),
    );
    return new Set(letters.slice(1).map((letter, index) => letters[index] + letter));
};

/** Returns the Dice coefficient of the names' letter pairs: 1 for equal names, 0 for unrelated. */
const computeNameSimilarity = (firstName, secondName) => {
    const [first, second] = [firstName, secondName].map(collectBigrams);
    const sharedCount = [...first].filter(bigram => second.has(bigram)).length;
    return (2 * sharedCount) / (first.size + second.size || 1);
};

/**
 * Returns `[{customer, reason, distanceM}]` for the `customers` that may be the same shop as
 * `outlet` ({name, phone, position}). `reason` is "SAME_PHONE" or "SIMILAR_NAME".
 */
export const findPossibleDuplicates = (outlet, customers) => {
    const phone = normalizePhone(outlet.phone);
    return customers.flatMap(customer => {
        const distanceM = findDistanceM(outlet.position, customer);
        if (phone !== "" && normalizePhone(customer.phone) === phone) {
            return [{ customer, reason: "SAME_PHONE", distanceM }];
        }
        const isNearby = distanceM !== null && distanceM <= NEARBY_DISTANCE_M;
        return isNearby && computeNameSimilarity(outlet.name, customer.name) >= MIN_NAME_SIMILARITY
            ? [{ customer, reason: "SIMILAR_NAME", distanceM }]
            : [];
    });
};

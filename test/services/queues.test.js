import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { ApiError, NetworkError } from "../../src/Api/errors";
import { MINUTE_MS } from "../../src/Config/constants";
import { createJsonStorage } from "../../src/Services/storage/jsonStorage";
import { openPingQueue } from "../../src/Services/uploads/pingQueue";
import { openUploadQueue } from "../../src/Services/uploads/uploadQueue";

let api, fileSystem, keyValueStorage, storage;

const createApiError = (status, code = "error") => new ApiError(status, { code, message: code });
const buildWrite = (id, fields) => ({ kind: "order", recordId: id, body: { id }, ...fields });
const getStatuses = queue => queue.getEntries().map(({ status }) => status);
const getSentBodies = () => api.post.mock.calls.map(([, body]) => body);
const openQueue = () => openUploadQueue({ storage, api, fileSystem, onAcknowledged: jest.fn() });

beforeEach(() => {
    jest.useFakeTimers();
    ({ fileSystem, keyValueStorage } = createFakePlatform());
    storage = createJsonStorage(keyValueStorage, "queue/");
    api = { post: jest.fn(async (_, body) => body), fetchHealth: async () => null };
});
afterEach(() => jest.useRealTimers());

describe("upload queue", () => {
    test("a write that cannot be stored is refused, and neither shown nor sent", async () => {
        const queue = await openQueue();
        jest.spyOn(keyValueStorage, "setMany").mockRejectedValue(new Error("disk full"));

        await expect(queue.enqueue(buildWrite("a"))).rejects.toMatchObject({
            code: "storage_failed",
        });

        expect(queue.getEntries()).toEqual([]);
        expect(api.post).not.toHaveBeenCalled();
    });

    test("entries are sent in their original order after a restart", async () => {
        const firstQueue = await openQueue();
        await firstQueue.stop();
        await firstQueue.enqueue(buildWrite("b"), buildWrite("a"));
        jest.spyOn(keyValueStorage, "getAllKeys").mockResolvedValue(["queue/a", "queue/b"]);

        await (await openQueue()).sendDueEntries();

        expect(getSentBodies()).toEqual([{ id: "b" }, { id: "a" }]);
    });

    test.each([
        [401, "invalid_token", "PENDING"],
        [403, "disabled", "PENDING"],
        [408, "timeout", "PENDING"],
        [429, "too_many_attempts", "PENDING"],
        [503, "unavailable", "PENDING"],
        [403, "forbidden", "FAILED"],
        [422, "validation_failed", "FAILED"],
    ])("a %d %s leaves the entry %s", async (status, code, expectedStatus) => {
        api.post.mockRejectedValue(createApiError(status, code));
        const queue = await openQueue();

        await queue.enqueue(buildWrite("a"));
        await queue.sendDueEntries();

        expect(getStatuses(queue)).toEqual([expectedStatus]);
    });

    test("an outage is retried without limit, with backoff, and nothing overtakes", async () => {
        api.post.mockRejectedValue(new NetworkError("offline"));
        const queue = await openQueue();

        await queue.enqueue(buildWrite("a"), buildWrite("b"));
        await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

        const sentIds = getSentBodies().map(({ id }) => id);
        expect(new Set(sentIds)).toEqual(new Set(["a"]));
        expect(sentIds.length).toBeGreaterThan(60);
        expect(sentIds.length).toBeLessThan(130);
    });

    describe("discarding", () => {
        /** "a" fails, "b" depends on it, and "c" is acknowledged. */
        const openQueueWithFailure = async () => {
            api.post.mockRejectedValueOnce(createApiError(422));
            const queue = await openQueue();
            await queue.enqueue(
                buildWrite("a"),
                buildWrite("b", { dependsOn: ["a"] }),
                buildWrite("c"),
            );
            await queue.sendDueEntries();
            return queue;
        };

        test("is refused for an entry that has not failed", async () => {
            const queue = await openQueueWithFailure();

            await expect(queue.discardEntry("b")).rejects.toMatchObject({
                code: "not_discardable",
            });
        });

        test("removes a failed entry with its dependants", async () => {
            const queue = await openQueueWithFailure();

            await queue.discardEntry("a");

            expect(await storage.listKeys()).toEqual(["c"]);
        });
    });

    test("a retried entry releases its dependants", async () => {
        api.post.mockRejectedValueOnce(createApiError(422));
        const queue = await openQueue();
        await queue.enqueue(buildWrite("a"), buildWrite("b", { dependsOn: ["a"] }));
        await queue.sendDueEntries();

        await queue.retryEntries(["a"]);

        expect(getStatuses(queue)).toEqual(["ACKNOWLEDGED", "ACKNOWLEDGED"]);
    });
});

describe("ping queue", () => {
    const queuePings = async (sessionIds, getWriteEntry = () => undefined) => {
        const stoppedQueue = await openPingQueue({ storage, api, getWriteEntry });
        await stoppedQueue.stop();
        for (const [index, sessionId] of sessionIds.entries()) {
            await stoppedQueue.enqueue({ id: `ping-${index}`, sessionId });
        }
        return openPingQueue({ storage, api, getWriteEntry });
    };

    test("a batch holds at most 500 pings of one session", async () => {
        const queue = await queuePings([...Array(501).fill("morning"), "evening"]);

        await queue.sendDueEntries();

        expect(getSentBodies().map(({ pings }) => pings.length)).toEqual([500, 1, 1]);
        expect(await storage.listKeys()).toEqual([]);
    });

    test("pings wait until their session's start is acknowledged", async () => {
        const queue = await queuePings(["morning"], () => ({ status: "PENDING" }));

        await queue.sendDueEntries();

        expect(api.post).not.toHaveBeenCalled();
    });

    test("a batch that has failed five times does not hold back the next session", async () => {
        api.fetchHealth = async () => ({ status: "ok" });
        api.post.mockImplementation(async (_, { pings }) => {
            if (pings[0].sessionId === "morning") {
                throw createApiError(500);
            }
        });
        const queue = await queuePings([...Array(20).fill("morning"), "evening"]);

        await queue.sendDueEntries();
        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(queue.getEntries()).toHaveLength(20);
    });
});

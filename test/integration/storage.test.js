import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { buildCustomer, buildItem, buildSyncReply } from "../helpers/factories";
import { startVisit } from "../helpers/fieldActions";
import { getAccount, launchServices, stopServices } from "../helpers/launchServices";
import { setPhoneClock } from "../helpers/phoneClock";
import { launchWithStub, signInToStub } from "../helpers/signInToStub";

// Written by the first release. Never edit it: a new format needs a migration and a new fixture.
import storageVersion1 from "./storageVersion1.json";

const listUserAreas = ({ keyValueStorage }) => [
    ...new Set(
        [...keyValueStorage.entries.keys()]
            .filter(key => key.startsWith("user/"))
            .map(key => key.split("/")[2]),
    ),
];

const restartApp = async ({ services, platform }) => {
    await stopServices(services);
    return launchServices(platform);
};

afterEach(() => jest.useRealTimers());

describe("sign-out", () => {
    const fillCaches = async () => {
        const context = await signInToStub();
        const { account, platform } = context;
        await startVisit(account);
        await account.orders.setItemQuantity(buildItem(), 2);
        account.queryClient.setQueryData(["/team/live"], { members: [] });
        for (const area of ["cache", "documents", "outbox"]) {
            await platform.fileSystem.writeFile(area, `${area}.jpg`, "photo");
        }
        return context;
    };

    const expectOnlyUploadsKept = async platform => {
        const fileNames = ["cache", "documents", "outbox"].map(platform.fileSystem.listFiles);
        expect(listUserAreas(platform)).toEqual(["writes"]);
        expect((await Promise.all(fileNames)).flat()).toEqual(["outbox.jpg"]);
        expect(platform.secureStorage.entries.size).toBe(0);
    };

    test("clears every cache and keeps the uploads", async () => {
        const { account, platform, services } = await fillCaches();

        await services.signOut();

        await expectOnlyUploadsKept(platform);
        expect(account.queryClient.getQueryCache().getAll()).toEqual([]);
        expect(platform.location.getWatcherCount()).toBe(0);
    });

    test("is completed at the next launch when it was interrupted", async () => {
        const { platform, services } = await fillCaches();
        const { removeMany } = platform.keyValueStorage;
        jest.spyOn(platform.keyValueStorage, "removeMany")
            .mockImplementationOnce(removeMany)
            .mockRejectedValueOnce(new Error("process ended"));
        await expect(services.signOut()).rejects.toThrow("process ended");

        await launchServices(platform);

        await expectOnlyUploadsKept(platform);
    });

    test("stores no draft that a closing screen saves afterwards", async () => {
        const { account, platform, services } = await fillCaches();
        await services.signOut();

        await account.drafts.save("discussion", { text: "Owner is away" });

        await expectOnlyUploadsKept(platform);
    });
});

test.each([
    ["chunks", "customers@"],
    ["manifest", "manifest"],
])("a sync interrupted at its %s leaves the previous cache", async (_, keyPart) => {
    const routes = { "GET /sync": undefined };
    const context = await launchWithStub({ routes });
    const { platform, services, stubApi } = context;
    await services.signIn({ identifier: "SE1", password: "password" });
    const { cache } = getAccount(services);
    await cache.storeReply(buildSyncReply());
    const { setMany } = platform.keyValueStorage;
    platform.keyValueStorage.setMany = async values => {
        if (Object.keys(values).some(key => key.includes(keyPart))) {
            throw new Error("process ended");
        }
        await setMany(values);
    };

    const reply = { since: "version-2", customers: [buildCustomer({ name: "Renamed" })] };
    await expect(cache.storeReply(reply)).rejects.toMatchObject({ code: "storage_failed" });
    const account = getAccount(await restartApp(context));
    await account.sync.synchronize();

    expect(account.records.getAll("customers")).toEqual([buildCustomer()]);
    expect(stubApi.getRequests("GET /sync").at(-1).query).toEqual({ since: "version-1" });
});

describe("storage format", () => {
    const launchOnStorage = async (values, platform = createFakePlatform()) => {
        for (const [key, value] of Object.entries(values)) {
            platform.keyValueStorage.entries.set(key, JSON.stringify(value));
        }
        await platform.secureStorage.setSecret("refreshToken.user-1", "refresh-token");
        return launchServices(platform);
    };

    test("new storage is marked with version 1", async () => {
        const { platform } = await launchOnStorage({});

        expect(platform.keyValueStorage.entries.get("app/formatVersion")).toBe("1");
    });

    test("storage of a newer version is refused and left unchanged", async () => {
        const values = { ...storageVersion1, "app/formatVersion": 2 };

        const { authStore, platform } = await launchOnStorage(values);

        expect(authStore.getState().error.code).toBe("storage_format_unknown");
        expect([...platform.keyValueStorage.entries.keys()]).toEqual(Object.keys(values));
    });

    test("version 1 opens with its cache, drafts and queued records", async () => {
        setPhoneClock("2027-01-12T12:00:00+05:30");

        const { cache, orders, records, visits } = getAccount(
            await launchOnStorage(storageVersion1),
        );
        await cache.loadDeferredCollections();

        expect(records.getAll("items")).toMatchObject([{ name: "Masala Tea" }]);
        expect(records.getAll("orders")).toMatchObject([
            { total: "361.50", uploadStatus: "QUEUED" },
        ]);
        expect(visits.getDiscussion(visits.getOpenVisit())).toBe("Wants a display stand");
        expect(orders.getCart().lines).toMatchObject([{ itemName: "Masala Tea", qty: 2 }]);
    });

    test("version 1 uploads its queues", async () => {
        const writeRoutes = ["POST /duty-sessions", "POST /visits", "POST /orders", "POST /pings"];
        const routes = Object.fromEntries(writeRoutes.map(route => [route, ({ body }) => body]));
        const { platform, stubApi } = await launchWithStub({ routes });

        await getAccount(await launchOnStorage(storageVersion1, platform)).scheduler.sendUploads();

        const findBody = route => stubApi.getRequests(route)[0].body;
        const [session, visit, order, { pings }] = writeRoutes.map(findBody);
        expect(visit.sessionId).toBe(session.id);
        expect(order).toMatchObject({
            visitId: visit.id,
            lines: [{ qty: 3, unitPrice: "120.50" }],
        });
        expect(pings).toMatchObject([{ sessionId: session.id, lat: 12.97 }]);
    });
});

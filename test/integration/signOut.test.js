import axios from "axios";
import { FAULTS } from "../helpers/faultProxy";
import { setUpCompany, startExecutive, waitForState } from "./fieldSetup";

const company = setUpCompany();
let user, phone, listOrders;

const queueTwoOrders = async () => {
    await phone.startVisit(company.customers[0]);
    await phone.uploadAndSync();
    phone.injectFault(FAULTS.lostRequest, /POST/);
    return [await phone.placeOrder(company.items[0]), await phone.placeOrder(company.items[1])];
};

beforeEach(async () => {
    ({ user, phone, listOrders } = await startExecutive(company));
});

test("field case 11: a signed-out user's orders wait for that user", async () => {
    const orderIds = await queueTwoOrders();
    await phone.services.signOut();
    phone.clearFault();

    await phone.signIn(company.executive);
    await phone.uploadAndSync();
    expect((await company.head.api.get("/orders")).items).toEqual([]);
    await phone.services.signOut();
    await phone.signIn(user);
    await phone.uploadAndSync();

    expect(await listOrders()).toMatchObject(orderIds.map(id => ({ id, userId: user.id })));
});

test("a disabled user is signed out at the next sync, and uploads once enabled again", async () => {
    const orderIds = await queueTwoOrders();
    await company.admin.api.patch(`/users/${user.id}`, { active: false });

    await phone.account.sync.synchronize();
    const { authStore } = phone.services;
    await waitForState(authStore, ({ status }) => status === "SIGNED_OUT");
    // Two orders, the check-out and the end of duty.
    expect(authStore.getState().signOutNotice).toEqual({ code: "disabled", unsentCount: 4 });

    await company.admin.api.patch(`/users/${user.id}`, { active: true });
    phone.clearFault();
    await phone.signIn(user);
    await phone.uploadAndSync();
    expect(phone.account.records.getCached("orders").map(({ id }) => id)).toEqual(orderIds);
});

test("a sign-out that ends before it is stored leaves a working login", async () => {
    const { keyValueStorage } = phone.platform;
    const { removeMany } = keyValueStorage;
    jest.spyOn(keyValueStorage, "removeMany").mockImplementation(keys =>
        keys.includes("app/signedInProfile")
            ? Promise.reject(new Error("process ended"))
            : removeMany(keys),
    );
    await expect(phone.services.signOut()).rejects.toThrow("process ended");

    await phone.restartApp();
    await phone.account.sync.synchronize();

    expect(phone.proxy.requests.map(({ route }) => route)).not.toContain("POST /auth/logout");
    expect(phone.account.sync.store.getState().error).toBeNull();
});

describe("nobody is signed out by", () => {
    /** After a restart the app has no access token, so its first sync needs a refresh. */
    const expectRecoveryFrom = async errorFields => {
        await phone.restartApp();
        const { sync } = phone.account;
        await sync.synchronize();
        expect(sync.store.getState().error).toMatchObject(errorFields);

        phone.clearFault();
        jest.restoreAllMocks();
        await phone.restartApp();
        await phone.account.sync.synchronize();
        expect(phone.account.sync.store.getState().error).toBeNull();
    };

    test("a lost refresh reply", async () => {
        phone.injectFault(FAULTS.lostReply, /refresh/);

        await expectRecoveryFrom({ code: "network_error" });
    });

    test("a timeout", async () => {
        const createClient = axios.create;
        jest.spyOn(axios, "create").mockImplementation(options =>
            createClient({ ...options, timeout: 100 }),
        );
        phone.injectFault(FAULTS.noReply);

        await expectRecoveryFrom({ message: expect.stringContaining("timeout") });
    });

    test("a keychain read error", async () => {
        const message = "keystore is locked";
        jest.spyOn(phone.platform.secureStorage, "getSecret").mockRejectedValue(new Error(message));

        await expectRecoveryFrom({ message });
    });
});

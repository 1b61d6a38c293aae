import { getToday } from "../../src/Domain/dates";
import { FAULTS } from "../helpers/faultProxy";
import { setUpCompany, startExecutive, waitForState } from "./fieldSetup";

const company = setUpCompany();
let user, phone, listOrders, tea;

const getQueueStatuses = () => phone.account.uploadQueue.getEntries().map(({ status }) => status);
const listOrderIds = async () => (await listOrders()).map(({ id }) => id);
const countRequests = route => phone.proxy.requests.filter(call => call.route === route).length;

beforeEach(async () => {
    ({ user, phone, listOrders } = await startExecutive(company));
    [tea] = company.items;
    await phone.startVisit(company.customers[0]);
    await phone.uploadAndSync();
});

test("field case 7: a lost reply and an expired token leave three orders and one report", async () => {
    phone.injectFault(FAULTS.lostRequest);
    const orderIds = [];
    for (const qty of [1, 2, 3]) {
        orderIds.push(await phone.placeOrder(tea, qty));
    }
    await phone.account.duty.submitReport({ date: getToday(), kind: "EOD", notes: "Done" });
    await phone.account.scheduler.sendUploads();
    const orderFaults = [FAULTS.lostReply, FAULTS.expiredToken];
    phone.proxy.chooseFault = route => route === "POST /orders" && orderFaults.shift();

    await phone.account.scheduler.sendUploads();
    await phone.uploadAndSync();

    expect(countRequests("POST /auth/refresh")).toBe(1);
    expect(await listOrderIds()).toEqual(orderIds);
    expect(phone.account.records.getCached("reports")).toMatchObject([{ notes: "Done" }]);
    expect(getQueueStatuses()).toEqual([]);
});

test("field case 8: a clientId resent with another quantity is a conflict and changes nothing", async () => {
    const { uploadQueue } = phone.account;
    const orderId = await phone.placeOrder(tea, 3);
    const { kind, recordId, body, record } = uploadQueue.getEntry(orderId);
    await phone.uploadAndSync();

    const lines = [{ ...body.lines[0], qty: 5 }];
    await uploadQueue.enqueue({ kind, recordId, record, body: { ...body, lines } });
    await phone.uploadAndSync();

    expect(phone.proxy.requests).toContainEqual({ route: "POST /orders", status: 409 });
    expect(uploadQueue.getEntry(orderId).error.code).toBe("id_conflict");
    expect(await listOrders()).toMatchObject([{ lines: [{ qty: 3 }] }]);
});

test("field case 9: a refused entry fails with its message, and the entries around it are stored", async () => {
    phone.injectFault(FAULTS.lostRequest);
    const firstId = await phone.placeOrder(tea);
    const refusedId = await phone.placeOrder({ ...tea, price: "0.01" });
    const lastId = await phone.placeOrder(tea);

    phone.clearFault();
    await phone.uploadAndSync();

    expect(await listOrderIds()).toEqual([firstId, lastId]);
    expect(phone.account.uploadQueue.getEntries()).toMatchObject([
        {
            id: refusedId,
            status: "FAILED",
            error: { code: "unknown_price", message: expect.stringContaining("unitPrice=0.01") },
        },
    ]);
});

test("field case 10: an outage and a captive portal dequeue nothing, and the order arrives once", async () => {
    const { scheduler, uploadQueue } = phone.account;
    const getRealTime = performance.now.bind(performance);
    let skippedMs = 0;
    jest.spyOn(performance, "now").mockImplementation(() => getRealTime() + skippedMs);
    /** Runs the scheduler's own ten-second tick, without the wait and without a connectivity event. */
    const advanceSeconds = async secondCount => {
        for (let tick = 0; tick < secondCount / 10; tick++) {
            skippedMs += 10_000;
            scheduler.runDueWork();
            await uploadQueue.sendDueEntries();
        }
    };

    phone.injectFault(FAULTS.lostRequest);
    const orderId = await phone.placeOrder(tea);
    await advanceSeconds(60);
    phone.injectFault(FAULTS.captivePortal);
    await advanceSeconds(70);
    expect(phone.proxy.requests).toContainEqual({ route: "POST /orders", status: 200 });
    expect(getQueueStatuses()).toEqual(["PENDING"]);

    phone.clearFault();
    await advanceSeconds(70);

    expect(await listOrderIds()).toEqual([orderId]);
});

test("field case 14: a queued order keeps its price, and the next cart takes the new one", async () => {
    const { subCategoryId, unit } = tea;
    const fields = { code: "TEA-500", name: "Strong Tea", subCategoryId, unit, price: "120.50" };
    const { id: itemId } = await company.admin.api.post("/items", fields);
    const getItem = () => phone.account.records.getAll("items").find(({ id }) => id === itemId);
    await phone.uploadAndSync();
    phone.injectFault(FAULTS.lostRequest, /orders/);
    await phone.placeOrder(getItem(), 3);

    await company.admin.api.patch(`/items/${itemId}`, { price: "130.00" });
    await phone.account.sync.synchronize();
    phone.clearFault();
    await phone.uploadAndSync();
    await phone.account.orders.setItemQuantity(getItem(), 1);

    expect(await listOrders()).toMatchObject([{ total: "361.50" }]);
    expect(phone.account.orders.getCart().lines).toMatchObject([{ unitPrice: "130.00" }]);
});

test("field case 18: an order whose commit is refused gets a 5xx and stays queued", async () => {
    await company.server.executeSql(`
        CREATE FUNCTION refuse_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE EXCEPTION 'commit refused'; END $$;
        CREATE CONSTRAINT TRIGGER refuse_commit AFTER INSERT ON orders INITIALLY DEFERRED
            FOR EACH ROW WHEN (NEW.user_id = '${user.id}') EXECUTE FUNCTION refuse_commit()`);

    await phone.placeOrder(tea);
    await phone.uploadAndSync();

    const orderCalls = phone.proxy.requests.filter(({ route }) => route === "POST /orders");
    expect(orderCalls[0].status).toBeGreaterThanOrEqual(500);
    expect(getQueueStatuses()).toEqual(["PENDING"]);
    expect(await listOrders()).toEqual([]);
});

test("an entry that has failed five times while /health answers stops blocking", async () => {
    phone.injectFault(FAULTS.serverError, /field-customers/);
    const outlet = { name: "New Shop", type: "RETAILER", territoryId: company.territory.id };
    const { id: outletId } = await phone.account.visits.addOutlet(outlet);
    const orderId = await phone.placeOrder(tea);

    while (countRequests("POST /orders") === 0) {
        await phone.account.uploadQueue.sendNow();
    }

    const routes = phone.proxy.requests.map(({ route }) => route);
    const earlierRoutes = routes.slice(0, routes.indexOf("POST /orders"));
    expect(earlierRoutes.filter(route => route === "POST /field-customers")).toHaveLength(5);
    expect(await listOrderIds()).toEqual([orderId]);
    expect(phone.account.uploadQueue.getEntry(outletId).status).toBe("PENDING");
});

test("an order is shown exactly once while a sync from before its acknowledgement is stored", async () => {
    const { records, sync, uploadQueue } = phone.account;
    let releaseReply;
    const isReleased = new Promise(resolve => (releaseReply = resolve));
    const isSnapshotTaken = new Promise(resolve => {
        phone.injectFault(async forward => {
            const reply = await forward();
            resolve();
            await isReleased;
            return reply;
        }, /sync/);
    });
    sync.synchronize();
    await isSnapshotTaken;
    const orderId = await phone.placeOrder(tea);
    const orderCounts = new Set();
    records.subscribe(() => orderCounts.add(records.getAll("orders").length));

    await waitForState(uploadQueue.store, () => uploadQueue.getEntry(orderId)?.result);
    releaseReply();
    await sync.synchronize();

    expect([...orderCounts]).toEqual([1]);
    expect(getQueueStatuses()).toEqual([]);
    expect(records.getAll("orders")).toMatchObject([{ id: orderId, status: "PLACED" }]);
});

test("an order whose reply is lost is shown once when a sync brings it first", async () => {
    phone.injectFault(FAULTS.lostReply, /orders/);
    const orderId = await phone.placeOrder(tea);

    await phone.uploadAndSync();

    expect(getQueueStatuses()).toEqual(["PENDING"]);
    expect(phone.account.records.getAll("orders")).toMatchObject([
        { id: orderId, status: "PLACED" },
    ]);
});

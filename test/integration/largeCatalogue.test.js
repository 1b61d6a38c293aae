import { FAULTS } from "../helpers/faultProxy";
import { setUpCompany, startPhone } from "./fieldSetup";

const company = setUpCompany();

test("field case 12: 20,000 items and the queue are readable after a restart", async () => {
    await company.server.executeSql(
        `INSERT INTO items (id, code, name, sub_category_id, unit, price)
        SELECT gen_random_uuid(), 'BULK-' || number, 'மசாலா தேநீர் ' || number, %s, 'Pack', 10
        FROM generate_series(1, %s::int) AS number`,
        [company.subCategories[0].id, 20_000 - company.items.length],
    );
    const phone = await startPhone(company.executive);
    const syncedItems = phone.account.records.getAll("items");
    phone.injectFault(FAULTS.lostRequest);
    await phone.startVisit(company.customers[0]);
    await phone.placeOrder(syncedItems.at(-1));
    const queuedEntries = phone.account.uploadQueue.getEntries();

    await phone.restartApp();
    await phone.account.cache.loadDeferredCollections();

    expect(syncedItems).toHaveLength(20_000);
    expect(JSON.stringify(phone.account.records.getAll("items"))).toBe(JSON.stringify(syncedItems));
    expect(queuedEntries).toHaveLength(3);
    expect(phone.account.uploadQueue.getEntries()).toEqual(queuedEntries);
});

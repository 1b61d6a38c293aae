const { getCompanyDay } = require("../support/companyDates");
const { createPastOrder, listOrders, planToday } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, test } = require("./support");
const { addToCart, checkIn, placeOrder, returnHome, startDay } = require("./support/fieldSteps");

const SHOP_NAME = "Sri Balaji Stores";

const openVisit = async (openApp, company) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await checkIn(page, SHOP_NAME);
    return page;
};

/** Gives the first customer three weekly orders of 12 of the first item and 48 of the third. */
const createWeeklyOrders = async ({ executive, customers, items }) => {
    const lines = [
        { item: items[0], qty: 12 },
        { item: items[2], qty: 48 },
    ];
    for (const weekCount of [3, 2, 1]) {
        const time = getCompanyDay(-7 * weekCount).hour(11);
        await createPastOrder(executive, { customer: customers[0], lines, time });
    }
};

test("acceptance 4: a sub-category and a code fragment list only matching items", async ({
    company,
    openApp,
}) => {
    const [masalaTea, greenTea, biscuits] = company.items;
    const page = await openApp(company.executive);
    await pressButton(page, "Catalogue");

    await page.getByRole("radio", { name: company.categories[0].name }).click();
    await page.getByRole("radio", { name: "Tea", exact: true }).click();
    await expect(getVisibleText(page, "2 items")).toBeVisible();
    await page.getByRole("searchbox").fill("a-g2");

    await expect(getVisibleText(page, greenTea.name)).toBeVisible();
    await expect(getVisibleText(page, masalaTea.name)).toBeHidden();
    await expect(getVisibleText(page, biscuits.name)).toBeHidden();
});

test("acceptance 5: the cart total follows its lines, and history shows the remarks", async ({
    company,
    openApp,
}) => {
    const [masalaTea, , biscuits] = company.items;
    const page = await openVisit(openApp, company);
    const cartTotal = page.getByRole("status", { name: "Cart total" });
    await pressButton(page, "Take order");

    await addToCart(page, masalaTea, 3);
    await addToCart(page, biscuits, 2);
    await pressButton(page, "Review order");
    await expect(cartTotal).toContainText("₹381.50");
    await pressButton(page, `Remove ${biscuits.name}`);
    await expect(cartTotal).toContainText("₹361.50");
    await page.getByRole("textbox", { name: "Remarks" }).fill("Deliver on Friday");
    await pressButton(page, "Place order");
    await pressButton(page, "Check out");

    await expect(page.getByRole("tab", { name: "Orders" })).toBeVisible();
    await expect(
        page.getByRole("button", { name: /Deliver on Friday.*₹361\.50.*Placed/ }),
    ).toBeVisible();
});

test("acceptance 6: an offline order is queued, then placed exactly once", async ({
    company,
    openApp,
}) => {
    const page = await openVisit(openApp, company);
    await page.preview.setNetworkMode("offline");

    await placeOrder(page, company.items[0], 3);
    await expect(getVisibleText(page, "Queued")).toBeVisible();
    expect(await listOrders(company.executive)).toEqual([]);
    await page.preview.setNetworkMode("online");

    await expect(getVisibleText(page, "Placed")).toHaveCount(1);
    expect(await listOrders(company.executive)).toMatchObject([
        { total: "361.50", status: "PLACED" },
    ]);
});

test("an open visit and its cart are there after an offline restart", async ({
    company,
    openApp,
}) => {
    const page = await openVisit(openApp, company);
    await pressButton(page, "Take order");
    await addToCart(page, company.items[0], 3);
    await expect(page.getByRole("status", { name: "Cart total" })).toContainText("₹361.50");
    await page.preview.setNetworkMode("offline");

    await page.reload();
    await pressButton(page, "Continue");

    await expect(getVisibleText(page, "₹361.50")).toBeVisible();
});

test("a repeat order takes four taps from Home", async ({ company, openApp }) => {
    await createWeeklyOrders(company);
    await planToday(company, company.customers);
    const page = await openApp(company.executive);
    await startDay(page);

    await pressButton(page, "Check in");
    await pressButton(page, /^Add usual items/);
    await pressButton(page, "Place order");
    await pressButton(page, "Check out");

    await expect(page.getByRole("button", { name: /Next stop.*Lakshmi Agencies/ })).toBeVisible();
    await expect.poll(() => listOrders(company.executive)).toHaveLength(4);
    expect((await listOrders(company.executive))[0].total).toBe("1926.00");
});

test("the cart asks about a quantity far above the usual one", async ({ company, openApp }) => {
    await createWeeklyOrders(company);
    const page = await openVisit(openApp, company);
    await pressButton(page, "Take order");
    await addToCart(page, company.items[0], 120);
    await pressButton(page, "Review order");

    await pressButton(page, "Place order");

    await expect(page.getByRole("dialog", { name: "Much more than usual" })).toContainText(
        "120, usually 12",
    );
});

test("a cancelled order refills the cart and stays in history as cancelled", async ({
    company,
    openApp,
}) => {
    const page = await openVisit(openApp, company);
    await placeOrder(page, company.items[0], 3);
    await pressButton(page, /₹361\.50.*Placed/);

    await pressButton(page, "Cancel order");
    await page.getByRole("radio", { name: "Wrong items or quantity" }).click();
    await pressButton(page.getByRole("dialog"), "Cancel order");
    await pressButton(page, "Refill cart");
    await pressButton(page, `Increase ${company.items[0].name}`);
    await pressButton(page, "Place order");

    await expect(page.getByRole("button", { name: /₹361\.50.*Cancelled/ })).toBeVisible();
    await expect
        .poll(() => listOrders(company.executive))
        .toMatchObject([
            { total: "482.00", status: "PLACED" },
            { total: "361.50", status: "CANCELLED" },
        ]);
});

test("an order's summary goes to the share sheet", async ({ company, openApp }) => {
    const page = await openVisit(openApp, company);
    await placeOrder(page, company.items[0], 3);
    await pressButton(page, /₹361\.50.*Placed/);

    await pressButton(page, "Share order");

    await expect
        .poll(() => page.preview.getShares())
        .toMatchObject([{ message: expect.stringContaining("3 × ₹120.50 = ₹361.50") }]);
});

test("an outlet added offline takes an order at once, and both upload later", async ({
    company,
    openApp,
}) => {
    const position = { lat: 12.94, lng: 77.6 };
    const page = await openApp(company.executive, { position });
    await startDay(page);
    await page.preview.setNetworkMode("offline");

    await pressButton(page, "Customers");
    await pressButton(page, "Add outlet");
    await page.getByLabel("Shop name").fill("Nandini Corner");
    await expect(getVisibleText(page, "The pin is where you stand")).toBeVisible();
    await pressButton(page, "Save and check in");
    await placeOrder(page, company.items[0], 3);
    await returnHome(page);
    await page.preview.setNetworkMode("online");

    await expect
        .poll(() => listOrders(company.head))
        .toMatchObject([{ customerName: "Nandini Corner" }]);
    const [{ customerId }] = await listOrders(company.head);
    expect(await company.head.api.get(`/customers/${customerId}`)).toMatchObject({
        ...position,
        isPinFromField: true,
    });
});

test("a new outlet with a similar name nearby is questioned", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await pressButton(page, "Customers");
    await pressButton(page, "Add outlet");
    await expect(getVisibleText(page, "The pin is where you stand")).toBeVisible();

    await page.getByLabel("Shop name").fill("Balaji Store");
    await pressButton(page, "Save outlet");

    await expect(page.getByRole("dialog", { name: "Is this a different shop?" })).toContainText(
        SHOP_NAME,
    );
});

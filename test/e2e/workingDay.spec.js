const { listOrders, planToday } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, test } = require("./support");
const { placeOrder, startDay } = require("./support/fieldSteps");
const { getMarker, getMarkerTop, openTeamMap } = require("./support/teamSteps");

const METRES_PER_LATITUDE_DEGREE = 111_195;
const WALK_DISTANCE_M = 220;

test("the head follows a whole working day, and sees its offline order exactly once", async ({
    company,
    openApp,
}) => {
    const [customer] = company.customers;
    await planToday(company, [customer]);
    const position = {
        lat: customer.lat - WALK_DISTANCE_M / METRES_PER_LATITUDE_DEGREE,
        lng: customer.lng,
    };
    const headPage = await openTeamMap(openApp, company.head);
    const marker = getMarker(headPage);
    const page = await openApp(company.executive, { position });

    await test.step("the executive starts the day and walks to the shop", async () => {
        await startDay(page);
        const startTop = await getMarkerTop(headPage);
        await page.preview.walkNorth(WALK_DISTANCE_M);
        await expect.poll(() => getMarkerTop(headPage)).toBeLessThan(startTop);
    });

    await test.step("she checks in, orders offline and reconnects", async () => {
        await pressButton(page, "Check in");
        await page.preview.setNetworkMode("offline");
        await placeOrder(page, company.items[0], 3);
        await pressButton(page, "Check out");
        await page.preview.setNetworkMode("online");
    });

    await test.step("the head sees the route, the visit and the order", async () => {
        await marker.click();
        await expect(
            headPage.getByRole("button", { name: `Visit 1: ${customer.name}` }),
        ).toBeVisible();
        await expect(getVisibleText(headPage, "₹361.50")).toHaveCount(1);
        await expect(getVisibleText(headPage, /0\.2\skm/).first()).toBeVisible();
    });

    await test.step("her report ends the day and removes the marker", async () => {
        await pressButton(page, "End day");
        await pressButton(page, "Submit and end day");
        await expect(marker).toBeHidden();
    });

    await expect.poll(async () => (await company.head.api.get("/reports")).items).toHaveLength(1);
    expect(await listOrders(company.head)).toHaveLength(1);
});

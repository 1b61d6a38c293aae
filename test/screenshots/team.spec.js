const { expect, getVisibleText, pressButton, test } = require("../e2e/support");
const { returnHome } = require("../e2e/support/fieldSteps");
const { createPastOrder } = require("../support/companyRecords");
const { captureScreen, captureWhenVisible } = require("./capture");

const pressRow = (page, name) => page.getByRole("button", { name }).last().click();

const SCREENS = [
    { tile: "Team map", name: "team-map", text: /on duty$/ },
    { tile: "Performance", name: "performance-team", text: "Strike rate" },
    { tile: "Needs attention", name: "attention", text: "No day report" },
];

test("team map", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await captureWhenVisible(page, /on duty$/, "team-summary");
    await pressButton(page, "Team map");
    await captureWhenVisible(page, /^Live/, "team-map");
    await pressButton(page, "Expand the list");
    await captureScreen(page, "team-map-roster");
    await pressRow(page, /Arjun Shetty/);
    await captureWhenVisible(page, "Route", "team-map-member");
    await pressButton(page, "Full day");
    await captureWhenVisible(page, "Travelled", "attendance-member");
});

test("team list without a map", async ({ demo, openApp }) => {
    const page = await openApp(demo.head, { hasMapsKey: false });
    await pressButton(page, "Team map");
    await captureWhenVisible(page, /^Live/, "team-map-list");
});

test("performance", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await pressButton(page, "Performance");
    await captureWhenVisible(page, /attention$/, "performance-team");
    await pressButton(page, "Previous month");
    await captureWhenVisible(page, "Strike rate", "performance-team-previous-month");
    await page.getByRole("tab", { name: "Week" }).click();
    await pressRow(page, /^Arjun Shetty/);
    await captureWhenVisible(page, "Productive visits", "performance-member-week");
});

test("needs attention", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await pressButton(page, "Needs attention");
    await captureWhenVisible(page, "Off-site check-in", "attention");
    await getVisibleText(page, "Off-site check-in").first().click();
    await captureWhenVisible(page, "Reason given", "attention-evidence");
    await pressButton(page, "Mark reviewed");
    await page.getByRole("tab", { name: "Reviewed" }).click();
    await captureWhenVisible(page, "Off-site check-in", "attention-reviewed");
    await page.getByRole("tab", { name: /^To review/ }).click();
    await getVisibleText(page, "Day closed automatically").first().click();
    await pressButton(page, "Full day");
    await getVisibleText(page, /^Last recorded activity/).scrollIntoViewIfNeeded();
    await captureScreen(page, "attendance-auto-closed");
});

for (const { tile, name, text } of SCREENS) {
    test(`${name} states`, async ({ demo, openApp }) => {
        const page = await openApp(demo.head, {
            // Home's team card would otherwise load the live view before the map is opened.
            beforeLoad: async newPage => {
                await newPage.route(/\/team\/live$/, route => route.abort());
                await newPage.routeWebSocket(/\/team\/live$/, socket => socket.close());
            },
        });
        await page.preview.setNetworkMode("refusing");
        await pressButton(page, tile);
        await captureWhenVisible(page, "Couldn't load this", `${name}-error`);
        await page.unrouteAll();
        await page.preview.setNetworkMode("slow");
        await pressButton(page, "Retry");
        await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
        await captureScreen(page, `${name}-loading`);
        await expect(getVisibleText(page, text).first()).toBeVisible();
        await page.preview.setNetworkMode("offline");
        await captureWhenVisible(page, /^You're offline/, `${name}-offline`);
    });
}

test("empty team", async ({ company, openApp }) => {
    await company.admin.api.patch(`/users/${company.executive.id}`, { supervisorId: null });
    const page = await openApp(company.head);
    for (const { tile, name } of SCREENS) {
        await pressButton(page, tile);
        await captureWhenVisible(page, /^(Nobody reports|Nothing needs)/, `${name}-empty`);
        await returnHome(page);
    }
});

test("long names and large values", async ({ company, openApp }) => {
    const executive = await company.addExecutive({
        name: "Venkatanarasimha Rajuvaripeta Subrahmanyam Iyer",
    });
    const customer = await company.addCustomer({
        name: "Sri Lakshmi Venkateshwara Wholesale Provision and General Stores",
        lat: 12.93,
        lng: 77.58,
    });
    const item = await company.admin.api.patch(`/items/${company.items[0].id}`, {
        price: "100010.00",
    });
    await createPastOrder(executive, { customer, lines: [{ item, qty: 9999 }] });
    const page = await openApp(company.head);
    await pressButton(page, "Team map");
    await captureWhenVisible(page, "Day ended", "team-map-extreme");
    await pressRow(page, /Venkatanarasimha/);
    await captureWhenVisible(page, "Route", "team-map-member-extreme");
    await pressButton(page, "Full day");
    await captureWhenVisible(page, "Travelled", "attendance-extreme");
    await returnHome(page);
    await pressButton(page, "Performance");
    await captureWhenVisible(page, "Strike rate", "performance-team-extreme");
});

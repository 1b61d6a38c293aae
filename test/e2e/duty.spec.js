const { createPastOrder, planToday, setTarget } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, submitSignIn, test } = require("./support");
const {
    checkIn,
    openCustomer,
    openMenuEntry,
    placeOrder,
    returnHome,
    startDay,
} = require("./support/fieldSteps");

const MINUTE_MS = 60_000;

test("acceptance 3: a denied location permission blocks duty and offers settings", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive, { permissions: { location: "blocked" } });
    await pressButton(page, "Not now");

    await pressButton(page, "Start day");
    await expect(getVisibleText(page, "Your day can't start without location")).toBeVisible();
    await pressButton(page, "Open settings");

    await expect(page.getByRole("dialog", { name: "System settings" })).toBeVisible();
    expect((await company.executive.api.get("/sync")).dutySessions).toEqual([]);
});

test("acceptance 11: 2,500 placed against a target of 10,000 shows 25%", async ({
    company,
    openApp,
}) => {
    const { executive, customers, items } = company;
    await setTarget(company, {
        valueTarget: "10000.00",
        visitTarget: 0,
    });
    await createPastOrder(executive, {
        customer: customers[0],
        lines: [{ item: items[2], qty: 250 }],
    });

    const page = await openApp(executive);

    await expect(getVisibleText(page, "25%")).toBeVisible();
    await expect(getVisibleText(page, "₹2,500 of ₹10,000")).toBeVisible();
});

test("granting the permissions after sign-in leads to Home", async ({ company, openApp }) => {
    const permissions = {
        location: "denied",
        backgroundLocation: "denied",
        notifications: "denied",
    };
    const page = await openApp(company.executive, { permissions });

    await pressButton(page, "Allow access");
    await pressButton(page, "Continue");

    await startDay(page);
});

test("a clock that is 90 minutes slow blocks Start day", async ({ company, openApp }) => {
    const page = await openApp(company.executive, {
        beforeLoad: ({ clock }) => clock.install({ time: Date.now() - 90 * MINUTE_MS }),
    });

    await pressButton(page, "Start day");

    await expect(page.getByText(/clock is wrong.*automatic time/)).toBeVisible();
    expect((await company.executive.api.get("/sync")).dutySessions).toEqual([]);
});

test("the end-of-day report checks out and ends duty while offline", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await returnHome(page);

    await pressButton(page, "End day");
    await pressButton(page, "Submit and end day");

    await expect(getVisibleText(page, "Day ended")).toBeVisible();
    await expect(page.getByRole("button", { name: "Continue" })).toBeHidden();
});

test("a skipped stop shows its reason and reaches the server", async ({ company, openApp }) => {
    await planToday(company, company.customers);
    const page = await openApp(company.executive);

    await pressButton(page, "Beat plan");
    await pressButton(page, "Options for Lakshmi Agencies");
    await pressButton(page, /Skip this stop/);
    await page.getByRole("radio", { name: "Owner away" }).click();
    await pressButton(page, "Skip stop");

    await expect(
        page.getByRole("button", { name: /Lakshmi Agencies.*Owner away.*Skipped/ }),
    ).toBeVisible();
    const { days } = await company.executive.api.get("/sync");
    expect(days.flatMap(({ stopSkips }) => stopSkips)).toMatchObject([{ reason: "Owner away" }]);
});

test("a check-in 800 m from the pin is stored only with a reason", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await openCustomer(page, "Lakshmi Agencies");
    await pressButton(page, "Check in");

    await expect(getVisibleText(page, "You're 800 m from the shop")).toBeVisible();
    await pressButton(page, "Give a reason");
    await page.getByRole("radio", { name: "The pin is wrong" }).click();
    await pressButton(page.getByRole("dialog"), "Check in");

    await expect
        .poll(async () => (await company.executive.api.get("/visits")).items)
        .toMatchObject([{ offSiteReason: "The pin is wrong", flags: ["OFF_SITE"] }]);
});

test("a second check-in offers to check out of the open visit", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await returnHome(page);
    await page.preview.moveToCustomer("Ganesh Traders");
    await openCustomer(page, "Ganesh Traders");
    await pressButton(page, "Check in");

    await pressButton(page, "Check out and start here");
    await page.getByRole("radio", { name: "Shop closed" }).click();
    await pressButton(page.getByRole("dialog"), "Check out");

    await expect
        .poll(async () => (await company.executive.api.get("/visits")).items)
        .toMatchObject([
            { customerName: "Ganesh Traders", checkOutAt: null },
            { customerName: "Sri Balaji Stores", outcome: "SHOP_CLOSED" },
        ]);
});

test("sign-out warns with the number of unsent items", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await placeOrder(page, company.items[0], 3);
    await returnHome(page);

    await openMenuEntry(page, "Sign out");

    // The day's start, the check-in, the order and the route.
    await expect(page.getByText(/4 unsent items will wait on this phone/)).toBeVisible();
});

test("a changed password is the one that signs in", async ({ company, openApp }) => {
    const { executive } = company;
    const page = await openApp(executive);
    await openMenuEntry(page, "Change password");
    await page.getByLabel("Current password").fill(executive.password);
    await page.getByLabel("New password", { exact: true }).fill("my own password");
    await page.getByLabel("Repeat new password").fill("my own password");
    await pressButton(page, "Save password");
    await openMenuEntry(page, "Sign out");
    await pressButton(page.getByRole("dialog", { name: "Sign out?" }), "Sign out");

    await submitSignIn(page, { ...executive, password: "my own password" });

    await expect(page.getByRole("button", { name: "Start day" })).toBeVisible();
});

const {
    expect,
    fillFields,
    getVisibleText,
    pressButton,
    submitSignIn,
    test,
} = require("../e2e/support");
const { refuseRequests } = require("../e2e/support/appPage");
const {
    addToCart,
    checkIn,
    openCustomer,
    openMenuEntry,
    placeOrder,
    returnHome,
    startDay,
} = require("../e2e/support/fieldSteps");
const { planToday, setTarget } = require("../support/companyRecords");
const { captureScreen, captureWhenVisible } = require("./capture");

test.describe.configure({ timeout: 480_000 });

const LONG_NAME = "ஸ்ரீ வெங்கடேஸ்வரா Provision and General Merchants (Wholesale) Private Limited";

test("sign-in, permissions and the first sync", async ({ company, openApp }) => {
    const permissions = {
        location: "denied",
        backgroundLocation: "blocked",
        notifications: "denied",
    };
    const page = await openApp(company.executive, { isSignedIn: false, permissions });
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
    await captureScreen(page, "sign-in");
    await submitSignIn(page, { ...company.executive, password: "wrong password" });
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen(page, "sign-in-wrong-password");

    const heldRequests = [];
    await page.route("**/api/sync*", route => heldRequests.push(route));
    await submitSignIn(page, company.executive);
    await expect(page.getByRole("button", { name: "Allow access" })).toBeVisible();
    await captureScreen(page, "permissions");
    await pressButton(page, "Allow access");
    await captureScreen(page, "permissions-blocked");
    await pressButton(page, "Not now");
    await captureScreen(page, "home-loading");
    await page.route("**/api/sync*", route => route.abort());
    await Promise.all(heldRequests.map(route => route.abort().catch(() => {})));
    await expect(getVisibleText(page, "Couldn't load this")).toBeVisible();
    await captureScreen(page, "home-error");
});

test("the side menu and its screens, with nothing to show", async ({ company, openApp }) => {
    const page = await openApp(
        await company.addExecutive({ name: "Deepa Naik", territoryIds: [] }),
    );
    for (const [tile, name] of [
        ["Beat plan", "beat-empty"],
        ["Customers", "customers-empty"],
    ]) {
        await pressButton(page, tile);
        await captureScreen(page, name);
        await returnHome(page);
    }
    for (const [entry, name] of [
        ["Uploads", "uploads-empty"],
        ["About", "about"],
        ["Change password", "change-password"],
    ]) {
        await openMenuEntry(page, entry);
        await captureScreen(page, name);
        await returnHome(page);
    }
    await pressButton(page, "Menu");
    await captureScreen(page, "side-menu");
    await pressButton(page, /Sign out/);
    await captureScreen(page, "sign-out");
});

test("check-ins that need something first", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await openCustomer(page, "Lakshmi Agencies");
    await captureScreen(page, "customer-no-history");
    await pressButton(page, "Check in");
    await captureScreen(page, "check-in-off-duty");
    await pressButton(page, "Start day and check in");
    await expect(page.getByRole("button", { name: "Give a reason" })).toBeVisible();
    await captureScreen(page, "check-in-off-site");
    await returnHome(page);

    await checkIn(page, "Sri Balaji Stores");
    await returnHome(page);
    await openCustomer(page, "Ganesh Traders");
    await pressButton(page, "Check in");
    await captureScreen(page, "check-in-other-visit");
    await pressButton(page, "Check out and start here");
    await captureScreen(page, "check-out-outcome");
    await pressButton(page, "Close");
    await returnHome(page);

    await page.preview.setLocationEnabled(false);
    await page.preview.simulateAppResume();
    await expect(getVisibleText(page, /Location is off/)).toBeVisible();
    await captureScreen(page, "home-location-off");
    await pressButton(page, "Fix");
    await captureScreen(page, "tracking-status-problem");
});

test("a refused upload", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await refuseRequests(page, "/visits", { status: 409, code: "visit_already_open" });
    await checkIn(page, "Sri Balaji Stores");
    await placeOrder(page, company.items[0], 3);
    await returnHome(page);
    await captureScreen(page, "home-upload-failed");
    await pressButton(page, "Review");
    await captureScreen(page, "uploads-failed");
    await pressButton(page, "Discard");
    await captureScreen(page, "uploads-discard");
});

test("unfinished work", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await pressButton(page, "Take order");
    await addToCart(page, company.items[0], 12);
    await addToCart(page, company.items[1], 5);
    await pressButton(page, "Back");
    await pressButton(page, "Feedback");
    await fillFields(page, { Description: "Three packs were torn." });
    await startDay(await openApp(company.executive));

    await page.reload();
    await captureWhenVisible(page, "Cart not ordered", "home-unfinished-work");
    await pressButton(page, "Review");
    await captureScreen(page, "unplaced-cart");
    await page.getByRole("dialog").getByRole("button", { name: "Check in" }).click();
    await pressButton(page, "Start day and check in");
    await captureWhenVisible(page, /Add these items/, "visit-unplaced-cart");
});

test("long names and large figures", async ({ company, openApp }) => {
    const { admin, executive } = company;
    const customer = await company.addCustomer({ name: LONG_NAME, lat: 12.9279, lng: 77.5838 });
    const item = await admin.api.post("/items", {
        code: `XL-${company.suffix}`,
        name: "प्रीमियम बासमती चावल Extra Long Grain Aged Two Years, Family Pack 25 kg",
        subCategoryId: company.subCategories[0].id,
        unit: "Sack",
        price: "100010.00",
    });
    await setTarget(company, {
        valueTarget: "999999999.00",
        visitTarget: 900,
    });
    await planToday(company, [customer, ...company.customers]);
    const page = await openApp(executive);
    await startDay(page);
    await pressButton(page, "Beat plan");
    await captureScreen(page, "beat-extreme");
    await getVisibleText(page, LONG_NAME).click();
    await pressButton(page, "Take order");
    await addToCart(page, item, 9999);
    await captureScreen(page, "catalogue-extreme");
    await pressButton(page, "Review order");
    await captureScreen(page, "cart-extreme");
    await pressButton(page, `Remove ${item.name}`);
    await captureScreen(page, "cart-empty");
    await pressButton(page, "Add items");
    await addToCart(page, item, 9999);
    await pressButton(page, "Review order");
    await pressButton(page, "Place order");
    await captureScreen(page, "visit-extreme");
    await returnHome(page);
    await captureScreen(page, "home-extreme");
});

const { expect, getVisibleText, pressButton, test } = require("../e2e/support");
const { openMenuEntry, returnHome, startDay } = require("../e2e/support/fieldSteps");
const { captureScreen } = require("./capture");

test.describe.configure({ timeout: 480_000 });

const readCollection = (page, name) =>
    page.evaluate(
        collectionName =>
            window.preview.services.authStore.getState().account.records.getAll(collectionName),
        name,
    );

/** From Home, walks to the next stop and checks in. */
const checkInAtNextStop = async page => {
    const cardText = await page.getByRole("button", { name: /^Next stop/ }).innerText();
    await page.preview.moveToCustomer(cardText.split("\n").filter(Boolean).at(-1));
    await pressButton(page, "Check in");
    await expect(page.getByRole("button", { name: "Take order" })).toBeVisible();
};

const orderUsualItems = async page => {
    await pressButton(page, /^Add (usual|these) items/);
    await pressButton(page, "Place order");
};

test("an executive's day", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive);
    await captureScreen(page, "home-not-started");
    await startDay(page);
    await checkInAtNextStop(page);
    await page
        .getByRole("textbox", { name: "Discussion" })
        .fill("Wants a counter display before Sankranti.");
    await page.waitForTimeout(3500);
    await captureScreen(page, "visit");
    await orderUsualItems(page);
    await pressButton(page, "Check out");

    await pressButton(page, "Beat plan");
    await page
        .getByRole("button", { name: /^Options for/ })
        .first()
        .click();
    await captureScreen(page, "beat-stop-options");
    await pressButton(page, /Skip this stop/);
    await page.getByRole("radio", { name: "Owner away" }).click();
    await captureScreen(page, "beat-skip-reason");
    await pressButton(page, "Skip stop");
    await returnHome(page);

    await checkInAtNextStop(page);
    await pressButton(page, /^Add (usual|these) items/);
    await captureScreen(page, "cart");
    await pressButton(page, "Add more items");
    await page.getByRole("radio").nth(1).click();
    await captureScreen(page, "catalogue-order");
    await page.getByRole("searchbox").fill("no such item");
    await captureScreen(page, "catalogue-no-match");
    await pressButton(page, "Review order");
    await page
        .getByRole("textbox", { name: /^Quantity of/ })
        .first()
        .fill("900");
    await pressButton(page, "Place order");
    await captureScreen(page, "cart-unusual-quantity");
    await pressButton(page, "Change");
    await page
        .getByRole("textbox", { name: /^Quantity of/ })
        .first()
        .fill("6");
    await page.preview.setNetworkMode("offline");
    await pressButton(page, "Place order");
    await captureScreen(page, "visit-order-queued");
    await pressButton(page, "Check out");

    await page.waitForTimeout(3500);
    await captureScreen(page, "home-offline");
    await openMenuEntry(page, /Uploads/);
    await captureScreen(page, "uploads-waiting");
    await returnHome(page);
    await pressButton(page, "Beat plan");
    await captureScreen(page, "beat-offline");
    await page.preview.setNetworkMode("online");
    await expect(getVisibleText(page, "Queued")).toBeHidden();
    await captureScreen(page, "beat");
    await pressButton(page, "Shorten route");
    await captureScreen(page, "beat-shorten-route");
    await pressButton(page, "Close");
    await pressButton(page, "Show map");
    await captureScreen(page, "beat-map");
    await returnHome(page);
    await captureScreen(page, "home");

    await openMenuEntry(page, /Tracking status/);
    await captureScreen(page, "tracking-status");
    await returnHome(page);
    await pressButton(page, "End day");
    await captureScreen(page, "end-of-day");
    await pressButton(page, "Submit and end day");
    await captureScreen(page, "home-day-ended");
});

test("customers and their history", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive);
    const customers = await readCollection(page, "customers");
    await pressButton(page, "Customers");
    await captureScreen(page, "customers");
    await page.getByRole("searchbox").fill("no such shop");
    await captureScreen(page, "customers-no-match");
    await page.getByRole("searchbox").fill(customers[1].name);
    await page.getByRole("button", { name: customers[1].name }).first().click();
    await captureScreen(page, "customer-detail");
    await page
        .getByRole("button", { name: /Order \d+/ })
        .first()
        .click();
    await captureScreen(page, "order-detail");
    await pressButton(page, "Back");
    await page.getByRole("tab", { name: "Visits" }).click();
    await page.getByRole("tab", { name: "Visits" }).evaluate(tab => tab.scrollIntoView());
    await captureScreen(page, "customer-visits");
    await pressButton(page, "Back");

    await page.preview.moveToCustomer(customers[1].id);
    await pressButton(page, "Add outlet");
    await page.getByLabel("Shop name").fill(customers[1].name);
    await captureScreen(page, "new-outlet");
    await pressButton(page, "Back");
    await pressButton(page, "Discard");
    await returnHome(page);
    await pressButton(page, "Catalogue");
    await captureScreen(page, "catalogue");
});

test("Home of a head and of an administrator", async ({ demo, openApp }) => {
    for (const role of ["head", "admin"]) {
        const page = await openApp(demo[role]);
        await page.waitForTimeout(1500);
        await captureScreen(page, `home-${role}`);
    }
});

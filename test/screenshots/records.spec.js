const {
    expect,
    fillFields,
    getButton,
    getVisibleText,
    pressButton,
    test,
} = require("../e2e/support");
const { refuseRequests } = require("../e2e/support/appPage");
const {
    expectLoadedPhotos,
    fillCoachingForm,
    openCoachingForm,
    takePhoto,
} = require("../e2e/support/recordSteps");
const { captureScreen } = require("./capture");

const ROW_NAME = /^(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+ .+ .+ /;

const waitForText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();

for (const tile of ["Feedback", "Competitors", "Promotions", "Coaching"]) {
    const prefix = tile.toLowerCase();

    test(`${prefix}: list and detail`, async ({ demo, openApp }) => {
        const page = await openApp(demo.executive);
        await pressButton(page, tile);
        await captureScreen(page, `${prefix}-list`);
        await getButton(page, ROW_NAME).first().click();
        await waitForText(page, "Recorded by");
        await captureScreen(page, `${prefix}-detail`);
    });
}

test("feedback: form, camera and queue", async ({ company, openApp }) => {
    const name = "ஸ்ரீ வெங்கடேஸ்வரா Provision and General Wholesale Stores, Jayanagar";
    await company.addCustomer({ name });
    const page = await openApp(company.executive);
    await pressButton(page, "Feedback");
    await captureScreen(page, "feedback-list-empty");
    await pressButton(page, "New feedback");
    await captureScreen(page, "feedback-form");

    await pressButton(page, /^Customer:/);
    await page.getByRole("radio", { name }).click();
    await fillFields(page, { Description: "Three packs in the last case were torn at the seal." });
    await pressButton(page, "Camera");
    await captureScreen(page, "photo-camera");
    await pressButton(page, "Take photo");
    await expect(getButton(page, "Retake")).toBeVisible();
    await captureScreen(page, "photo-review");
    await pressButton(page, "Use photo");
    await takePhoto(page);

    await page.preview.setNetworkMode("offline");
    await page.reload();
    await pressButton(page, "Feedback");
    await captureScreen(page, "feedback-list-draft");
    await pressButton(page, "Continue");
    await expectLoadedPhotos(page, 2);
    await getButton(page, "Gallery").scrollIntoViewIfNeeded();
    await captureScreen(page, "feedback-form-offline");
    await pressButton(page, "Save feedback");
    await waitForText(page, "Queued");
    await captureScreen(page, "feedback-list-queued");
    await pressButton(page, ROW_NAME);
    await captureScreen(page, "feedback-detail-queued");
    await pressButton(page, "Open photo 2");
    await captureScreen(page, "photo-viewer");
});

test("feedback: refused by the server", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await refuseRequests(page, "/feedback", { status: 404, code: "not_found" });
    await pressButton(page, "Feedback");
    await pressButton(page, "New feedback");
    await pressButton(page, /^Customer:/);
    await page.getByRole("radio", { name: /Sri Balaji Stores/ }).click();
    await fillFields(page, { Description: "Asks for a smaller pack." });
    await takePhoto(page);
    await pressButton(page, "Save feedback");
    await pressButton(page, /Not sent/);
    await captureScreen(page, "feedback-detail-failed");
});

test("competitors: form errors and refused camera", async ({ company, openApp }) => {
    const page = await openApp(company.executive, { permissions: { camera: "blocked" } });
    await pressButton(page, "Competitors");
    await pressButton(page, "New competitor info");
    await captureScreen(page, "competitors-form-no-camera");
    await pressButton(page, "Save competitor info");
    await captureScreen(page, "competitors-form-errors");
});

test("promotions: form", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await pressButton(page, "Promotions");
    await pressButton(page, "New activity");
    await fillFields(page, { Location: "Community hall" });
    await fillFields(page, { Attendees: "24" });
    await captureScreen(page, "promotions-form");
    await pressButton(page, "Save activity");
    await waitForText(page, "Activity saved");
    await page.getByRole("searchbox").fill("market");
    await captureScreen(page, "promotions-list-no-match");
});

test("coaching: form", async ({ company, openApp }) => {
    const page = await openApp(company.head);
    await openCoachingForm(page);
    await fillCoachingForm(page, "Kavya Rao");
    await captureScreen(page, "coaching-form");
});

test("team records: each kind", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await pressButton(page, "Team records");
    for (const name of ["Reports", "Orders", "Feedback", "Competitors", "Promotions", "Coaching"]) {
        await page.getByRole("radio", { name }).click();
        await expect(getButton(page, /(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d+/).first()).toBeVisible();
        await captureScreen(page, `team-records-${name.toLowerCase()}`);
    }
});

test("team records: empty, loading and offline", async ({ company, openApp }) => {
    const page = await openApp(company.head);
    await pressButton(page, "Team records");
    await waitForText(page, "No day reports yet");
    await captureScreen(page, "team-records-empty");
    await pressButton(page, "Everyone");
    await page.getByRole("radio", { name: /Kavya Rao/ }).click();
    await waitForText(page, "Nothing matches these filters");
    await captureScreen(page, "team-records-no-match");
    await page.preview.setNetworkMode("slow");
    await page.getByRole("radio", { name: "Orders" }).click();
    await captureScreen(page, "team-records-loading");
    await page.preview.setNetworkMode("offline");
    await page.getByRole("radio", { name: "Feedback" }).click();
    await expect(getButton(page, "Retry")).toBeVisible();
    await captureScreen(page, "team-records-error");
});

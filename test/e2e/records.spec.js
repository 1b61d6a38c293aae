const {
    chooseFile,
    expect,
    fillFields,
    getButton,
    getVisibleText,
    pressButton,
    test,
} = require("./support");
const { checkIn, startDay } = require("./support/fieldSteps");
const {
    expectLoadedPhotos,
    fillCoachingForm,
    openCoachingForm,
    PDF_FILE,
    takePhoto,
} = require("./support/recordSteps");

const COMPLAINT_TEXT = "Three packs were torn at the seal.";

const listOwnPhotoFiles = page =>
    page.evaluate(async () => {
        const { fileSystem } = window.preview.services.authStore.getState().account.platform;
        return [
            ...(await fileSystem.listFiles("outbox")),
            ...(await fileSystem.listFiles("documents")),
        ];
    });

const publishPriceList = async (page, version) => {
    await pressButton(page, "Price lists");
    await pressButton(page, "Upload price list");
    await chooseFile(page, /^PDF:/, PDF_FILE);
    await fillFields(page, { Version: version });
    await pressButton(page, "Publish");
    await expect(getVisibleText(page, "Price list published")).toBeVisible();
};

test("acceptance 7: feedback with two photos is visible to the supervisor", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await pressButton(page, "Feedback");
    await expect(getButton(page, "Customer: Sri Balaji Stores")).toBeVisible();
    await fillFields(page, { Description: COMPLAINT_TEXT });
    await takePhoto(page);
    await chooseFile(page, "Gallery", {
        name: "shelf.png",
        mimeType: "image/png",
        buffer: await page.screenshot(),
    });
    await expectLoadedPhotos(page, 2);
    await pressButton(page, "Save feedback");
    await expect.poll(async () => (await company.head.api.get("/feedback")).items).toHaveLength(1);

    const headPage = await openApp(company.head);
    await pressButton(headPage, "Team records");
    await headPage.getByRole("radio", { name: "Feedback" }).click();
    await pressButton(headPage, /Kavya Rao.*Sri Balaji Stores/);

    await expect(getVisibleText(headPage, COMPLAINT_TEXT)).toBeVisible();
    await expectLoadedPhotos(headPage, 2);
});

test("acceptance 10: Share PDF opens the share sheet with the PDF", async ({
    company,
    openApp,
}) => {
    await publishPriceList(await openApp(company.admin), "Festive prices");
    const page = await openApp(company.executive);
    await pressButton(page, "Price list");
    await expect(getVisibleText(page, "Festive prices")).toBeVisible();

    await pressButton(page, "Share PDF");

    await expect(page.getByRole("dialog", { name: "Share" })).toBeVisible();
    expect(await page.preview.getShares()).toMatchObject([
        { mimeType: "application/pdf", sizeBytes: PDF_FILE.buffer.length },
    ]);
});

test("a downloaded price list can be shared offline after a restart", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.admin);
    await publishPriceList(page, "Offline prices");
    await pressButton(page, "Back");
    await pressButton(page, "Price list");
    await expect(getVisibleText(page, "Offline prices")).toBeVisible();
    await pressButton(page, "Share PDF");
    await expect(page.getByRole("dialog", { name: "Share" })).toBeVisible();
    await page.preview.setNetworkMode("offline");
    await page.reload();

    await pressButton(page, "Price list");
    await pressButton(page, "Share PDF");

    await expect(page.getByRole("dialog", { name: "Share" })).toBeVisible();
});

test("feedback with two photos made offline uploads exactly once after a restart", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");
    await pressButton(page, "Feedback");
    await pressButton(page, "New feedback");
    await pressButton(page, /^Customer:/);
    await page.getByRole("radio", { name: /Sri Balaji Stores/ }).click();
    await fillFields(page, { Description: COMPLAINT_TEXT });
    await takePhoto(page);
    await takePhoto(page);

    await test.step("the unfinished form survives a restart", async () => {
        await page.reload();
        await pressButton(page, "Feedback");
        await pressButton(page, "Continue");
        await expectLoadedPhotos(page, 2);
        await pressButton(page, "Save feedback");
        await expect(getVisibleText(page, "Queued")).toBeVisible();
    });
    await page.reload();
    await page.preview.setNetworkMode("online");

    await expect
        .poll(async () => (await company.head.api.get("/feedback")).items)
        .toMatchObject([
            { text: COMPLAINT_TEXT, photoUrls: [expect.any(String), expect.any(String)] },
        ]);
    await expect.poll(() => listOwnPhotoFiles(page)).toEqual([]);
    const storedPhotos = await company.server.executeSql(
        "SELECT id FROM media WHERE owner_id = %s",
        [company.executive.id],
    );
    expect(storedPhotos).toHaveLength(2);
});

test("a coaching call written offline reaches the named executive", async ({
    company,
    openApp,
}) => {
    const headPage = await openApp(company.head);
    await headPage.preview.setNetworkMode("offline");
    await openCoachingForm(headPage);
    await fillCoachingForm(headPage, "Kavya Rao");
    await pressButton(headPage, "Save coaching call");
    await expect(getVisibleText(headPage, "Queued")).toBeVisible();
    await headPage.preview.setNetworkMode("online");
    await expect(getVisibleText(headPage, "Queued")).toBeHidden();

    const page = await openApp(company.executive);
    await pressButton(page, "Coaching");
    await pressButton(page, /Jayanagar 4th Block/);

    await expect(page.getByRole("img", { name: "4 of 5 stars, Very good" })).toBeVisible();
});

const { expect } = require("@playwright/test");
const { pressButton } = require("./fieldSteps");

const PDF_FILE = {
    name: "prices.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(
        "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n",
    ),
};

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

const fillField = (page, name, text) => page.getByRole("textbox", { name }).fill(text);

/** Presses the button `name`, and answers the file chooser that it opens with `file`. */
const chooseFile = async (page, name, file) => {
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, name);
    await (await chooser).setFiles(file);
};

const takePhoto = async page => {
    await pressButton(page, "Camera");
    await pressButton(page, "Take photo");
    await pressButton(page, "Use photo");
};

/** Waits until `count` thumbnails on the top screen show a decoded image. */
const expectLoadedPhotos = (page, count) =>
    expect
        .poll(() =>
            getButton(page, /^Open photo/)
                .locator("img")
                .evaluateAll(images => images.filter(image => image.naturalWidth > 0).length),
        )
        .toBe(count);

const openCoachingForm = async page => {
    await pressButton(page, "Coaching");
    await pressButton(page, "New coaching call");
};

/** Fills in the open coaching form for the team member `executiveName`. */
const fillCoachingForm = async (page, executiveName) => {
    await pressButton(page, /^Executives:/);
    await page.getByRole("checkbox", { name: executiveName }).click();
    await pressButton(page, /^Done/);
    await fillField(page, "Markets covered", "Jayanagar 4th Block");
    await page.getByRole("radio", { name: /^4 stars/ }).click();
    await fillField(page, "Observations", "Opens well, but skips the shelf check.");
};

module.exports = {
    PDF_FILE,
    chooseFile,
    expectLoadedPhotos,
    fillCoachingForm,
    fillField,
    getButton,
    openCoachingForm,
    takePhoto,
};

const { expect } = require("@playwright/test");
const { fillFields, getButton, pressButton } = require("./controls");

const PDF_FILE = {
    name: "prices.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(
        "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n",
    ),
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
    await fillFields(page, { "Markets covered": "Jayanagar 4th Block" });
    await page.getByRole("radio", { name: /^4 stars/ }).click();
    await fillFields(page, { Observations: "Opens well, but skips the shelf check." });
};

module.exports = { PDF_FILE, expectLoadedPhotos, fillCoachingForm, openCoachingForm, takePhoto };

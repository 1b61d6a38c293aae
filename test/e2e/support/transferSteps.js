const { expect } = require("@playwright/test");
const { chooseFile } = require("./controls");

/** Picks a CSV file with `lines` on the Import screen. */
const chooseCsvFile = (page, lines, name = "outlets.csv") =>
    chooseFile(page, /^Choose (a|another) file$/, {
        name,
        mimeType: "text/csv",
        buffer: Buffer.from(lines.join("\n")),
    });

/** Waits for the share sheet, and resolves with the shared file's `name` and `text`. */
const readSharedFile = async page => {
    await expect(page.getByRole("dialog", { name: "Share" })).toBeVisible();
    const { name, uri } = (await page.preview.getShares()).at(-1);
    return { name, text: await page.evaluate(async url => (await fetch(url)).text(), uri) };
};

module.exports = { chooseCsvFile, readSharedFile };

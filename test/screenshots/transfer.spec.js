const { expect, getVisibleText, pressButton, test } = require("../e2e/support");
const { chooseCsvFile, readSharedFile } = require("../e2e/support/transferSteps");
const { captureScreen } = require("./capture");

const HEADER = "code,name,type,territory,phone,Owner";

const captureOnUniqueText = async (page, text, name) => {
    await expect(getVisibleText(page, text)).toBeVisible();
    await captureScreen(page, name);
};

test("import", async ({ company, openApp }) => {
    const lines = [
        HEADER,
        `${company.customers[0].code},Sri Balaji Supermarket,Dealer,Mysuru,98450 12345`,
        "K-0,ಶ್ರೀ ರಾಘವೇಂದ್ರ Provision and General Stores (Wholesale and Retail),Retailer,Mysuru",
        ...Array.from(
            { length: 1240 },
            (_, index) => `K-${index + 1},Outlet ${index + 1},Retailer,Mysuru`,
        ),
    ];
    const page = await openApp(company.admin);
    await pressButton(page, "Import");
    await captureOnUniqueText(page, "Get the template", "import-start");

    await chooseCsvFile(page, [
        HEADER,
        "101,Udupi Stores,Kiosk,Jayanagar",
        "102,,Retailer,Jayanagar,9.19877E+11",
        "101,Nandini Corner,Retailer,Jayanagar",
    ]);
    await captureOnUniqueText(page, "Nothing was imported", "import-problems");
    await chooseCsvFile(page, ["Shopping list"], "notes.csv");
    await captureOnUniqueText(page, /^No row has the column names/, "import-unreadable");

    await page.preview.setNetworkMode("slow");
    await chooseCsvFile(page, lines, "Mysuru outlets January.csv");
    await captureOnUniqueText(page, "Nothing is saved yet.", "import-progress");
    await page.preview.setNetworkMode("online");
    await captureOnUniqueText(page, "Nothing saved yet", "import-preview");

    await page.preview.setNetworkMode("refusing");
    await pressButton(page, /^Import 1,242/);
    await captureOnUniqueText(page, "The import wasn't confirmed", "import-error");
    await page.preview.setNetworkMode("online");
    await pressButton(page, "Retry");
    await captureOnUniqueText(page, "Import complete", "import-complete");

    await pressButton(page, "Close this file");
    await chooseCsvFile(page, lines);
    await captureOnUniqueText(page, "Beatbook already matches this file.", "import-unchanged");

    await pressButton(page, "Close this file");
    await page.getByRole("tab", { name: "Items" }).click();
    await page.preview.setNetworkMode("offline");
    await captureOnUniqueText(page, "You're offline. Connect to import.", "import-offline");
});

test("export", async ({ company, openApp }) => {
    const page = await openApp(company.head);
    await pressButton(page, "Export");
    await captureOnUniqueText(page, "What to export", "export-orders");

    await page.getByRole("radio", { name: "Attendance" }).click();
    await captureOnUniqueText(page, /^One row per person and day/, "export-attendance");
    await pressButton(page, "Export and share");
    await readSharedFile(page);
    await captureScreen(page, "export-share");
    await pressButton(page, "Close");

    await page.getByRole("radio", { name: "Customers" }).click();
    await page.preview.setNetworkMode("refusing");
    await pressButton(page, "Export and share");
    await captureOnUniqueText(
        page,
        /^(The file couldn't be made|Can't reach the server)/,
        "export-error",
    );
    await page.preview.setNetworkMode("offline");
    await captureOnUniqueText(page, "You're offline. Connect to export.", "export-offline");
});

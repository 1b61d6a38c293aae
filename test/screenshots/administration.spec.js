const {
    createCompany,
    expect,
    fillFields,
    getVisibleText,
    pressButton,
    test,
} = require("../e2e/support");
const { captureScreen, captureWhenVisible } = require("./capture");

const LIST_TILES = {
    users: "Users",
    territories: "Territories",
    customers: "Customer list",
    categories: "Categories",
    items: "Items",
};
const LONG_NAME = "ಶ್ರೀ ಲಕ್ಷ್ಮೀ ವೆಂಕಟೇಶ್ವರ Wholesale Provisions and General Merchants Private Limited";

test("lists of a running company", async ({ demo, openApp }) => {
    const page = await openApp(demo.admin);
    for (const [resource, tile] of Object.entries(LIST_TILES)) {
        await pressButton(page, tile);
        await captureWhenVisible(page, new RegExp(`^[\\d,]+ ${resource}$`), `admin-${resource}`);
        await pressButton(page, "Back");
    }

    await pressButton(page, "Customer list");
    await page.getByRole("searchbox").fill("zzz");
    await captureWhenVisible(page, "No customers match", "admin-list-no-match");
    await pressButton(page, "Show all");
    await page.preview.setNetworkMode("slow");
    await page.getByRole("radio", { name: "Inactive" }).click();
    await captureScreen(page, "admin-list-loading");
    await page.getByRole("radio", { name: "All" }).click();
    await expect(getVisibleText(page, /^[\d,]+ customers$/)).toBeVisible();
    await page.preview.setNetworkMode("offline");
    await captureWhenVisible(page, /You're offline/, "admin-list-offline");
    await page.getByRole("radio", { name: "No pin" }).click();
    await captureWhenVisible(page, "Couldn't load this", "admin-list-error");
});

test("an empty company", async ({ emptyServer, openApp }) => {
    const page = await openApp({ server: emptyServer, ...emptyServer.adminLogin });
    await captureWhenVisible(page, "0 of 4 done", "admin-checklist");

    await pressButton(page, "Items");
    await captureWhenVisible(page, "No items yet", "admin-items-empty");
    await pressButton(page, "Add item");
    await pressButton(page, "Save item");
    await captureWhenVisible(page, "Enter a unit.", "admin-item-form-errors");
    await pressButton(page, "Add one");
    await captureWhenVisible(page, "No categories yet", "admin-categories-empty");
    await pressButton(page, "Add category");
    await captureWhenVisible(page, "New category", "admin-category-form");

    await page.reload();
    await pressButton(page, "Territories");
    await pressButton(page, "Add territory");
    await fillFields(page, { Name: "Bengaluru" });
    await pressButton(page, "Save territory");
    await pressButton(page, "Add territory to Bengaluru");
    await captureWhenVisible(page, "Part of", "admin-territory-form");
    await pressButton(page, "Back");
    await pressButton(page, "Back");
    await captureWhenVisible(page, "1 of 4 done", "admin-checklist-started");
});

test("user forms", async ({ emptyServer, openApp }) => {
    const company = await createCompany(emptyServer);
    const page = await openApp(company.admin);
    await pressButton(page, "Users");
    await pressButton(page, "Add user");
    await fillFields(page, { Name: "Nila Kumar", "Employee ID": "admin" });
    await pressButton(page, "Save user");
    await captureWhenVisible(page, /already in use/, "admin-user-form-duplicate");
    await fillFields(page, { "Employee ID": "SE014" });
    await pressButton(page, "Save user");
    await captureWhenVisible(page, "Login created", "admin-user-login");
    await pressButton(page, "Done");

    await pressButton(page, /^(SM\s*)?Suresh Menon/);
    await page.getByRole("button", { name: "Disable account" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "admin-user-form");
    await pressButton(page, "Reset password");
    await captureWhenVisible(page, "Reset the password?", "admin-user-reset");
    await pressButton(page, "Cancel");
    await pressButton(page, "Disable account");
    await captureWhenVisible(page, "Who takes over the team?", "admin-user-disable");
    await pressButton(page, "Close");
    await page.getByRole("radio", { name: "Sales executive" }).click();
    await captureWhenVisible(page, "Who takes over the team?", "admin-user-demote");
});

test("customer and item forms", async ({ company, openApp }) => {
    await company.addCustomer({ name: LONG_NAME });
    const [item] = company.items;
    await company.admin.api.patch(`/items/${item.id}`, {
        name: LONG_NAME,
        price: "9999999.99",
        active: false,
    });
    const page = await openApp(company.admin);

    await pressButton(page, "Items");
    await captureWhenVisible(page, "₹99,99,999.99", "admin-items-extreme");
    await pressButton(page, /Wholesale/);
    await captureWhenVisible(page, "Price per unit", "admin-item-form");
    await pressButton(page, "Back");
    await pressButton(page, "Back");

    await pressButton(page, "Customer list");
    await captureWhenVisible(page, LONG_NAME, "admin-customers-extreme");
    await pressButton(page, /Sri Balaji Stores/);
    await captureWhenVisible(page, "Customer code", "admin-customer-form");
    await page.getByRole("switch", { name: "Active" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "admin-customer-form-pin");
    await pressButton(page, "On map");
    await captureWhenVisible(page, "Place the pin", "admin-customer-pin-sheet");
    await pressButton(page, "Use this pin");
    await page.preview.setNetworkMode("offline");
    await captureWhenVisible(page, /Connect to save/, "admin-form-offline");
});

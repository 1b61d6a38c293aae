const { test, expect, captureScreen, createCompany, getVisibleText } = require("../e2e/support");
const { fillFields } = require("../e2e/support/adminForms");
const { pressButton } = require("../e2e/support/fieldSteps");

const LIST_TILES = {
    users: "Users",
    territories: "Territories",
    customers: "Customer list",
    categories: "Categories",
    items: "Items",
};
const LONG_NAME = "ಶ್ರೀ ಲಕ್ಷ್ಮೀ ವೆಂಕಟೇಶ್ವರ Wholesale Provisions and General Merchants Private Limited";

const captureWithText = async (page, text, name) => {
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureScreen(page, `admin-${name}`);
};

test("lists of a running company", async ({ demo, openApp }) => {
    const page = await openApp(demo.admin);
    for (const [resource, tile] of Object.entries(LIST_TILES)) {
        await pressButton(page, tile);
        await captureWithText(page, new RegExp(`^[\\d,]+ ${resource}$`), resource);
        await pressButton(page, "Back");
    }

    await pressButton(page, "Customer list");
    await page.getByRole("searchbox").fill("zzz");
    await captureWithText(page, "No customers match", "list-no-match");
    await pressButton(page, "Show all");
    await page.preview.setNetworkMode("slow");
    await page.getByRole("radio", { name: "Inactive" }).click();
    await captureScreen(page, "admin-list-loading");
    await page.getByRole("radio", { name: "All" }).click();
    await expect(getVisibleText(page, /^[\d,]+ customers$/)).toBeVisible();
    await page.preview.setNetworkMode("offline");
    await captureWithText(page, /You're offline/, "list-offline");
    await page.getByRole("radio", { name: "No pin" }).click();
    await captureWithText(page, "Couldn't load this", "list-error");
});

test("an empty company", async ({ emptyServer, openApp }) => {
    const page = await openApp({ server: emptyServer, ...emptyServer.adminLogin });
    await captureWithText(page, "0 of 4 done", "checklist");

    await pressButton(page, "Items");
    await captureWithText(page, "No items yet", "items-empty");
    await pressButton(page, "Add item");
    await pressButton(page, "Save item");
    await captureWithText(page, "Enter a unit.", "item-form-errors");
    await pressButton(page, "Add one");
    await captureWithText(page, "No categories yet", "categories-empty");
    await pressButton(page, "Add category");
    await captureWithText(page, "New category", "category-form");

    await page.reload();
    await pressButton(page, "Territories");
    await pressButton(page, "Add territory");
    await fillFields(page, { Name: "Bengaluru" });
    await pressButton(page, "Save territory");
    await pressButton(page, "Add territory to Bengaluru");
    await captureWithText(page, "Part of", "territory-form");
    await pressButton(page, "Back");
    await pressButton(page, "Back");
    await captureWithText(page, "1 of 4 done", "checklist-started");
});

test("user forms", async ({ emptyServer, openApp }) => {
    const company = await createCompany(emptyServer);
    const page = await openApp(company.admin);
    await pressButton(page, "Users");
    await pressButton(page, "Add user");
    await fillFields(page, { Name: "Nila Kumar", "Employee ID": "admin" });
    await pressButton(page, "Save user");
    await captureWithText(page, /already in use/, "user-form-duplicate");
    await fillFields(page, { "Employee ID": "SE014" });
    await pressButton(page, "Save user");
    await captureWithText(page, "Login created", "user-login");
    await pressButton(page, "Done");

    await pressButton(page, /^(SM\s*)?Suresh Menon/);
    await page.getByRole("button", { name: "Disable account" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "admin-user-form");
    await pressButton(page, "Reset password");
    await captureWithText(page, "Reset the password?", "user-reset");
    await pressButton(page, "Cancel");
    await pressButton(page, "Disable account");
    await captureWithText(page, "Who takes over the team?", "user-disable");
    await pressButton(page, "Close");
    await page.getByRole("radio", { name: "Sales executive" }).click();
    await captureWithText(page, "Who takes over the team?", "user-demote");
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
    await captureWithText(page, "₹99,99,999.99", "items-extreme");
    await pressButton(page, /Wholesale/);
    await captureWithText(page, "Price per unit", "item-form");
    await pressButton(page, "Back");
    await pressButton(page, "Back");

    await pressButton(page, "Customer list");
    await captureWithText(page, LONG_NAME, "customers-extreme");
    await pressButton(page, /Sri Balaji Stores/);
    await captureWithText(page, "Customer code", "customer-form");
    await page.getByRole("switch", { name: "Active" }).scrollIntoViewIfNeeded();
    await captureScreen(page, "admin-customer-form-pin");
    await pressButton(page, "On map");
    await captureWithText(page, "Place the pin", "customer-pin-sheet");
    await pressButton(page, "Use this pin");
    await page.preview.setNetworkMode("offline");
    await captureWithText(page, /Connect to save/, "form-offline");
});

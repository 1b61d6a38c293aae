const { expect } = require("@playwright/test");
const { getVisibleText, pressButton } = require("./controls");

const startDay = async page => {
    await pressButton(page, "Start day");
    await expect(getVisibleText(page, "On duty")).toBeVisible();
};

/** From Home, opens the detail screen of the customer `customerName`. */
const openCustomer = async (page, customerName) => {
    await pressButton(page, "Customers");
    await page.getByRole("searchbox").fill(customerName);
    await page.getByRole("button", { name: customerName }).first().click();
};

/** From Home and on duty, moves to the customer's pin and checks in. */
const checkIn = async (page, customerName) => {
    await page.preview.moveToCustomer(customerName);
    await openCustomer(page, customerName);
    await pressButton(page, "Check in");
    await expect(page.getByRole("button", { name: "Take order" })).toBeVisible();
};

/** In the catalogue, adds `qty` of `item` to the cart. */
const addToCart = async (page, item, qty) => {
    await page.getByRole("searchbox").fill(item.code);
    await pressButton(page, `Add ${item.name}`);
    await page.getByRole("textbox", { name: `Quantity of ${item.name}` }).fill(String(qty));
};

/** In a visit, orders `qty` of `item` and returns to the visit. */
const placeOrder = async (page, item, qty) => {
    await pressButton(page, "Take order");
    await addToCart(page, item, qty);
    await pressButton(page, "Review order");
    await pressButton(page, "Place order");
    await expect(getVisibleText(page, "Ordered in this visit")).toBeVisible();
};

const returnHome = async page => {
    const backButton = page.getByRole("button", { name: "Back", exact: true });
    while (await backButton.isVisible()) {
        await backButton.click();
    }
};

const openMenuEntry = async (page, name) => {
    await pressButton(page, "Menu");
    await page.getByRole("dialog", { name: "Menu" }).getByRole("button", { name }).click();
};

module.exports = {
    addToCart,
    checkIn,
    openCustomer,
    openMenuEntry,
    placeOrder,
    returnHome,
    startDay,
};

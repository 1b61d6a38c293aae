const { expect } = require("@playwright/test");
const { pressButton } = require("./controls");

/** Saves the open form of a `noun` and waits until it has closed. */
const saveForm = async (page, noun) => {
    await pressButton(page, `Save ${noun}`);
    await expect(page.getByRole("button", { name: `Save ${noun}` })).toBeHidden();
};

/** Returns the password of the open login sheet, and closes the sheet. */
const readIssuedPassword = async page => {
    const password = await page.getByTestId("issued-password").textContent();
    await pressButton(page, "Done");
    return password;
};

module.exports = { readIssuedPassword, saveForm };

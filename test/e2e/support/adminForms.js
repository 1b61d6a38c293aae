const { expect } = require("@playwright/test");
const { pressButton } = require("./fieldSteps");

/** Types each value of `values` into the text box that its key names. */
const fillFields = async (page, values) => {
    for (const [name, value] of Object.entries(values)) {
        await page.getByRole("textbox", { name, exact: true }).fill(value);
    }
};

/** Opens the picker `label`, which must be too short to need a search, and chooses `optionName`. */
const chooseOption = async (page, label, optionName) => {
    await page.getByRole("button", { name: `${label}:` }).click();
    await page
        .getByRole("dialog", { name: label })
        .getByRole("radio", { name: optionName })
        .click();
};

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

module.exports = { chooseOption, fillFields, readIssuedPassword, saveForm };

/** Locates the button whose name is the string `name`, or matches the pattern `name`. */
const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

const pressButton = (scope, name) => getButton(scope, name).click();

/** Locates `text` on the top screen. Covered screens stay in the DOM, and `getByText` finds them. */
const getVisibleText = (page, text, options) =>
    page.getByText(text, options).filter({ visible: true });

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

/** Chooses `date` ("YYYY-MM-DD") in the open date picker. */
const pickDate = async (page, date) => {
    const month = date.slice(0, 7);
    const getShownMonth = () => page.locator("[data-month]").getAttribute("data-month");
    for (let shown = await getShownMonth(); shown !== month; shown = await getShownMonth()) {
        const name = shown < month ? "Next month" : "Previous month";
        await page.getByRole("dialog").getByRole("button", { name }).last().click();
    }
    await page.locator(`[data-date="${date}"]`).click();
};

/** Presses the button `name`, and answers the file chooser that it opens with `file`. */
const chooseFile = async (page, name, file) => {
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, name);
    await (await chooser).setFiles(file);
};

module.exports = {
    chooseFile,
    chooseOption,
    fillFields,
    getButton,
    getVisibleText,
    pickDate,
    pressButton,
};

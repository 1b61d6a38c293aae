/** Clicks the button on the top screen whose name equals the string, or matches the pattern, `name`. */
const clickButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

module.exports = { clickButton };

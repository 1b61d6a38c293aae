const {
    chooseOption,
    createCompany,
    expect,
    fillFields,
    getVisibleText,
    pressButton,
    signIn,
    submitSignIn,
    test,
} = require("./support");
const { readIssuedPassword, saveForm } = require("./support/adminSteps");

const REGISTRATION_PATTERN = /sign up|register|create (an )?account/i;

const openRecord = async (page, { tile, search, name }) => {
    await pressButton(page, tile);
    await page.getByRole("searchbox").fill(search);
    await expect(page.getByRole("heading", { name: /^1 \w+$/ })).toBeVisible();
    await page.getByRole("button", { name }).click();
};

const openUser = (page, user) =>
    openRecord(page, { tile: "Users", search: user.employeeCode, name: user.name });

const openCustomer = (page, customer) =>
    openRecord(page, { tile: "Customer list", search: customer.code, name: customer.name });

test("acceptance 1: a login issued by an administrator opens Home, and nobody can register", async ({
    company,
    openApp,
}) => {
    const identifier = `SE1-${company.suffix}`;
    const adminPage = await openApp(company.admin);
    await pressButton(adminPage, "Users");
    await pressButton(adminPage, "Add user");
    await fillFields(adminPage, { Name: "Nila Kumar", "Employee ID": identifier });
    await pressButton(adminPage, "Save user");
    const password = await readIssuedPassword(adminPage);

    const page = await openApp({ server: company.server }, { isSignedIn: false });
    await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
    await expect(page.getByText(REGISTRATION_PATTERN)).toHaveCount(0);
    await submitSignIn(page, { identifier, password });

    await expect(page.getByRole("heading", { name: /Nila/ })).toBeVisible();
    await expect(page.getByRole("button", { name: "Start day" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Users", exact: true })).toHaveCount(0);
    await pressButton(page, "Menu");
    await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
    await expect(page.getByText(REGISTRATION_PATTERN)).toHaveCount(0);
});

test("a reset password is shared and signs in", async ({ company, openApp }) => {
    const adminPage = await openApp(company.admin);
    await openUser(adminPage, company.executive);
    await pressButton(adminPage, "Reset password");
    await pressButton(adminPage, "Reset");
    await pressButton(adminPage, "Share");
    const [{ message }] = await adminPage.preview.getShares();

    const page = await openApp(company.executive, { isSignedIn: false });
    await signIn(page, { ...company.executive, password: /Password: (\w+)/.exec(message)[1] });

    await expect(page.getByRole("heading", { name: /Kavya/ })).toBeVisible();
});

test("disabling a head hands the team to the chosen successor", async ({
    emptyServer,
    openApp,
}) => {
    const { admin, head, executive } = await createCompany(emptyServer);
    const page = await openApp(admin);
    await openUser(page, head);

    await pressButton(page, "Disable account");
    await expect(getVisibleText(page, /Unsent work on their phone will wait/)).toBeVisible();
    await chooseOption(page, "Who takes over the team?", admin.name);
    await pressButton(page, "Disable");

    await expect(page.getByRole("button", { name: "Enable account" })).toBeVisible();
    expect(await admin.api.get(`/users/${executive.id}`)).toMatchObject({ supervisorId: admin.id });
});

test("a pin chosen on the map is saved", async ({ company, openApp }) => {
    const customer = await company.addCustomer({ name: "Unpinned Mart" });
    const page = await openApp(company.admin);
    await openCustomer(page, customer);

    await pressButton(page, "On map");
    await page.getByRole("dialog").getByRole("img", { name: "Map", exact: true }).click();
    await pressButton(page, "Use this pin");
    await saveForm(page, "customer");

    // The map opens on a pinned customer of the same territory.
    expect(await company.admin.api.get(`/customers/${customer.id}`)).toMatchObject({
        lat: expect.closeTo(12.93, 1),
        lng: expect.closeTo(77.59, 1),
    });
});

test("the item list shows a changed price after saving", async ({ company, openApp }) => {
    const [item] = company.items;
    const page = await openApp(company.admin);
    await openRecord(page, { tile: "Items", search: item.code, name: item.name });

    await fillFields(page, { "Price per unit": "131" });
    await saveForm(page, "item");

    await expect(page.getByRole("button", { name: item.name })).toContainText("₹131.00");
});

test("a long list loads its next page on scrolling", async ({ company, openApp }) => {
    const getName = number => `Outlet ${company.suffix} ${100 + number}`;
    for (let number = 1; number <= 55; number++) {
        await company.addCustomer({ name: getName(number) });
    }
    const page = await openApp(company.admin);
    await pressButton(page, "Customer list");
    await page.getByRole("searchbox").fill(`Outlet ${company.suffix}`);
    await page.getByRole("heading", { name: "55 customers" }).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 5000);
        expect(await page.getByRole("button", { name: getName(55) }).isVisible()).toBe(true);
    }).toPass({ timeout: 20_000 });
});

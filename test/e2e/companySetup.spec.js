const {
    chooseOption,
    expect,
    fillFields,
    getVisibleText,
    pressButton,
    signInUser,
    test,
} = require("./support");
const { readIssuedPassword, saveForm } = require("./support/adminSteps");
const { checkIn, placeOrder, startDay } = require("./support/fieldSteps");

const addTerritory = async page => {
    await pressButton(page, /^Create territories/);
    await pressButton(page, "Add territory");
    await fillFields(page, { Name: "Jayanagar" });
    await saveForm(page, "territory");
    await pressButton(page, "Back");
};

const addCustomer = async page => {
    await pressButton(page, /^Add your customers/);
    await pressButton(page, "Add customer");
    await fillFields(page, { Name: "Sri Balaji Stores", "Customer code": "C001" });
    await chooseOption(page, "Territory", "Jayanagar");
    await pressButton(page, "I'm here");
    await expect(page.getByRole("textbox", { name: "Latitude, longitude" })).not.toBeEmpty();
    await saveForm(page, "customer");
    await pressButton(page, "Back");
};

const addCategories = async page => {
    await pressButton(page, "Categories");
    await pressButton(page, "Add category");
    await fillFields(page, { Name: "Beverages" });
    await saveForm(page, "category");
    await pressButton(page, "Add sub-category to Beverages");
    await fillFields(page, { Name: "Tea" });
    await saveForm(page, "sub-category");
    await pressButton(page, "Back");
};

const addItem = async page => {
    await pressButton(page, /^Add what you sell/);
    await pressButton(page, "Add item");
    await fillFields(page, {
        Name: "Masala Tea",
        "Item code": "TEA-250",
        Unit: "Pack",
        "Price per unit": "120.50",
    });
    await chooseOption(page, "Sub-category", "Tea");
    await saveForm(page, "item");
    await pressButton(page, "Back");
};

/** Resolves with the new executive's login. */
const addExecutive = async page => {
    await pressButton(page, /^Give your team logins/);
    await pressButton(page, "Add user");
    await fillFields(page, { Name: "Kavya Rao", "Employee ID": "SE1" });
    await pressButton(page, /^Territories:/);
    await page.getByRole("checkbox", { name: "Jayanagar" }).click();
    await pressButton(page, /^Done/);
    await pressButton(page, "Save user");
    const password = await readIssuedPassword(page);
    await expect(page.getByRole("button", { name: /Kavya Rao/ })).toBeVisible();
    await pressButton(page, "Back");
    return { identifier: "SE1", password };
};

// `emptyServer` has run only `beatbook migrate` and `beatbook create-admin`.
test("an empty company reaches its first order through the screens alone", async ({
    emptyServer,
    openApp,
}) => {
    const adminPage = await openApp({ server: emptyServer, ...emptyServer.adminLogin });
    await expect(getVisibleText(adminPage, "0 of 4 done")).toBeVisible();

    await addTerritory(adminPage);
    await addCustomer(adminPage);
    await addCategories(adminPage);
    await addItem(adminPage);
    const login = await addExecutive(adminPage);
    await expect(adminPage.getByText("Set up your company")).toHaveCount(0);
    const page = await openApp({ server: emptyServer, ...login });
    await startDay(page);
    await checkIn(page, "Sri Balaji Stores");
    await placeOrder(page, { code: "TEA-250", name: "Masala Tea" }, 2);

    const admin = await signInUser(emptyServer, emptyServer.adminLogin);
    await expect
        .poll(async () => (await admin.api.get("/orders")).items)
        .toMatchObject([
            {
                userName: "Kavya Rao",
                customerName: "Sri Balaji Stores",
                total: "241.00",
                status: "PLACED",
            },
        ]);
});

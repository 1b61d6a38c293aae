const { createPastOrder } = require("../support/companyRecords");
const { expect, getVisibleText, pickDate, pressButton, test } = require("./support");
const { chooseCsvFile, readSharedFile } = require("./support/transferSteps");

const findNames = async (company, path, search) =>
    (await company.admin.api.get(`${path}?search=${search}`)).items.map(record => record.name);

test("an administrator previews a file and then imports it", async ({ company, openApp }) => {
    const [existing] = company.customers;
    const newCode = `N-${company.suffix}`;
    const page = await openApp(company.admin);
    await pressButton(page, "Import");

    await chooseCsvFile(page, [
        "Outlet list",
        "Name;Code;Type;Territory",
        `Balaji Supermarket;${existing.code};Retailer;${company.territory.name}`,
        `ஸ்ரீ கடை;${newCode};Dealer;Mysuru ${company.suffix}`,
    ]);

    await expect(
        getVisibleText(page, `name: from ${existing.name} to Balaji Supermarket`),
    ).toBeVisible();
    await expect(getVisibleText(page, `Mysuru ${company.suffix}`)).toBeVisible();
    expect(await findNames(company, "/customers", newCode)).toEqual([]);

    await pressButton(page, "Import 2 customers");

    await expect(getVisibleText(page, /^1 customer added and 1 changed/)).toBeVisible();
    expect(await findNames(company, "/customers", newCode)).toEqual(["ஸ்ரீ கடை"]);
});

test("a refused file names the row, the column and the cause", async ({ company, openApp }) => {
    const validCode = `V-${company.suffix}`;
    const page = await openApp(company.admin);
    await pressButton(page, "Import");
    await page.getByRole("tab", { name: "Items" }).click();

    await chooseCsvFile(page, [
        "code,name,category,sub_category,unit,price",
        `${validCode},Tea,Drinks,Hot,box,120.50`,
        "X2,Coffee,Drinks,Hot,box,1.200",
    ]);

    await expect(getVisibleText(page, "Row 3 · price · “1.200”")).toBeVisible();
    await expect(getVisibleText(page, /^This could mean thousands or decimals/)).toBeVisible();
    await expect(page.getByRole("button", { name: /^Import \d/ })).toHaveCount(0);
    expect(await findNames(company, "/items", validCode)).toEqual([]);
});

test("a failed import is retried with the same file", async ({ company, openApp }) => {
    const page = await openApp(company.admin);
    await pressButton(page, "Import");
    await chooseCsvFile(page, ["code,phone", `${company.customers[0].code},080 1234`]);
    await expect(getVisibleText(page, "Nothing saved yet")).toBeVisible();
    await page.route("**/imports/customers", route => route.abort(), { times: 1 });
    await pressButton(page, "Import 1 customer");

    await pressButton(page, "Retry");

    await expect(getVisibleText(page, "Import complete")).toBeVisible();
});

test("the template opens in the share sheet", async ({ company, openApp }) => {
    const page = await openApp(company.admin);
    await pressButton(page, "Import");

    await pressButton(page, "Get the template");

    expect((await readSharedFile(page)).name).toBe("customers-template.xlsx");
});

test("a head shares the orders that arrived today", async ({ company, openApp }) => {
    await createPastOrder(company.executive, {
        customer: company.customers[0],
        lines: [{ item: company.items[0], qty: 2 }],
    });
    const page = await openApp(company.head);
    await pressButton(page, "Export");

    await page.getByRole("radio", { name: "CSV" }).click();
    await pressButton(page, "Export and share");

    const { name, text } = await readSharedFile(page);
    expect(name).toMatch(/^orders_\d{4}-\d\d-\d\d\.csv$/);
    expect(text.trim().split("\r\n").slice(1)).toEqual([
        expect.stringContaining(",2,120.50,241.00,"),
    ]);
});

test("an export refuses a period that is too long", async ({ company, openApp }) => {
    const page = await openApp(company.head);
    await pressButton(page, "Export");
    await pressButton(page, /^From:/);
    await pickDate(page, "2020-01-01");

    await pressButton(page, "Export and share");

    await expect(getVisibleText(page, /^One file covers up to 93 days/)).toBeVisible();
});

const { getCompanyDay } = require("../support/companyDates");
const { planToday, setTarget } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, test } = require("./support");

const getStoredPlans = async ({ head, executive }) =>
    (await head.api.get(`/plans/schedule?userId=${executive.id}`)).plans;

const getCustomerIds = plan => plan.stops.map(({ customerId }) => customerId);

const createWeeklyPlan = ({ head, executive }, dayOffset, customers) =>
    head.api.put("/plans", {
        userId: executive.id,
        kind: "WEEKLY",
        weekday: getCompanyDay(dayOffset).isoWeekday(),
        customerIds: customers.map(({ id }) => id),
    });

const savePlan = async page => {
    await pressButton(page, /^Save for/);
    await expect(getVisibleText(page, /^Plan saved/)).toBeVisible();
};

test("a plan saved by the head is on the executive's Beat plan at the next sync", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await pressButton(page, "Beat plan");
    const headPage = await openApp(company.head);

    await pressButton(headPage, "Plans");
    await pressButton(headPage, "Add customers");
    await headPage.getByRole("checkbox", { name: /Ganesh Traders/ }).click();
    await headPage.getByRole("searchbox").fill("laksh");
    await headPage.getByRole("checkbox", { name: /Lakshmi Agencies/ }).click();
    await pressButton(headPage, "Add 2 stops");
    await savePlan(headPage);
    await page.preview.simulateAppResume();

    await expect(getVisibleText(page, /^(Ganesh Traders|Lakshmi Agencies)$/)).toHaveText([
        "Ganesh Traders",
        "Lakshmi Agencies",
    ]);
});

test("a shortened 35-stop beat takes eight taps from Home", async ({ company, openApp }) => {
    const { admin, territory, addCustomer } = company;
    const block = await admin.api.post("/territories", {
        name: "4th Block",
        parentId: territory.id,
    });
    for (let index = 0; index < 35; index++) {
        const position = {
            lat: 12.92 + ((index * 11) % 35) / 2000,
            lng: 77.58 + (index % 4) / 500,
        };
        await addCustomer({ name: `Shop ${index + 1}`, territoryId: block.id, ...position });
    }
    const page = await openApp(company.head);

    await pressButton(page, "Plans");
    await pressButton(page, "Add customers");
    await page.getByRole("radio", { name: "4th Block" }).click();
    await page.getByText("Select all").click();
    await pressButton(page, "Add 35 stops");
    await pressButton(page, "Shorten route");
    await pressButton(page, "Use this route");
    await savePlan(page);

    const [plan] = await getStoredPlans(company);
    expect(plan.stops).toHaveLength(35);
});

test("a day is copied, reordered and trimmed", async ({ company, openApp }) => {
    const [balaji, , ganesh] = company.customers;
    await createWeeklyPlan(company, 1, company.customers);
    const page = await openApp(company.head);
    await pressButton(page, "Plans");

    await pressButton(page, "Copy day");
    await page.getByRole("radio", { name: /3 stops/ }).click();
    await pressButton(page, "Move Ganesh Traders");
    await page.getByRole("radio", { name: /^First/ }).click();
    await pressButton(page, "Remove Lakshmi Agencies");
    await savePlan(page);

    const plans = await getStoredPlans(company);
    const plan = plans.find(({ weekday }) => weekday === getCompanyDay().isoWeekday());
    expect(getCustomerIds(plan)).toEqual([ganesh.id, balaji.id]);
});

test("removing a date's plan falls back to the weekday's", async ({ company, openApp }) => {
    const { head, customers } = company;
    await createWeeklyPlan(company, 0, customers);
    await planToday(company, [customers[0]]);
    const page = await openApp(head);
    await pressButton(page, "Plans");
    await page.getByRole("tab", { name: /^Only/ }).click();
    await expect(page.getByRole("heading", { name: "1 stop" })).toBeVisible();

    await getVisibleText(page, "Remove", { exact: true }).click();
    await pressButton(page, "Remove plan");

    await expect(page.getByRole("heading", { name: "3 stops" })).toBeVisible();
    expect(await getStoredPlans(company)).toMatchObject([{ kind: "WEEKLY" }]);
});

test("last month's targets are copied, adjusted and saved", async ({ company, openApp }) => {
    const { head, executive } = company;
    await setTarget(company, { monthOffset: -1, valueTarget: "250000.00", visitTarget: 300 });
    const page = await openApp(head);
    await pressButton(page, "Targets");

    await pressButton(page, "Copy last month");
    await page.getByRole("textbox", { name: "Visits for Kavya Rao" }).fill("320");
    await pressButton(page, /^Save .* targets$/);

    await expect(getVisibleText(page, "Targets saved for 1 person")).toBeVisible();
    await expect(page.getByRole("button", { name: /^Save .* targets$/ })).toBeDisabled();
    expect((await executive.api.get("/sync")).targets).toContainEqual(
        expect.objectContaining({
            month: getCompanyDay().format("YYYY-MM"),
            valueTarget: "250000.00",
            visitTarget: 320,
        }),
    );
});

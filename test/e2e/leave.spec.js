const { getCompanyDate, getCompanyDay } = require("../support/companyDates");
const { expect, getVisibleText, pickDate, pressButton, test } = require("./support");

const requestLeave = async (page, from, to) => {
    await pressButton(page, "Request leave");
    await pressButton(page, /^First day/);
    await pickDate(page, from);
    await pressButton(page, /^Last day/);
    await pickDate(page, to);
    await page.getByRole("textbox", { name: "Reason" }).fill("Sister's wedding");
    await pressButton(page, "Send request");
};

test("acceptance 8: approved leave shows as approved, and an overlap is rejected", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await pressButton(page, "Leave");
    await requestLeave(page, getCompanyDate(7), getCompanyDate(8));
    await expect(getVisibleText(page, "Pending", { exact: true })).toBeVisible();
    await expect(getVisibleText(page, "Casual leave · 2 days")).toBeVisible();

    const headPage = await openApp(company.head);
    await pressButton(headPage, "Approvals, 1 waiting");
    await headPage.getByRole("textbox", { name: /^Comment for Kavya Rao/ }).fill("Enjoy it");
    await pressButton(headPage, /^Approve Kavya Rao/);
    await expect(getVisibleText(headPage, "Nothing to approve")).toBeVisible();

    await page.preview.simulateAppResume();
    await expect(getVisibleText(page, "Approved", { exact: true })).toBeVisible();
    await expect(getVisibleText(page, "Enjoy it", { exact: true })).toBeVisible();
    expect(await page.preview.getNotifications()).toMatchObject([{ title: "Leave approved" }]);

    await requestLeave(page, getCompanyDate(8), getCompanyDate(9));
    const overlapDate = getCompanyDay(8).format("ddd D MMM");
    await expect(getVisibleText(page, `You already have leave on ${overlapDate}`)).toBeVisible();
    expect((await company.executive.api.get("/leave")).items).toHaveLength(1);
});

test("leave that is requested, cancelled and requested again offline uploads in order", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");
    await pressButton(page, "Leave");
    await requestLeave(page, getCompanyDate(7), getCompanyDate(8));
    await pressButton(page, /^Cancel request/);
    await pressButton(page, "Yes, cancel it");
    await requestLeave(page, getCompanyDate(8), getCompanyDate(9));
    await expect(getVisibleText(page, "Queued", { exact: true })).toHaveCount(2);

    await page.preview.setNetworkMode("online");

    await expect(getVisibleText(page, "Pending", { exact: true })).toBeVisible();
    const { items } = await company.executive.api.get("/leave");
    expect(items.map(({ status }) => status)).toEqual(["PENDING", "CANCELLED"]);
});

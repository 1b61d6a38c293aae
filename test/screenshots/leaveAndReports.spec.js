const { randomUUID } = require("node:crypto");
const { expect, getVisibleText, pickDate, pressButton, test } = require("../e2e/support");
const { getCompanyDate, getCompanyDay } = require("../support/companyDates");
const { createYesterdaysSession } = require("../support/companyRecords");
const { captureLoadStates, captureScreen } = require("./capture");

const LONG_NAME = "ஸ்ரீ வெங்கடேஸ்வரன் Balasubramaniam Krishnamurthy Iyengar";

const createLeave = (user, firstDayOffset, lastDayOffset, fields) =>
    user.api.post("/leave", {
        id: randomUUID(),
        from: getCompanyDate(firstDayOffset),
        to: getCompanyDate(lastDayOffset),
        type: "CASUAL",
        reason: "Sister's wedding in Mysuru",
        ...fields,
    });

const decideLeave = (head, { id }, status, comment) =>
    head.api.post(`/leave/${id}/decision`, { status, comment });

test("leave", async ({ company, openApp }) => {
    const { executive, head } = company;
    const page = await openApp(executive);
    await pressButton(page, "Leave");
    await captureScreen(page, "leave-empty");

    await createLeave(executive, 20, 21);
    const approved = await createLeave(executive, 3, 3, { type: "SICK", reason: "Dental surgery" });
    await decideLeave(head, approved, "APPROVED", "Get well soon. Arjun will cover your beat.");
    await decideLeave(
        head,
        await createLeave(executive, -30, -22),
        "REJECTED",
        "Year-end closing.",
    );
    await page.preview.simulateAppResume();
    await expect(getVisibleText(page, "Dental surgery")).toBeVisible();
    await captureScreen(page, "leave-list");

    await pressButton(page, "Request leave");
    await captureScreen(page, "leave-form");
    await pressButton(page, /^First day/);
    await pickDate(page, getCompanyDate(21));
    await pressButton(page, "Send request");
    await captureScreen(page, "leave-form-errors");

    await page.preview.setNetworkMode("offline");
    await createLeave(executive, 30, 30);
    await pressButton(page, /^First day/);
    await pickDate(page, getCompanyDate(30));
    await page.getByRole("textbox", { name: "Reason" }).fill("House move");
    await pressButton(page, "Send request");
    await captureScreen(page, "leave-queued");
    await page.preview.setNetworkMode("online");
    await expect(getVisibleText(page, "Not sent", { exact: true })).toBeVisible();
    await captureScreen(page, "leave-failed");
});

test("approvals", async ({ company, openApp }) => {
    const page = await openApp(company.head);
    await captureLoadStates(page, "approvals", /^Approvals/);
    await captureScreen(page, "approvals-empty");

    await createLeave(company.executive, 7, 8);
    const longNamedUser = await company.addExecutive({ name: LONG_NAME });
    await createLeave(longNamedUser, 10, 375, { reason: "Family reasons. ".repeat(12) });
    await pressButton(page, "Back");
    await pressButton(page, /^Approvals/);
    await page.getByRole("textbox", { name: /^Comment for Kavya/ }).fill("Stock count that week.");
    await captureScreen(page, "approvals");
    await pressButton(page, /^Reject Kavya/);
    await captureScreen(page, "approvals-reject");
    await pressButton(page, "Reject leave");
    await expect(getVisibleText(page, /^Rejected:/)).toBeVisible();
    await page.preview.setNetworkMode("offline");
    await captureScreen(page, "approvals-offline-extreme");
    await page.preview.setNetworkMode("online");
    await page.getByRole("tab", { name: "Decided" }).click();
    await expect(getVisibleText(page, "Stock count that week.")).toBeVisible();
    await captureScreen(page, "approvals-decided");
});

test("day reports", async ({ company, openApp }) => {
    const { executive, head } = company;
    const { api } = executive;
    const page = await openApp(executive);
    await pressButton(page, "Day reports");
    await captureScreen(page, "reports-empty");

    await createYesterdaysSession(company.executive);
    for (const dayOffset of [-2, -3, -4]) {
        await api.post("/reports", {
            id: randomUUID(),
            date: getCompanyDate(dayOffset),
            kind: "EOD",
            notes: "Good response to the new tea pack. Two shops asked for a counter display.",
            submittedAt: getCompanyDay(dayOffset).hour(18).toISOString(),
        });
    }
    await decideLeave(head, await createLeave(executive, 0, 0), "APPROVED");
    await page.preview.simulateAppResume();
    await expect(getVisibleText(page, "Still to send")).toBeVisible();
    await captureScreen(page, "reports-list");
    await page
        .getByRole("button", { name: /End-of-day report/ })
        .first()
        .click();
    await captureScreen(page, "report-detail");

    await pressButton(page, "Back");
    await pressButton(page, "Report a day without visits");
    await captureScreen(page, "report-non-visit");
    await page.preview.setNetworkMode("offline");
    await pressButton(page, "Send report");
    await captureScreen(page, "reports-queued");
    await pressButton(page, "Report a day without visits");
    await captureScreen(page, "report-non-visit-refused");
});

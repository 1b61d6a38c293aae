const { randomUUID } = require("node:crypto");
const { getCompanyDay } = require("../support/companyDates");
const { createPastOrder } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, test } = require("./support");
const { startDay } = require("./support/fieldSteps");
const { getMarker, getMarkerTop, openTeamMap } = require("./support/teamSteps");

const LIVE_MARKER_COLOR = "#1565C0";
const STALE_MARKER_COLOR = "#566273";

const postPing = ({ api }, sessionId, position) =>
    api.post("/pings", {
        pings: [
            {
                id: randomUUID(),
                sessionId,
                accuracyM: 10,
                at: new Date().toISOString(),
                ...position,
            },
        ],
    });

const startDuty = ({ api }) =>
    api.post("/duty-sessions", { id: randomUUID(), startAt: new Date().toISOString() });

test("acceptance 2: starting duty stores pings and moves the marker on the head's map", async ({
    company,
    openApp,
}) => {
    const headPage = await openTeamMap(openApp, company.head);
    await expect(getVisibleText(headPage, "Live · 0 of 1 on duty")).toBeVisible();
    const executivePage = await openApp(company.executive);

    await startDay(executivePage);
    await expect(getMarker(headPage)).toHaveAttribute("data-color", LIVE_MARKER_COLOR);
    const startTop = await getMarkerTop(headPage);
    await executivePage.preview.walkNorth(200);

    await expect.poll(() => getMarkerTop(headPage)).toBeLessThan(startTop);
    const { route } = await company.head.api.get(`/attendance?userId=${company.executive.id}`);
    expect(route.length).toBeGreaterThanOrEqual(2);
});

test("acceptance 12: a marker turns grey with its last-seen time after 10 minutes offline", async ({
    company,
    openApp,
}) => {
    const executivePage = await openApp(company.executive);
    await startDay(executivePage);
    const headPage = await openTeamMap(openApp, company.head);
    await expect(getMarker(headPage)).toHaveAttribute("data-color", LIVE_MARKER_COLOR);

    await executivePage.preview.setNetworkMode("offline");
    // The server's clock cannot be advanced, so the last position is moved into the past.
    const lastSeen = getCompanyDay().subtract(11, "minutes");
    await company.server.executeSql(
        "UPDATE latest_positions SET captured_at = %s WHERE user_id = %s",
        [lastSeen.toISOString(), company.executive.id],
    );

    await expect(getMarker(headPage)).toHaveAttribute("data-color", STALE_MARKER_COLOR);
    await expect(getVisibleText(headPage, `Last seen ${lastSeen.format("h:mm a")}`)).toBeVisible();
});

test("the head sees Location off when the permission is revoked on duty", async ({
    company,
    openApp,
}) => {
    const executivePage = await openApp(company.executive);
    await startDay(executivePage);
    const headPage = await openTeamMap(openApp, company.head);
    await expect(getMarker(headPage)).toBeVisible();

    await executivePage.preview.setPermission("location", "blocked");
    await executivePage.preview.simulateAppResume();

    await expect(getVisibleText(headPage, "Location off")).toBeVisible();
});

test("the team list follows positions by polling when the socket is unavailable", async ({
    company,
    openApp,
}) => {
    const session = await startDuty(company.executive);
    await postPing(company.executive, session.id, { lat: 12.93, lng: 77.58 });
    const page = await openTeamMap(openApp, company.head, {
        hasMapsKey: false,
        beforeLoad: newPage => newPage.routeWebSocket(/\/team\/live$/, socket => socket.close()),
    });
    await expect(getVisibleText(page, "12.93000, 77.58000")).toBeVisible();

    await postPing(company.executive, session.id, { lat: 12.931, lng: 77.58 });

    await expect(getVisibleText(page, "12.93100, 77.58000")).toBeVisible();
    await expect(getVisibleText(page, "Updates every 10 s · 1 of 1 on duty")).toBeVisible();
});

test("tapping a marker shows the person's numbered visits and orders", async ({
    company,
    openApp,
}) => {
    const [customer] = company.customers;
    await createPastOrder(company.executive, {
        customer,
        lines: [{ item: company.items[0], qty: 3 }],
    });
    const session = await startDuty(company.executive);
    await postPing(company.executive, session.id, { lat: 12.93, lng: 77.58 });
    const page = await openTeamMap(openApp, company.head);

    await getMarker(page).click();

    await expect(page.getByRole("button", { name: `Visit 1: ${customer.name}` })).toBeVisible();
    await expect(getVisibleText(page, "₹361.50")).toHaveCount(1);
});

test("the head reads the evidence of an off-site check-in and marks it reviewed", async ({
    company,
    openApp,
}) => {
    const [customer] = company.customers;
    const session = await startDuty(company.executive);
    await company.executive.api.post("/visits", {
        id: randomUUID(),
        sessionId: session.id,
        customerId: customer.id,
        checkInAt: new Date().toISOString(),
        checkInLat: customer.lat + 0.0045,
        checkInLng: customer.lng,
        offSiteReason: "Met the owner at the godown",
    });
    const page = await openApp(company.head);
    await pressButton(page, "Needs attention");

    await pressButton(page, /500\sm away/);
    await expect(page.getByRole("dialog").getByText("Met the owner at the godown")).toBeVisible();
    await pressButton(page, "Mark reviewed");

    await expect(getVisibleText(page, "Nothing needs your attention")).toBeVisible();
});

test("dragging the handle up expands the roster sheet", async ({ company, openApp }) => {
    const page = await openTeamMap(openApp, company.head);
    await page.getByRole("button", { name: "Expand the list" }).hover();

    await page.mouse.down();
    await page.mouse.move(195, 150, { steps: 40 });
    await page.mouse.up();

    await expect(page.getByRole("button", { name: "Show the whole map" })).toBeVisible();
});

const { test, expect, signIn } = require("./support");

const getSignedInName = page =>
    page.evaluate(async () => {
        await window.preview.services.ready;
        return window.preview.services.authStore.getState().account.records.getProfile().user.name;
    });

const restartApp = async page => {
    await page.reload();
    await page.waitForFunction(() => window.preview?.hasSynced());
};

const requestHealthStatus = page =>
    page.evaluate(
        () =>
            new Promise(resolve => {
                const request = new XMLHttpRequest();
                request.onloadend = () => resolve(request.status);
                request.open("GET", "/api/health");
                request.send();
            }),
    );

test("a reload while offline keeps the user and the cached data", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");

    await restartApp(page);

    await page.getByRole("button", { name: "Controls" }).click();
    await page.getByLabel("Move to a customer").selectOption("Lakshmi Agencies");
    await expect(page.getByText("12.93390, 77.58780")).toBeVisible();
});

test("two tabs of one browser hold two users", async ({ company, openApp }) => {
    const firstTab = await openApp(company.executive);
    const secondTab = await firstTab.context().newPage();
    await secondTab.goto(company.server.previewUrl);
    await signIn(secondTab, company.head);

    await restartApp(firstTab);

    expect(await getSignedInName(firstTab)).toBe("Kavya Rao");
    expect(await getSignedInName(secondTab)).toBe("Suresh Menon");
});

test("the network mode decides the outcome of a request", async ({ company, openApp }) => {
    const page = await openApp(company.executive, { isSignedIn: false });
    const statuses = {};

    for (const mode of ["offline", "refusing", "slow", "online"]) {
        await page.preview.setNetworkMode(mode);
        statuses[mode] = await requestHealthStatus(page);
    }

    expect(statuses).toEqual({ offline: 0, refusing: 503, slow: 200, online: 200 });
});

test("a GPX track is replayed from the current position", async ({ company, openApp }) => {
    const position = { lat: 12.9, lng: 77.5 };
    const page = await openApp(company.executive, { isSignedIn: false, position });

    await page.preview.replayGpx(
        '<gpx><trk><trkseg><trkpt lat="52" lon="-8"/><trkpt lat="52.01" lon="-8"/></trkseg></trk></gpx>',
    );

    await page.getByRole("button", { name: "Controls" }).click();
    await expect(page.getByText("12.91000, 77.50000")).toBeVisible();
});

test("a stored file survives a reload", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await page.evaluate(() =>
        window.preview.services.platform.fileSystem.copyFile("data:,prices", "cache", "list.pdf"),
    );

    await restartApp(page);

    const content = await page.evaluate(async () => {
        const uri = await window.preview.services.platform.fileSystem.getFileUri(
            "cache",
            "list.pdf",
        );
        return (await fetch(uri)).text();
    });
    expect(content).toBe("prices");
});

test("the live socket reaches the server through the proxy", async ({ company, openApp }) => {
    const page = await openApp(company.head, { isSignedIn: false });
    await page.waitForFunction(() => window.preview);

    const message = await page.evaluate(
        accessToken =>
            new Promise((onMessage, onClose) =>
                window.preview.services.platform.liveSocket.openSocket({
                    url: `ws://${location.host}/api/team/live`,
                    accessToken,
                    onMessage,
                    onClose,
                }),
            ),
        company.head.api.accessToken,
    );

    expect(JSON.parse(message)).toHaveProperty("serverTime");
});

const GRANTED_PERMISSIONS = {
    location: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
    camera: "granted",
};

const CONTROL_NAMES = [
    "setPosition",
    "moveToCustomer",
    "walkNorth",
    "replayGpx",
    "setPermission",
    "setLocationEnabled",
    "setNetworkMode",
    "simulateAppResume",
    "getShares",
    "getNotifications",
];

/** Returns async functions that call the preview's controls of the same name inside `page`. */
const createRemoteControls = page =>
    Object.fromEntries(
        CONTROL_NAMES.map(name => [
            name,
            async (...args) => {
                await page.waitForFunction(() => window.preview);
                return page.evaluate(call => window.preview[call.name](...call.args), {
                    name,
                    args,
                });
            },
        ]),
    );

/** Sets the simulated phone's initial state. Later changes survive a reload. */
const presetDeviceSettings = (page, { permissions, ...settings }) =>
    page.addInitScript(
        state => {
            if (location.protocol === "http:" && !sessionStorage.getItem("deviceSettings")) {
                sessionStorage.setItem("deviceSettings", JSON.stringify({ state, version: 0 }));
            }
        },
        { ...settings, permissions: { ...GRANTED_PERMISSIONS, ...permissions } },
    );

/** Fills in the sign-in form and submits it. */
const submitSignIn = async (page, { identifier, password }) => {
    await page.getByLabel("Employee ID or e-mail").fill(identifier);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
};

/** Signs in through the form and waits until the first sync is stored. */
const signIn = async (page, login) => {
    await submitSignIn(page, login);
    await page.waitForFunction(() => window.preview.hasSynced());
};

/** Answers every request to the API's `path` with an error of `status` and `code`. */
const refuseRequests = (page, path, { status, code }) =>
    page.route(`**/api${path}`, route =>
        route.fulfill({
            status,
            headers: { "x-api-name": "beatbook" },
            json: { code, message: code },
        }),
    );

module.exports = {
    createRemoteControls,
    presetDeviceSettings,
    refuseRequests,
    signIn,
    submitSignIn,
};

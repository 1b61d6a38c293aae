const { expect, test: baseTest } = require("@playwright/test");

const demoLogins = require("../../../dev/seed/logins.json");
const { signInUser } = require("../../support/api");
const { createCompany } = require("../../support/company");
const { createRemoteControls, presetDeviceSettings, signIn } = require("./appPage");
const { runServerWithPreview } = require("./previewServer");

const SERVER_TIMEOUT_MS = 240_000;
const DEMO_USER_KEYS = { SE: "executive", HEAD: "head", ADMIN: "admin" };

// Chromium itself logs an API request that was cut off or refused with a 4xx, which the app handles.
const NETWORK_LOG_PATTERN =
    /(net::ERR_(INTERNET_DISCONNECTED|FAILED)|responded with a status of 4\d\d).*\/api\/|^WebSocket connection .* net::ERR_INTERNET_DISCONNECTED/;

const createServerFixture = (serverOptions, scope) => [
    ({}, provide) => runServerWithPreview(serverOptions, provide),
    { scope, timeout: SERVER_TIMEOUT_MS },
];

const test = baseTest.extend({
    /** Shared by the tests of one worker. */
    server: createServerFixture({}, "worker"),
    /** Belongs to one test, and holds only `adminLogin`. */
    emptyServer: createServerFixture({}, "test"),
    /** Shared by the tests of one worker, and holds the demo company. */
    demoServer: createServerFixture({ hasDemoData: true }, "worker"),

    company: async ({ server }, provide) => provide(await createCompany(server)),

    /** The `executive`, `head` and `admin` of the demo company. */
    demo: async ({ demoServer }, provide) => {
        const users = await Promise.all(demoLogins.map(login => signInUser(demoServer, login)));
        await provide(Object.fromEntries(users.map(user => [DEMO_USER_KEYS[user.role], user])));
    },

    /** Patterns of the console errors that a test provokes on purpose. */
    expectedErrors: ({}, provide) => provide([NETWORK_LOG_PATTERN]),

    /**
     * `openApp(user, options)` opens the app on a phone of its own and signs `user` in. The page's
     * `preview` property holds the controls. Any other console or page error fails the test.
     */
    openApp: async ({ browser, expectedErrors }, provide) => {
        const contexts = [];
        const errors = [];

        await provide(async (user, { isSignedIn = true, beforeLoad, ...deviceSettings } = {}) => {
            const context = await browser.newContext();
            contexts.push(context);
            const page = await context.newPage();
            page.preview = createRemoteControls(page);
            page.on("pageerror", error => errors.push(error.stack ?? error.message));
            page.on("console", message => {
                if (message.type() === "error") {
                    errors.push(`${message.text()} ${message.location().url}`);
                }
            });

            await presetDeviceSettings(page, deviceSettings);
            await beforeLoad?.(page);
            await page.goto(user.server.previewUrl);
            if (isSignedIn) {
                await signIn(page, user);
            }
            return page;
        });

        const unexpectedErrors = errors.filter(
            text => !expectedErrors.some(pattern => pattern.test(text)),
        );
        await Promise.all(contexts.map(context => context.close()));
        expect(unexpectedErrors, "console and page errors").toEqual([]);
    },
});

module.exports = { test };

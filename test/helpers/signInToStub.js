import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { configureFormats } from "../../src/Config/formatters";
import { getNowIso } from "../../src/Domain/dates";
import { buildCustomer, buildPosition, buildSyncReply, buildUser, COMPANY } from "./factories";
import { getAccount, launchServices, stopAllServices } from "./launchServices";
import { startStubApi } from "./stubApi";

const TOKENS = { accessToken: "access-token", refreshToken: "refresh-token" };
const stubApis = [];

configureFormats(COMPANY);

afterEach(async () => {
    await stopAllServices();
    stubApis.splice(0).forEach(stubApi => stubApi.stop());
});

/**
 * Launches the real services on a fake platform against a stub API, signed out. `user` overrides
 * fields of the user, `sync` collections of the sync reply, and `routes` routes of the stub API.
 */
export const launchWithStub = async ({ user, sync, routes, platform: platformOverrides } = {}) => {
    const profile = { user: buildUser(user), company: COMPANY };
    const stubApi = await startStubApi({
        "GET /health": () => ({ status: "ok", serverTime: getNowIso() }),
        "POST /auth/login": { ...TOKENS, ...profile },
        "POST /auth/refresh": TOKENS,
        "GET /sync": buildSyncReply({ profile, ...sync }),
        ...routes,
    });
    stubApis.push(stubApi);
    const platform = createFakePlatform({ apiUrl: stubApi.url, ...platformOverrides });
    for (const name of ["location", "backgroundLocation", "notifications"]) {
        platform.permissions.setStatus(name, "granted");
    }
    return { stubApi, platform, services: await launchServices(platform) };
};

/** Like `launchWithStub`, then signs in and syncs. */
export const signInToStub = async options => {
    const context = await launchWithStub(options);
    await context.services.signIn({ identifier: "SE1", password: "password" });
    const account = getAccount(context.services);
    await account.sync.synchronize();
    return { ...context, account };
};

/** Starts the day if necessary, and checks in at the customer's pin. Resolves with the visit's ID. */
export const startVisit = async (account, customer = buildCustomer()) => {
    await account.duty.startDay();
    const position = buildPosition({ lat: customer.lat, lng: customer.lng });
    return account.visits.checkIn({ customer, position });
};

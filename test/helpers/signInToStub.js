import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { configureFormats } from "../../src/Config/formatters";
import { getNowIso } from "../../src/Domain/dates";
import { buildSyncReply, buildUser, COMPANY } from "./factories";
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

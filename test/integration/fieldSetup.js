import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { createExecutives, getLogin } from "../helpers/executives";
import { startFaultProxy } from "../helpers/faultProxy";
import { placeOrder, startVisit } from "../helpers/fieldActions";
import {
    getAccount,
    launchServices,
    stopAllServices,
    stopServices,
} from "../helpers/launchServices";
import { getMiddayTimeZone } from "../helpers/middayTimeZone";
import { signInUser } from "../support/api";
import { createCompany } from "../support/company";
import { startServer } from "../support/server";

const SERVER_START_TIMEOUT_MS = 240_000;
const proxies = [];
let executiveCount = 0;

/** Starts one server and company for a test file. The returned object is filled in `beforeAll`. */
export const setUpCompany = () => {
    const company = {};
    beforeAll(async () => {
        const server = await startServer({
            environment: { COMPANY_TIME_ZONE: getMiddayTimeZone() },
        });
        company.server = server;
        Object.assign(company, await createCompany(server));
    }, SERVER_START_TIMEOUT_MS);
    afterEach(async () => {
        await stopAllServices();
        proxies.splice(0).forEach(proxy => proxy.stop());
        jest.useRealTimers();
        jest.restoreAllMocks();
    });
    afterAll(() => company.server?.stop());
    return company;
};

/** Launches the app's services behind a fault proxy of their own, signs `user` in and syncs. */
export const startPhone = async user => {
    const proxy = await startFaultProxy(user.server.apiUrl);
    proxies.push(proxy);
    const platform = createFakePlatform({ apiUrl: proxy.url });

    const phone = {
        proxy,
        platform,
        services: await launchServices(platform),
        get account() {
            return getAccount(phone.services);
        },
        signIn: async login => {
            await phone.services.signIn(login);
            await phone.account.sync.synchronize();
        },
        /** Applies `fault` to the routes that match `routePattern`, or to all. */
        injectFault: (fault, routePattern = /./) => {
            proxy.chooseFault = route => routePattern.test(route) && fault;
        },
        clearFault: () => phone.injectFault(undefined),
        restartApp: async () => {
            await stopServices(phone.services);
            phone.services = await launchServices(platform);
        },
        /** Sends both queues without their backoff, then syncs. */
        uploadAndSync: async () => {
            await phone.account.scheduler.sendUploads();
            await phone.account.sync.synchronize();
        },
        emitPosition: async fields => {
            platform.location.emitPosition(fields);
            await phone.account.tracker.updateTracking();
        },
        startVisit: customer => startVisit(phone.account, customer),
        placeOrder: (item, qty) => placeOrder(phone.account, item, qty),
    };
    await phone.signIn(user);
    return phone;
};

/** Resolves with a new executive, their phone, and `listOrders()` as the server holds them. */
export const startExecutive = async company => {
    const label = `executive-${++executiveCount}`;
    await createExecutives(company, { labels: [label], territory: company.territory });
    const user = await signInUser(company.server, getLogin(label));
    const listOrders = async () => (await user.api.get("/orders")).items.reverse();
    return { user, phone: await startPhone(user), listOrders };
};

/** Resolves once `isSatisfied()` holds for the state of the zustand `store`. */
export const waitForState = (store, isSatisfied) =>
    new Promise(resolve => {
        const checkState = () => isSatisfied(store.getState()) && resolve();
        store.subscribe(checkState);
        checkState();
    });

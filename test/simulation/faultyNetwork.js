import { setTimeout as sleep } from "node:timers/promises";
import { FAULTS, startFaultProxy } from "../helpers/faultProxy";

const REQUEST_FAULT_PROBABILITY = 0.2;
const REQUEST_FAULT_NAMES = [
    "lostRequest",
    "lostReply",
    "duplicate",
    "serverError",
    "gatewayErrorAfterCommit",
    "captivePortal",
    "rateLimit",
    "expiredToken",
];

const OUTAGE_PROBABILITY = 0.15;
const MAX_OUTAGE_STEP_COUNT = 12;
/** An outage applies one fault to every route that matches, over several of the user's steps. */
const OUTAGES = [
    { name: "offlinePeriod", routePattern: /./, fault: FAULTS.lostRequest },
    { name: "captivePortalPeriod", routePattern: /./, fault: FAULTS.captivePortal },
    ...[/sync/, /media/, /orders$/, /visits$/, /check-out/, /duty-sessions/].map(routePattern => ({
        name: "failingRoutePeriod",
        routePattern,
        fault: FAULTS.serverError,
    })),
];
const MAX_SERVER_KILL_DELAY_MS = 40;

/**
 * Starts one phone's connection to `server`. With `shouldKillServer`, the server is killed while
 * it handles this phone's first order.
 */
export const startFaultyNetwork = async ({ server, random, countEvent, shouldKillServer }) => {
    const proxy = await startFaultProxy(server.apiUrl);
    let isServerKillPending = shouldKillServer;
    let outage = null;
    let remainingOutageStepCount = 0;

    const killServerDuringRequest = async forward => {
        const reply = forward().catch(() => null);
        await Promise.race([reply, sleep(random.drawInteger(1, MAX_SERVER_KILL_DELAY_MS))]);
        server.killAndRestart();
        return null;
    };

    proxy.chooseFault = route => {
        if (remainingOutageStepCount > 0 && outage.routePattern.test(route)) {
            return outage.fault;
        }
        if (isServerKillPending && route === "POST /orders") {
            isServerKillPending = false;
            countEvent("serverKilled");
            return killServerDuringRequest;
        }
        if (random.drawBoolean(REQUEST_FAULT_PROBABILITY)) {
            const name = random.drawElement(REQUEST_FAULT_NAMES);
            countEvent(name);
            return FAULTS[name];
        }
        return undefined;
    };

    /** Called before each attempt at a step of the day. Starts, continues or ends an outage. */
    const advanceOutage = () => {
        if (remainingOutageStepCount > 0) {
            remainingOutageStepCount -= 1;
        } else if (random.drawBoolean(OUTAGE_PROBABILITY)) {
            outage = random.drawElement(OUTAGES);
            remainingOutageStepCount = random.drawInteger(1, MAX_OUTAGE_STEP_COUNT);
            countEvent(outage.name);
        }
    };

    return {
        url: proxy.url,
        advanceOutage,
        stopFaults: () => {
            proxy.chooseFault = () => undefined;
        },
        stop: () => {
            countEvent("requests", proxy.requests.length);
            proxy.stop();
        },
    };
};

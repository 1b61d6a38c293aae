import { createConnectivity } from "../device";
import { deviceSettings } from "./deviceSettings";

const SLOW_DELAY_MS = 3000;
const REFUSAL = {
    status: 503,
    headers: { "content-type": "application/json", "x-api-name": "beatbook" },
    body: JSON.stringify({ code: "unavailable", message: "preview networkMode=refusing" }),
};

const getNetworkMode = () => deviceSettings.getState().networkMode;
const getDelayMs = () => (getNetworkMode() === "slow" ? SLOW_DELAY_MS : 0);
const isReachable = () => ["online", "slow"].includes(getNetworkMode());

/** Applies the network mode to each request. axios sends every API call through this class. */
class SimulatedXmlHttpRequest extends XMLHttpRequest {
    #timer;

    send(body) {
        if (getNetworkMode() === "online") {
            super.send(body);
            return;
        }
        const actions = {
            slow: () => super.send(body),
            offline: () => this.#finishWithEvent("error"),
            refusing: () => this.#finishWithRefusal(),
        };
        this.#timer = setTimeout(actions[getNetworkMode()], getDelayMs());
    }

    abort() {
        clearTimeout(this.#timer);
        super.abort();
    }

    #finishWithEvent(type) {
        this.dispatchEvent(new ProgressEvent(type));
        this.dispatchEvent(new ProgressEvent("loadend"));
    }

    #finishWithRefusal() {
        const headerLines = Object.entries(REFUSAL.headers).map(header => header.join(": "));
        Object.defineProperties(this, {
            status: { value: REFUSAL.status },
            response: { value: REFUSAL.body },
            responseText: { value: REFUSAL.body },
            getAllResponseHeaders: { value: () => headerLines.join("\r\n") },
        });
        this.#finishWithEvent("load");
    }
}

export const installNetworkSimulation = () => {
    window.XMLHttpRequest = SimulatedXmlHttpRequest;
};

/** `fetch` under the network mode. */
export const fetchSimulatedResponse = async (url, options) => {
    if (getNetworkMode() === "offline") {
        throw new TypeError(`request to url=${url} failed: preview networkMode=offline`);
    }
    if (getNetworkMode() === "refusing") {
        return new Response(REFUSAL.body, REFUSAL);
    }
    await new Promise(resolve => setTimeout(resolve, getDelayMs()));
    return fetch(url, options);
};

export const createBrowserConnectivity = () => {
    const isConnected = () => navigator.onLine && getNetworkMode() !== "offline";
    const connectivity = createConnectivity(isConnected());
    const reportState = () => connectivity.setConnected(isConnected());

    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    deviceSettings.subscribe((settings, previous) => {
        if (settings.networkMode !== previous.networkMode) {
            reportState();
        }
    });
    return connectivity;
};

/** A browser cannot set WebSocket headers, so `accessToken` is sent as the first message. */
export const openSocket = ({ url, accessToken, onMessage, onClose }) => {
    if (!isReachable()) {
        const timer = setTimeout(onClose);
        return () => clearTimeout(timer);
    }

    const socket = new WebSocket(url);
    let isActive = true;

    const closeSocket = () => {
        isActive = false;
        unsubscribe();
        socket.close();
    };
    const reportClose = () => {
        if (isActive) {
            closeSocket();
            onClose();
        }
    };
    const unsubscribe = deviceSettings.subscribe(() => isReachable() || reportClose());

    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = ({ data }) => setTimeout(() => isActive && onMessage(data), getDelayMs());
    socket.onclose = reportClose;
    return closeSocket;
};

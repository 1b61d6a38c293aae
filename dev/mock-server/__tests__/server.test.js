import { once } from "node:events";

import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";
import { WebSocket } from "ws";

import document from "../../../server/openapi.json";
import { customers, items, logins, plans, users } from "../company";
import { SAMPLE_STRINGS, conformToSchema, findOperation, operations } from "../openapi";
import { routes, startMockServer } from "../server";

const SLOW_DELAY_MS = 60_000;
const RECORD_ID = SAMPLE_STRINGS.uuid;
const [executive, head] = users;
const ajv = addFormats(new Ajv({ strict: false }));

let server;

beforeEach(async () => {
    server = await startMockServer({ slowDelayMs: SLOW_DELAY_MS });
});

afterEach(() => server.stop());

const getSchemaErrors = (schema, value) => {
    ajv.validate({ ...schema, components: document.components }, value);
    return ajv.errors;
};

const sendRequest = (method, path, { body, user = executive, signal } = {}) =>
    fetch(server.url + path, {
        method,
        signal,
        headers: user ? { Authorization: `Bearer ${user.id}` } : {},
        body: body instanceof FormData ? body : JSON.stringify(body),
    });

const getJson = async (path, user) => (await sendRequest("GET", path, { user })).json();

/** Posts `fields`, completed with samples from the request schema of `path`. */
const postJson = (path, fields) =>
    sendRequest("POST", path, {
        body: conformToSchema(findOperation("POST", path).requestSchema, fields),
    });

const setMode = mode => sendRequest("POST", `/mock/mode/${mode}`);

const uploadPhoto = () => {
    const body = new FormData();
    body.append("id", RECORD_ID);
    body.append("file", new Blob(["photo bytes"], { type: "image/jpeg" }), "photo.jpg");
    return sendRequest("POST", "/media", { body });
};

const placeOrder = () =>
    postJson("/orders", { lines: [{ itemId: items[0].id, qty: 3, unitPrice: "120.50" }] });

const sendPing = () =>
    postJson("/pings", { pings: [{ lat: 12.97, lng: 77.59, at: new Date().toISOString() }] });

/** Stores one record of each kind that another route reads or updates, all with RECORD_ID. */
const storeRecords = async () => {
    await postJson("/duty-sessions", { startAt: new Date().toISOString() });
    await postJson("/visits", { customerId: customers[0].id, checkInAt: new Date().toISOString() });
    await postJson("/stop-skips", { stopId: plans[0].stops[0].id });
    await Promise.all([placeOrder(), sendPing(), postJson("/leave"), uploadPhoto()]);
};

describe("contract", () => {
    const FIELDS = {
        "POST /auth/login": logins[0],
        "POST /auth/refresh": { refreshToken: executive.id },
    };
    const jsonOperations = operations.filter(
        ({ contentType }) => contentType === "application/json",
    );

    test("every stateful route exists in openapi.json", () => {
        expect(operations.map(({ key }) => key)).toEqual(
            expect.arrayContaining(Object.keys(routes)),
        );
    });

    test.each(jsonOperations)("$method $path answers with a valid reply", async operation => {
        const { key, method, path, requestSchema, replySchema, status } = operation;
        const body = requestSchema && conformToSchema(requestSchema, FIELDS[key]);
        await storeRecords();

        const response = await (key === "POST /media"
            ? uploadPhoto()
            : sendRequest(method, path.replace(/{\w+}/g, RECORD_ID), { body }));

        expect(response.status).toBe(status);
        expect(getSchemaErrors(replySchema, await response.json())).toBeNull();
    });

    test("a protected route refuses a request without a token", async () => {
        const response = await sendRequest("GET", "/sync", { user: null });

        expect([response.status, (await response.json()).code]).toEqual([401, "invalid_token"]);
    });

    test("a wrong password is refused", async () => {
        const response = await postJson("/auth/login", {
            ...logins[0],
            password: "wrong-password",
        });

        expect((await response.json()).code).toBe("invalid_credentials");
    });
});

describe("memory", () => {
    test("an order sent twice is counted once at the next sync", async () => {
        await placeOrder();
        await placeOrder();

        const { summaries } = await getJson("/sync");

        expect(summaries).toMatchObject([{ orderCount: 1, orderValue: "361.50" }]);
    });

    test("an uploaded photo can be downloaded", async () => {
        const { url } = await (await uploadPhoto()).json();

        expect(await (await sendRequest("GET", url)).text()).toBe("photo bytes");
    });

    test("the head polls an executive's latest position", async () => {
        await storeRecords();

        const team = await getJson("/team/live", head);

        expect(team.members).toMatchObject([{ userId: executive.id, lat: 12.97, isStale: false }]);
        expect(getSchemaErrors(findOperation("GET", "/team/live").replySchema, team)).toBeNull();
    });

    test("the head's socket receives an executive's latest position", async () => {
        await storeRecords();
        const socket = new WebSocket(`${server.url}/team/live`);
        await once(socket, "open");

        socket.send(JSON.stringify({ accessToken: head.id }));
        const [message] = await once(socket, "message");

        expect(JSON.parse(message).members).toMatchObject([{ userId: executive.id, lat: 12.97 }]);
    });
});

describe("fault modes", () => {
    test("unreachable drops the connection", async () => {
        await setMode("unreachable");

        await expect(getJson("/health")).rejects.toThrow("fetch failed");
    });

    test("slow withholds the reply", async () => {
        await setMode("slow");

        const reply = sendRequest("GET", "/health", { signal: AbortSignal.timeout(100) });

        await expect(reply).rejects.toMatchObject({ name: "TimeoutError" });
    });

    test("refusing answers a write with 422", async () => {
        await setMode("refusing");

        expect((await placeOrder()).status).toBe(422);
    });

    test("normal ends a fault mode", async () => {
        await setMode("unreachable");
        await setMode("normal");

        expect((await placeOrder()).ok).toBe(true);
    });
});

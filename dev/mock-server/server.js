const { once } = require("node:events");
const http = require("node:http");
const { buffer: readBuffer } = require("node:stream/consumers");
const { setTimeout: sleep } = require("node:timers/promises");

const { authRoutes, findUserByToken } = require("./authRoutes");
const { liveRoutes } = require("./liveRoutes");
const { attachLiveSocket } = require("./liveSocket");
const { conformToSchema, findOperation } = require("./openapi");
const { ApiError, createState } = require("./state");
const { syncRoutes } = require("./syncRoutes");
const { writeRoutes } = require("./writeRoutes");

const HOST = "127.0.0.1";
const MODES = ["normal", "slow", "unreachable", "refusing"];
const MODE_PATH_PREFIX = "/mock/mode/";
const JSON_TYPE = "application/json";
const DEFAULT_SLOW_DELAY_MS = 4000;

const routes = { ...authRoutes, ...syncRoutes, ...writeRoutes, ...liveRoutes };

const createJsonReply = (status, value) => ({
    status,
    contentType: JSON_TYPE,
    content: JSON.stringify(value),
});

const createErrorReply = ({ status = 500, code = "internal_error", message }) =>
    createJsonReply(status, { code, message });

const readBody = async request => {
    const content = await readBuffer(request);
    const message = new Response(content, { headers: request.headers });
    if (request.headers["content-type"]?.startsWith("multipart/")) {
        return Object.fromEntries(await message.formData());
    }
    return content.length > 0 ? message.json() : {};
};

const createOperationReply = async ({ status, contentType, replySchema }, value) => {
    if (contentType === JSON_TYPE) {
        return createJsonReply(status, conformToSchema(replySchema, value));
    }
    const file = value ?? new Blob([], { type: contentType });
    return { status, contentType: file.type, content: Buffer.from(await file.arrayBuffer()) };
};

const handleApiRequest = async (request, state, mode) => {
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const operation = findOperation(request.method, pathname);
    if (!operation) {
        throw new ApiError(404, "not_found", `no route for ${request.method} ${pathname}`);
    }
    const user = findUserByToken(request.headers.authorization?.replace("Bearer ", ""));
    if (operation.isProtected && !user) {
        throw new ApiError(401, "invalid_token", "the bearer token is missing or unknown");
    }
    if (mode === "refusing" && operation.isProtected) {
        throw request.method === "GET"
            ? new ApiError(503, "unavailable", "mode=refusing refuses every read")
            : new ApiError(422, "validation_failed", "mode=refusing refuses every write");
    }
    const [, id] = operation.pattern.exec(pathname);
    const value = routes[operation.key]?.({ state, user, id, body: await readBody(request) });
    return createOperationReply(operation, value);
};

/** Listens on loopback. `POST /mock/mode/{mode}` selects one of MODES, in every mode. */
const startMockServer = async ({ port = 0, slowDelayMs = DEFAULT_SLOW_DELAY_MS } = {}) => {
    const state = createState();
    let mode = "normal";

    const setMode = async nextMode => {
        if (!MODES.includes(nextMode)) {
            throw new ApiError(422, "validation_failed", `mode must be one of ${MODES.join(", ")}`);
        }
        mode = nextMode;
        return createJsonReply(200, { mode });
    };

    /** Resolves with null to drop the connection. */
    const handleRequest = async request => {
        if (request.method === "POST" && request.url.startsWith(MODE_PATH_PREFIX)) {
            return setMode(request.url.slice(MODE_PATH_PREFIX.length));
        }
        if (mode === "slow") {
            await sleep(slowDelayMs, null, { ref: false });
        }
        return mode === "unreachable" ? null : handleApiRequest(request, state, mode);
    };

    const server = http.createServer(async (request, response) => {
        const reply = await handleRequest(request).catch(createErrorReply);
        if (!reply) {
            request.socket.destroy();
            return;
        }
        response.writeHead(reply.status, {
            "Content-Type": reply.contentType,
            "X-Api-Name": "beatbook",
        });
        response.end(reply.content);
    });
    const closeSockets = attachLiveSocket(server, state, () => mode === "normal");
    await once(server.listen(port, HOST), "listening");

    return {
        url: `http://${HOST}:${server.address().port}`,
        stop: async () => {
            closeSockets();
            server.closeAllConnections();
            await once(server.close(), "close");
        },
    };
};

module.exports = { MODES, MODE_PATH_PREFIX, routes, startMockServer };

import { once } from "node:events";
import { Agent, createServer, request as createRequest } from "node:http";
import { buffer as readBuffer } from "node:stream/consumers";

const API_HEADERS = { "content-type": "application/json", "x-api-name": "beatbook" };

const createErrorReply = (status, code) => ({
    status,
    headers: API_HEADERS,
    body: JSON.stringify({ code, message: `injected status=${status}` }),
});

const createPageReply = (status, title) => ({
    status,
    headers: { "content-type": "text/html" },
    body: `<html><title>${title}</title></html>`,
});

/**
 * A fault receives `forward(extraHeaders?)`, which sends the request to the server and resolves
 * with its reply. It resolves with the reply for the phone, or with null to drop the connection.
 */
export const FAULTS = {
    lostRequest: async () => null,
    lostReply: forward => forward().then(() => null),
    noReply: () => new Promise(() => {}),
    duplicate: async forward => (await Promise.all([forward(), forward()]))[1],
    serverError: async () => createErrorReply(500, "internal_error"),
    gatewayErrorAfterCommit: forward => forward().then(() => createPageReply(502, "Bad Gateway")),
    captivePortal: async () => createPageReply(200, "Sign in to Wi-Fi"),
    rateLimit: async () => createErrorReply(429, "too_many_attempts"),
    /** The server answers an unreadable access token as it answers an expired one. */
    expiredToken: forward => forward({ authorization: "Bearer expired" }),
};

/**
 * Starts an HTTP proxy on loopback in front of the test server at `apiUrl`. Its replaceable
 * `chooseFault(route)` returns a fault, or nothing, for a route such as "POST /orders".
 * `requests` lists each request's `{route, status}`.
 */
export const startFaultProxy = async apiUrl => {
    // The timeout is below uvicorn's 5 s, so that no idle connection is reused while it closes.
    const agent = new Agent({ keepAlive: true, timeout: 2000 });
    const proxy = { chooseFault: () => undefined, requests: [] };

    const forwardRequest = async ({ method, url, headers }, body, extraHeaders) => {
        const options = { method, agent, headers: { ...headers, ...extraHeaders } };
        const response = await new Promise((resolve, reject) =>
            createRequest(apiUrl + url, options, resolve)
                .on("error", reject)
                .end(body),
        );
        return {
            status: response.statusCode,
            headers: response.headers,
            body: await readBuffer(response),
        };
    };

    const produceReply = async request => {
        const body = await readBuffer(request);
        const call = { route: `${request.method} ${request.url.split("?")[0]}` };
        proxy.requests.push(call);
        const forward = extraHeaders => forwardRequest(request, body, extraHeaders);
        const fault = proxy.chooseFault(call.route);
        const reply = await (fault ? fault(forward) : forward());
        call.status = reply?.status;
        return reply;
    };

    const server = createServer(async (request, response) => {
        const reply = await produceReply(request).catch(() => null);
        if (reply === null) {
            request.socket.destroy();
        } else {
            response.writeHead(reply.status, reply.headers).end(reply.body);
        }
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    return Object.assign(proxy, {
        url: `http://127.0.0.1:${server.address().port}`,
        stop: () => {
            server.close();
            server.closeAllConnections();
            agent.destroy();
        },
    });
};

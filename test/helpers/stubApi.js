import { once } from "node:events";
import { createServer } from "node:http";
import { text as readText } from "node:stream/consumers";

/** A route's return value for an error reply. */
export const replyWithError = (status, code, fields) => ({
    errorStatus: status,
    code,
    message: code,
    fields,
});

/**
 * Starts an HTTP server on loopback that answers `routes`, a mutable table such as
 * `{"GET /orders": reply}`. A reply is a JSON value, or a function of `{body, query}` that returns
 * one. Any other route drops the connection, so that a write without a route stays queued.
 */
export const startStubApi = async routes => {
    const requests = [];
    const server = createServer(async (request, response) => {
        const url = new URL(request.url, "http://127.0.0.1");
        const route = `${request.method} ${url.pathname}`;
        const bodyText = await readText(request);
        const isJson = request.headers["content-type"] === "application/json";
        const call = {
            route,
            query: Object.fromEntries(url.searchParams),
            body: isJson ? JSON.parse(bodyText) : bodyText,
        };
        requests.push(call);
        if (routes[route] === undefined) {
            request.socket.destroy();
            return;
        }
        const reply = await (typeof routes[route] === "function"
            ? routes[route](call)
            : routes[route]);
        response.writeHead(reply.errorStatus ?? 200, {
            "content-type": "application/json",
            "x-api-name": "beatbook",
        });
        response.end(JSON.stringify(reply));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        routes,
        getRequests: route => requests.filter(call => call.route === route),
        stop: () => {
            server.closeAllConnections();
            server.close();
        },
    };
};

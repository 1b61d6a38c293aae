const { once } = require("node:events");
const { readFile } = require("node:fs/promises");
const http = require("node:http");
const net = require("node:net");
const path = require("node:path");
const { pipeline } = require("node:stream");
const { HOST } = require("../../support/processes");

const API_PREFIX = "/api";
const CONTENT_TYPES = {
    ".html": "text/html",
    ".js": "text/javascript",
    ".css": "text/css",
    ".svg": "image/svg+xml",
};

const getApiPath = request => request.url.slice(API_PREFIX.length);

const sendFile = async (directory, request, response) => {
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const filePath = path.join(directory, pathname === "/" ? "index.html" : pathname);
    try {
        const content = await readFile(filePath);
        const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
        response.writeHead(200, { "Content-Type": contentType }).end(content);
    } catch {
        response.writeHead(404).end();
    }
};

const forwardRequest = (apiUrl, request, response) => {
    const options = { method: request.method, headers: request.headers, agent: false };
    const apiRequest = http.request(apiUrl + getApiPath(request), options, reply => {
        response.writeHead(reply.statusCode, reply.headers);
        pipeline(reply, response, () => {});
    });
    apiRequest.on("error", () => response.destroy());
    request.pipe(apiRequest);
};

const forwardUpgrade = (apiUrl, request, socket) => {
    const apiSocket = net.connect(new URL(apiUrl).port, HOST);
    const headerLines = Object.entries(request.headers).map(header => header.join(": "));
    apiSocket.write([`GET ${getApiPath(request)} HTTP/1.1`, ...headerLines, "\r\n"].join("\r\n"));
    pipeline(socket, apiSocket, socket, () => {});
};

/**
 * Serves `directory` on a free port and forwards /api to `apiUrl`. Each test server needs one of
 * these, and Vite allows only one `vite preview` process per project.
 */
const startStaticServer = async ({ directory, apiUrl }) => {
    const server = http.createServer((request, response) =>
        request.url.startsWith(`${API_PREFIX}/`)
            ? forwardRequest(apiUrl, request, response)
            : sendFile(directory, request, response),
    );
    server.on("upgrade", (request, socket) => forwardUpgrade(apiUrl, request, socket));
    await once(server.listen(0, HOST), "listening");

    return {
        url: `http://${HOST}:${server.address().port}`,
        stop: () => server.close().closeAllConnections(),
    };
};

module.exports = { startStaticServer };

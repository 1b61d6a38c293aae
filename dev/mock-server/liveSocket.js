const { WebSocketServer } = require("ws");

const { findUserByToken } = require("./authRoutes");
const { getLiveTeam } = require("./liveRoutes");
const { conformToSchema, findOperation } = require("./openapi");

const LIVE_PATH = "/team/live";
const PUSH_INTERVAL_MS = 2000;

const readAccessToken = message => {
    try {
        return JSON.parse(message).accessToken;
    } catch {
        return null;
    }
};

/** Pushes the live team while `isAvailable()`. Returns a function that closes every socket. */
const attachLiveSocket = (server, state, isAvailable) => {
    const { replySchema } = findOperation("GET", LIVE_PATH);
    const socketServer = new WebSocketServer({ server, path: LIVE_PATH });

    const startPushing = (socket, accessToken) => {
        const user = findUserByToken(accessToken);
        const pushTeam = () =>
            user && isAvailable()
                ? socket.send(
                      JSON.stringify(conformToSchema(replySchema, getLiveTeam({ state, user }))),
                  )
                : socket.close();
        const interval = setInterval(pushTeam, PUSH_INTERVAL_MS);
        socket.once("close", () => clearInterval(interval));
        pushTeam();
    };

    socketServer.on("connection", (socket, { headers }) => {
        socket.on("error", () => socket.terminate());
        if (headers.authorization) {
            startPushing(socket, headers.authorization.replace("Bearer ", ""));
        } else {
            socket.once("message", message => startPushing(socket, readAccessToken(message)));
        }
    });
    return () => socketServer.clients.forEach(socket => socket.terminate());
};

module.exports = { attachLiveSocket };

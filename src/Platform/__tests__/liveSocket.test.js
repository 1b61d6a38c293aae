import { liveSocket } from "../liveSocket";

const SOCKET_URL = "wss://beatbook.example.com/team/live";

const openSocket = () => {
    const socket = { close: jest.fn(() => socket.onclose?.()) };
    global.WebSocket = jest.fn(() => socket);
    const callbacks = { onMessage: jest.fn(), onClose: jest.fn() };
    const close = liveSocket.openSocket({ url: SOCKET_URL, accessToken: "token", ...callbacks });
    return { socket, close, ...callbacks };
};

test("openSocket sends the token in a header, not in the URL", () => {
    openSocket();

    expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, null, {
        headers: { Authorization: "Bearer token" },
    });
});

test("onMessage receives the text of a message", () => {
    const { socket, onMessage } = openSocket();

    socket.onmessage({ data: "{}" });

    expect(onMessage).toHaveBeenCalledWith("{}");
});

test("onClose is called when the connection drops", () => {
    const { socket, onClose } = openSocket();

    socket.onclose();

    expect(onClose).toHaveBeenCalled();
});

test("closing the socket does not call onClose", () => {
    const { socket, close, onClose } = openSocket();

    close();

    expect(socket.close).toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
});

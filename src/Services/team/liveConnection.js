import { computeBackoffMs } from "../../Domain/backoff";

/**
 * Keeps a socket to `path` open, and returns the function that closes it. `renewAccess` runs before
 * each reconnection: the server closes a socket whose token has expired, and only an HTTP request
 * renews that token.
 */
export const openLiveConnection = ({ account, path, renewAccess, onMessage, onClose }) => {
    const { api, platform } = account;
    const url = platform.config.apiUrl.replace(/^http/, "ws") + path;
    let isStopped = false;
    let failureCount = 0;
    let reconnectTimer;
    let closeSocket;

    const receiveMessage = text => {
        failureCount = 0;
        onMessage(JSON.parse(text));
    };

    const scheduleReconnection = () => {
        failureCount += 1;
        onClose();
        reconnectTimer = setTimeout(
            () => renewAccess().then(connectSocket),
            computeBackoffMs(failureCount),
        );
    };

    const connectSocket = async () => {
        const accessToken = await api.getAccessToken().catch(() => null);
        if (isStopped) {
            return;
        }
        if (accessToken === null) {
            scheduleReconnection();
            return;
        }
        closeSocket = platform.liveSocket.openSocket({
            url,
            accessToken,
            onMessage: receiveMessage,
            onClose: scheduleReconnection,
        });
    };

    connectSocket();
    return () => {
        isStopped = true;
        clearTimeout(reconnectTimer);
        closeSocket?.();
    };
};

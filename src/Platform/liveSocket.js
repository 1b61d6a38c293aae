export const liveSocket = {
    /** Calls `onClose` when the server or the network ends the connection, not when the caller does. */
    openSocket({ url, accessToken, onMessage, onClose }) {
        const socket = new WebSocket(url, null, {
            headers: { Authorization: `Bearer ${accessToken}` },
        });
        socket.onmessage = event => onMessage(event.data);
        // React Native follows every error event with a close event.
        socket.onclose = () => onClose();

        return () => {
            socket.onmessage = null;
            socket.onclose = null;
            socket.close();
        };
    },
};

import { SAMPLE_PHOTO_URI } from "./samplePhoto";

/** Returns an async method that appends its argument to `calls`. */
const createRecorder = calls => async argument => {
    calls.push(argument);
};

/** Like NetInfo, it reports the current state to each new subscriber asynchronously. */
export const createConnectivity = (isInitiallyConnected = true) => {
    const listeners = new Set();
    let isConnected = isInitiallyConnected;

    return {
        subscribe: listener => {
            listeners.add(listener);
            Promise.resolve().then(() => listeners.has(listener) && listener(isConnected));
            return () => {
                listeners.delete(listener);
            };
        },
        setConnected: value => {
            isConnected = value;
            [...listeners].forEach(listener => listener(value));
        },
    };
};

export const createBackgroundTask = () => {
    const task = {
        isRunning: false,
        notification: null,
        start: async notification => {
            task.notification = task.isRunning ? task.notification : notification;
            task.isRunning = true;
        },
        replaceNotification: async notification => {
            task.notification = notification;
            return task.isRunning;
        },
        stop: async () => {
            task.isRunning = false;
        },
    };
    return task;
};

export const createBattery = () => {
    const battery = {
        levelPercent: 80,
        isOptimized: false,
        getLevelPercent: async () => battery.levelPercent,
        isOptimizationEnabled: async () => battery.isOptimized,
        openOptimizationSettings: async () => {
            battery.isOptimized = false;
        },
    };
    return battery;
};

export const createNotifications = () => {
    const shown = [];
    const scheduled = new Map();
    return {
        shown,
        scheduled,
        showNotification: createRecorder(shown),
        scheduleNotification: async (content, timestamp) => {
            scheduled.set(content.id, { ...content, timestamp });
        },
        cancelNotification: async id => {
            scheduled.delete(id);
        },
    };
};

export const createShareSheet = () => {
    const shares = [];
    return { shares, shareFile: createRecorder(shares), shareText: createRecorder(shares) };
};

export const createExternalApps = () => ({ callPhone: async () => {}, openMap: async () => {} });

/** Returns `photos`, up to the limit. An empty array stands for a cancelled pick. */
export const createGallery = () => {
    const gallery = {
        photos: [{ uri: SAMPLE_PHOTO_URI }],
        pickPhotos: async limit => gallery.photos.slice(0, limit),
    };
    return gallery;
};

/** Returns `document`, which is `{uri, name}`, or null for a cancelled pick. */
export const createDocumentPicker = () => {
    const picker = { document: null, pickDocument: async () => picker.document };
    return picker;
};

/** Returns the source unchanged and reports `sizeBytes` for it. */
export const createImageResizer = () => {
    const resizer = {
        sizeBytes: 200_000,
        resizeImage: async uri => ({ uri, sizeBytes: resizer.sizeBytes }),
    };
    return resizer;
};

/** Connects to nothing. A test drives `sockets[index].onMessage` and `onClose` itself. */
export const createLiveSocket = () => {
    const sockets = [];
    return {
        sockets,
        openSocket: options => {
            const socket = { ...options, isOpen: true };
            sockets.push(socket);
            return () => {
                socket.isOpen = false;
            };
        },
    };
};

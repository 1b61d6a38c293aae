/** The centre of the demo company's first beat, in Bengaluru. */
export const DEFAULT_POSITION = { lat: 12.9279, lng: 77.5838 };

/** Delivers a position or an error to the watchers only when a control handle is called. */
export const createLocation = () => {
    const watchers = new Set();
    let isEnabled = true;

    const emitError = error => [...watchers].forEach(watcher => watcher.onError(error));

    return {
        watchPosition: (onPosition, onError) => {
            const watcher = { onPosition, onError };
            watchers.add(watcher);
            return () => {
                watchers.delete(watcher);
            };
        },
        isLocationEnabled: async () => isEnabled,

        emitPosition: overrides => {
            const position = {
                ...DEFAULT_POSITION,
                accuracyM: 10,
                timestamp: Date.now(),
                mocked: false,
                ...overrides,
            };
            [...watchers].forEach(watcher => watcher.onPosition(position));
        },
        emitError,
        setEnabled: value => {
            isEnabled = value;
            if (!value) {
                emitError(new Error("location services are disabled"));
            }
        },
        getWatcherCount: () => watchers.size,
    };
};

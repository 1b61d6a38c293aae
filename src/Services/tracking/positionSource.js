import { createStore } from "zustand/vanilla";
import { POSITION_TIMEOUT_MS, SECOND_MS } from "../../Config/constants";

const MAX_FRESH_AGE_MS = 20 * SECOND_MS;
const MAX_ACCURACY_M = 100;

export const isFresh = position =>
    position !== null && Math.abs(Date.now() - position.timestamp) <= MAX_FRESH_AGE_MS;

const isFreshAndAccurate = position => isFresh(position) && position.accuracyM <= MAX_ACCURACY_M;

/**
 * Shares the platform's one position watcher among listeners, and runs it only while there is one.
 * `store` holds the latest `position`.
 */
export const createPositionSource = location => {
    const store = createStore(() => ({ position: null }));
    const listeners = new Set();
    let stopWatching = null;

    const publishPosition = position => {
        store.setState({ position });
        listeners.forEach(listener => listener.onPosition(position));
    };

    const publishError = () => listeners.forEach(listener => listener.onError?.());

    const updateWatcher = () => {
        stopWatching?.();
        stopWatching =
            listeners.size > 0 ? location.watchPosition(publishPosition, publishError) : null;
    };

    /**
     * `listener` is `{onPosition, onError?}`. `shouldReplaceWatcher` also restarts a watcher that
     * other listeners have kept open. Returns an unsubscribe function.
     */
    const subscribe = (listener, { shouldReplaceWatcher = false } = {}) => {
        listeners.add(listener);
        if (listeners.size === 1 || shouldReplaceWatcher) {
            updateWatcher();
        }
        return () => {
            if (listeners.delete(listener) && listeners.size === 0) {
                updateWatcher();
                store.setState({ position: null });
            }
        };
    };

    /**
     * Resolves with a fresh, accurate position. After POSITION_TIMEOUT_MS it resolves with a fresh
     * but inaccurate one, or else with null.
     */
    const findPosition = async () => {
        if (isFreshAndAccurate(store.getState().position)) {
            return store.getState().position;
        }
        let timer, unsubscribe;
        await new Promise(resolve => {
            timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
            unsubscribe = subscribe({
                onPosition: position => isFreshAndAccurate(position) && resolve(),
            });
        });
        const { position } = store.getState();
        clearTimeout(timer);
        unsubscribe();
        return isFresh(position) ? position : null;
    };

    return { store, subscribe, findPosition };
};

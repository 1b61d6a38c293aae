import { v4 as createId } from "uuid";
import { createStore } from "zustand/vanilla";
import { getNowIso } from "../../Domain/dates";
import { shouldRecordPing } from "../../Domain/pingSampling";
import { createSerialExecutor } from "../storage/serialExecutor";

const IDLE_STATE = { session: null, lastPing: null, isLocationOff: false, error: null };

/**
 * Records pings for the session that `getActiveSession()` returns, and for no other time.
 * `onPosition()` is called for each position, because timers can stall in the background.
 * `store` holds the tracked `session`, its `lastPing`, `isLocationOff` and the last `error`.
 */
export const createTracker = ({
    platform,
    backgroundWork,
    positionSource,
    uploadQueue,
    pingQueue,
    getActiveSession,
    onPosition,
}) => {
    const { battery, location, permissions } = platform;
    const store = createStore(() => IDLE_STATE);
    const runSerially = createSerialExecutor();
    let unsubscribe = null;
    let isStopped = false;

    /** Runs `task` after earlier ones. A failure is shown in the store, and the next call retries. */
    const runTask = task => runSerially(task).catch(error => store.setState({ error }));

    const recordPosition = async position => {
        const { session, lastPing } = store.getState();
        const isInSession =
            session !== null &&
            session.id === getActiveSession()?.id &&
            position.timestamp >= Date.parse(session.startAt);
        if (!isInSession || !shouldRecordPing(lastPing, position)) {
            return;
        }
        const { lat, lng, accuracyM, timestamp, mocked } = position;
        await pingQueue.enqueue({
            id: createId(),
            sessionId: session.id,
            lat,
            lng,
            accuracyM,
            at: new Date(timestamp).toISOString(),
            battery: await battery.getLevelPercent().catch(() => null),
            mocked,
        });
        store.setState({ lastPing: position, error: null });
    };

    const positionListener = {
        onPosition: position => {
            runTask(() => recordPosition(position));
            onPosition();
        },
        onError: () => updateTracking(),
    };

    const startWatching = async () => {
        unsubscribe ??= positionSource.subscribe(positionListener, { shouldReplaceWatcher: true });
        await backgroundWork.startDutyTask();
    };

    const stopWatching = () => {
        unsubscribe?.();
        unsubscribe = null;
    };

    const reportLocationStatus = async (session, isLocationOff) => {
        await uploadQueue.enqueue({
            kind: "locationStatus",
            recordId: createId(),
            body: { sessionId: session.id, isLocationOff, at: getNowIso() },
            dependsOn: [session.id],
        });
        store.setState({ isLocationOff, lastPing: null });
    };

    const applyDutyState = async () => {
        const session = isStopped ? null : getActiveSession();
        const trackedSession = store.getState().session;
        if (trackedSession !== null && trackedSession.id !== session?.id) {
            stopWatching();
            await backgroundWork.endDutyTask(trackedSession);
            store.setState(IDLE_STATE);
        }
        if (session === null) {
            await (isStopped ? backgroundWork.stop() : backgroundWork.checkUploads());
            return;
        }
        store.setState({ session });
        const isLocationOff =
            (await permissions.getStatus("location")) !== "granted" ||
            !(await location.isLocationEnabled());
        if (isLocationOff !== store.getState().isLocationOff) {
            await reportLocationStatus(session, isLocationOff);
        }
        // A watcher that exists while location is off never delivers again, so it is replaced.
        await (isLocationOff ? stopWatching() : startWatching());
    };

    /** Starts or stops tracking to match the duty session, the permission and the GPS switch. */
    const updateTracking = () => runTask(applyDutyState);

    /** Replaces the position watcher, and records its first position. */
    const restartTracking = () =>
        runTask(() => {
            stopWatching();
            store.setState({ lastPing: null });
            return applyDutyState();
        });

    const stop = () => {
        isStopped = true;
        return updateTracking();
    };

    return { store, updateTracking, restartTracking, stop };
};

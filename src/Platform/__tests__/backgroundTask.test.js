import { AppRegistry, NativeModules, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { createBackgroundTask } from "../backgroundTask";

// Only the native module is replaced, so these tests also run the library's patched JavaScript.
jest.mock("react-native-background-actions", () => {
    require("react-native").NativeModules.RNBackgroundActions = {
        start: jest.fn(async () => {}),
        stop: jest.fn(async () => {}),
        updateNotification: jest.fn(async () => {}),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    };
    return jest.requireActual("react-native-background-actions");
});

const NOTIFICATION = { title: "On duty", description: "Recording your route" };
const NEW_NOTIFICATION = { title: "Sending", description: "Your day has ended" };
const nativeModule = NativeModules.RNBackgroundActions;
const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

const createRegisteredTask = ({ isTracking = false, ready = Promise.resolve() } = {}) => {
    const backgroundTask = createBackgroundTask();
    backgroundTask.registerHeadlessTask({ ready, isTracking: () => isTracking });
    return backgroundTask;
};

/** Runs the registered task as Android's service does. The returned mock is called when it ends. */
const runService = async () => {
    const onFinish = jest.fn();
    const [, taskProvider] = registerTask.mock.lastCall;
    taskProvider()().then(onFinish);
    await flushPromises();
    return onFinish;
};

beforeEach(() => jest.clearAllMocks());

test("start requests a location service with the app's notification icon", async () => {
    await createRegisteredTask().start(NOTIFICATION);

    expect(nativeModule.start.mock.lastCall[0]).toMatchObject({
        taskTitle: "On duty",
        taskDesc: "Recording your route",
        taskIcon: { name: "ic_notification", type: "drawable" },
        foregroundServiceType: ["location"],
    });
});

test("the service runs the one task that was registered at launch", async () => {
    await createRegisteredTask().start(NOTIFICATION);

    const registeredNames = registerTask.mock.calls.map(([taskName]) => taskName);
    expect(registeredNames).toEqual([nativeModule.start.mock.lastCall[0].taskName]);
});

test("overlapping calls to start request one service", async () => {
    const backgroundTask = createRegisteredTask();

    await Promise.all([backgroundTask.start(NOTIFICATION), backgroundTask.start(NOTIFICATION)]);

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test("start can be retried after a failure", async () => {
    const backgroundTask = createRegisteredTask();
    nativeModule.start.mockRejectedValueOnce(new Error("not allowed"));
    await expect(backgroundTask.start(NOTIFICATION)).rejects.toThrow("not allowed");

    await backgroundTask.start(NOTIFICATION);

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test("start repeats a request after which Android started no service", async () => {
    const backgroundTask = createRegisteredTask();
    await backgroundTask.start(NOTIFICATION);
    const oneMinuteLater = Date.now() + 60_000;
    jest.spyOn(Date, "now").mockReturnValueOnce(oneMinuteLater);

    await backgroundTask.start(NOTIFICATION);

    expect(nativeModule.start).toHaveBeenCalledTimes(Platform.select({ android: 2, ios: 1 }));
});

test("start after stop requests a new service", async () => {
    const backgroundTask = createRegisteredTask();
    await backgroundTask.start(NOTIFICATION);
    await runService();
    await backgroundTask.stop();

    await backgroundTask.start(NOTIFICATION);

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
});

test("a started task stays pending", async () => {
    await createRegisteredTask().start(NOTIFICATION);

    expect(await runService()).not.toHaveBeenCalled();
});

test("replaceNotification changes the text of a running Android service", async () => {
    const backgroundTask = createRegisteredTask();
    await backgroundTask.start(NOTIFICATION);
    await runService();

    await backgroundTask.replaceNotification(NEW_NOTIFICATION);

    const titles = nativeModule.updateNotification.mock.calls.map(([{ taskTitle }]) => taskTitle);
    expect(titles).toEqual(Platform.select({ android: ["Sending"], ios: [] }));
});

test("replaceNotification posts nothing when no service has started", async () => {
    const backgroundTask = createRegisteredTask();
    await backgroundTask.start(NOTIFICATION);

    expect(await backgroundTask.replaceNotification(NEW_NOTIFICATION)).toBe(false);
    expect(nativeModule.updateNotification).not.toHaveBeenCalled();
});

describe("after process death", () => {
    // A new process has no record of the library's earlier start().
    beforeEach(() => BackgroundService.stop());

    test("replaceNotification reports that it cannot update the redelivered service", async () => {
        const backgroundTask = createRegisteredTask({ isTracking: true });
        await runService();

        expect(await backgroundTask.replaceNotification(NEW_NOTIFICATION)).toBe(false);
    });

    test("the task ends at once when duty is over", async () => {
        createRegisteredTask({ isTracking: false });

        expect(await runService()).toHaveBeenCalled();
    });

    test("the task ends when the services fail to start", async () => {
        createRegisteredTask({ ready: Promise.reject(new Error("storage unavailable")) });

        expect(await runService()).toHaveBeenCalled();
    });

    test("the task stays pending during duty", async () => {
        createRegisteredTask({ isTracking: true });

        expect(await runService()).not.toHaveBeenCalled();
    });

    test("start reuses the redelivered service", async () => {
        const backgroundTask = createRegisteredTask({ isTracking: true });
        await runService();

        await backgroundTask.start(NOTIFICATION);

        expect(nativeModule.start).not.toHaveBeenCalled();
    });

    test("stop ends the redelivered task", async () => {
        const backgroundTask = createRegisteredTask({ isTracking: true });
        const onFinish = await runService();

        await backgroundTask.stop();
        await flushPromises();

        expect(onFinish).toHaveBeenCalled();
    });
});

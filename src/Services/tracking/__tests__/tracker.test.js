import { signInToStub } from "../../../../test/helpers/signInToStub";

let account, platform;

const emitPosition = async fields => {
    platform.location.emitPosition(fields);
    await account.tracker.updateTracking();
};

const getPings = () => account.pingQueue.getEntries().map(({ ping }) => ping);

beforeEach(async () => {
    ({ account, platform } = await signInToStub());
    await account.duty.startDay();
});

test("a position from before the session is not recorded", async () => {
    await emitPosition({ timestamp: Date.now() - 600_000 });

    expect(getPings()).toEqual([]);
});

test("a ping is recorded when the battery level cannot be read", async () => {
    jest.spyOn(platform.battery, "getLevelPercent").mockRejectedValue(new Error("unavailable"));

    await emitPosition();

    expect(getPings()).toMatchObject([{ battery: null }]);
});

test("the watcher is replaced when location returns, even while a screen keeps it open", async () => {
    account.positionSource.subscribe({ onPosition: jest.fn() });
    platform.location.setEnabled(false);
    await account.tracker.updateTracking();
    const watchPosition = jest.spyOn(platform.location, "watchPosition");

    platform.location.setEnabled(true);
    await account.tracker.updateTracking();

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(platform.location.getWatcherCount()).toBe(1);
});

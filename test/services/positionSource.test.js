import { createLocation } from "../../dev/fakes/location";
import { POSITION_TIMEOUT_MS } from "../../src/Config/constants";
import { createPositionSource } from "../../src/Services/tracking/positionSource";

let location, positionSource;

beforeEach(() => {
    jest.useFakeTimers();
    location = createLocation();
    positionSource = createPositionSource(location);
});
afterEach(() => jest.useRealTimers());

test("listeners share one watcher, which ends with the last of them", () => {
    const [unsubscribeFirst, unsubscribeSecond] = [1, 2].map(() =>
        positionSource.subscribe({ onPosition: jest.fn() }),
    );

    unsubscribeFirst();
    expect(location.getWatcherCount()).toBe(1);
    unsubscribeSecond();
    expect(location.getWatcherCount()).toBe(0);
});

test("findPosition waits for an accurate position", async () => {
    const position = positionSource.findPosition();

    location.emitPosition({ accuracyM: 500 });
    await jest.advanceTimersByTimeAsync(1000);
    location.emitPosition({ accuracyM: 20 });

    expect(await position).toMatchObject({ accuracyM: 20 });
    expect(location.getWatcherCount()).toBe(0);
});

test("findPosition accepts an inaccurate position at its timeout", async () => {
    const position = positionSource.findPosition();

    location.emitPosition({ accuracyM: 500 });
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await position).toMatchObject({ accuracyM: 500 });
});

test("findPosition never returns an old position", async () => {
    const position = positionSource.findPosition();

    location.emitPosition({ timestamp: Date.now() - 60_000 });
    await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

    expect(await position).toBeNull();
});

import NetInfo from "@react-native-community/netinfo";
import { connectivity } from "../connectivity";

jest.mock("@react-native-community/netinfo", () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

test("NetInfo probes no third-party address", () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
});

test.each([
    [true, true],
    [false, false],
    [null, true],
])("subscribe reports isConnected=%p as %p", (isConnected, expected) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

    expect(listener).toHaveBeenCalledWith(expected);
});

test("subscribe returns the function that unsubscribes", () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValue(unsubscribe);

    expect(connectivity.subscribe(jest.fn())).toBe(unsubscribe);
});

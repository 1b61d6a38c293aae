import { screen } from "@testing-library/react-native";
import { focusManager } from "@tanstack/react-query";
import { setAppState } from "../../../test/helpers/deviceEvents";
import { renderApp } from "../../../test/helpers/renderApp";

beforeEach(() => setAppState("active"));

test("queries stop polling in the background", async () => {
    await renderApp({ route: "TrackingStatus" });
    await screen.findByText("You're off duty");

    await setAppState("background");

    expect(focusManager.isFocused()).toBe(false);
});

test("the new outlet form releases GPS in the background", async () => {
    const { platform } = await renderApp({ route: "NewOutlet" });
    await screen.findByText("Finding your position");
    expect(platform.location.getWatcherCount()).toBe(1);

    await setAppState("background");

    expect(platform.location.getWatcherCount()).toBe(0);
});

import notifee from "@notifee/react-native";
import { getBatteryLevel } from "react-native-device-info";
import { battery } from "../battery";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("react-native-device-info", () => ({ getBatteryLevel: jest.fn() }));

test.each([
    [0, 0],
    [0.569999, 57],
    [1, 100],
    [-1, null],
])("getLevelPercent maps %p to %p", async (level, expected) => {
    getBatteryLevel.mockResolvedValue(level);

    expect(await battery.getLevelPercent()).toBe(expected);
});

test("isOptimizationEnabled reports the system setting", async () => {
    notifee.isBatteryOptimizationEnabled.mockResolvedValue(true);

    expect(await battery.isOptimizationEnabled()).toBe(true);
});

test("openOptimizationSettings opens the system page", async () => {
    await battery.openOptimizationSettings();

    expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
});

import notifee from "@notifee/react-native";
import { getBatteryLevel } from "react-native-device-info";

export const battery = {
    async getLevelPercent() {
        // The level is a fraction from 0 to 1, or -1 when it is unknown.
        const level = await getBatteryLevel();
        return level < 0 ? null : Math.round(level * 100);
    },

    isOptimizationEnabled: () => notifee.isBatteryOptimizationEnabled(),

    openOptimizationSettings: () => notifee.openBatteryOptimizationSettings(),
};

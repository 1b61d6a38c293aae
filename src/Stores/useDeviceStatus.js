import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { SECOND_MS } from "../Config/constants";
import { usePlatform } from "./PlatformContext";

const readDeviceStatus = async ({ permissions, location, battery }) => ({
    location: await permissions.getStatus("location"),
    backgroundLocation: await permissions.getStatus("backgroundLocation"),
    notifications: await permissions.getStatus("notifications"),
    isLocationEnabled: await location.isLocationEnabled(),
    isBatteryOptimized: await battery.isOptimizationEnabled(),
});

/** Returns a query of the phone's settings. It polls, because the system reports no changes. */
export const useDeviceStatus = () => {
    const platform = usePlatform();
    return useQuery({
        queryKey: ["deviceStatus"],
        queryFn: () => readDeviceStatus(platform),
        refetchInterval: 2 * SECOND_MS,
        subscribed: useIsFocused(),
    });
};

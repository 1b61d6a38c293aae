import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { usePlatform } from "../../Stores/PlatformContext";

/** `isRefused` is true once the user has refused the camera, until they allow it in Settings. */
const useCameraPermission = () => {
    const { permissions } = usePlatform();
    const [isRefused, setIsRefused] = useState(false);

    useEffect(() => {
        const refreshStatus = async () => {
            const status = await permissions.getStatus("camera");
            // "denied" is also the status before the first prompt, so it decides nothing.
            if (status !== "denied") {
                setIsRefused(status === "blocked");
            }
        };
        refreshStatus();
        const subscription = AppState.addEventListener("change", refreshStatus);
        return () => subscription.remove();
    }, [permissions]);

    const requestPermission = async () => {
        const isGranted = (await permissions.request("camera")) === "granted";
        setIsRefused(!isGranted);
        return isGranted;
    };

    return { isRefused, requestPermission };
};

export default useCameraPermission;

import Config from "react-native-config";
import { getVersion } from "react-native-device-info";

const readApiUrl = () => {
    const apiUrl = (Config.API_URL ?? "").replace(/\/+$/, "");
    const allowedSchemes = __DEV__ ? ["http://", "https://"] : ["https://"];
    if (!allowedSchemes.some(scheme => apiUrl.startsWith(scheme))) {
        throw new Error(
            `API_URL in .env must start with ${allowedSchemes.join(" or ")}, got "${apiUrl}"`,
        );
    }
    return apiUrl;
};

export const readConfig = () => ({ apiUrl: readApiUrl(), appVersion: getVersion() });

export const hasMapsKey = () => Boolean(Config.GOOGLE_MAPS_API_KEY);

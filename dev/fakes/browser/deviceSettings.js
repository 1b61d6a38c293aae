import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { DEFAULT_POSITION } from "../location";
import { PERMISSION_NAMES } from "../permissions";

const DEFAULT_SETTINGS = {
    position: DEFAULT_POSITION,
    isLocationEnabled: true,
    permissions: Object.fromEntries(PERMISSION_NAMES.map(name => [name, "denied"])),
    networkMode: "online",
    hasMapsKey: true,
};

/** The state of the simulated phone. It survives a reload and is separate for each tab. */
export const deviceSettings = createStore(
    persist(() => DEFAULT_SETTINGS, {
        name: "deviceSettings",
        storage: createJSONStorage(() => sessionStorage),
    }),
);

export const setPermissionStatus = (name, status) =>
    deviceSettings.setState(({ permissions }) => ({
        permissions: { ...permissions, [name]: status },
    }));

/** Makes `AppState` report "active", as it does when the user returns from system settings. */
export const simulateAppResume = () => document.dispatchEvent(new Event("visibilitychange"));

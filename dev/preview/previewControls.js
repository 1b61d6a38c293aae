import { hasCoordinates } from "../../src/Domain/geo";
import {
    deviceSettings,
    setPermissionStatus,
    simulateAppResume,
} from "../fakes/browser/deviceSettings";
import { replayGpx, setPosition, stopMovement, walkNorth } from "./movement";

/** The actions of the control panel. Playwright calls the same ones through `window.preview`. */
export const createPreviewControls = services => {
    const getAccount = () => services.authStore.getState().account;

    return {
        services,
        setPosition,
        walkNorth,
        replayGpx,
        stopMovement,
        simulateAppResume,

        switchUser: async login => {
            await services.signOut();
            await services.signIn(login);
        },
        moveToCustomer: nameOrId => {
            const { customers = [] } = getAccount().cache.store.getState().collections;
            const customer = customers.find(({ id, name }) => [id, name].includes(nameOrId));
            if (!hasCoordinates(customer)) {
                throw new Error(`no cached customer with a pin matches nameOrId=${nameOrId}`);
            }
            setPosition(customer);
        },
        setPermission: (name, status) => {
            setPermissionStatus(name, status);
            simulateAppResume();
        },
        setLocationEnabled: isLocationEnabled => {
            deviceSettings.setState({ isLocationEnabled });
            simulateAppResume();
        },
        setNetworkMode: networkMode => deviceSettings.setState({ networkMode }),
        // On a phone the key is fixed at build time, so the app has to start again.
        setMapsKeyPresent: hasMapsKey => {
            deviceSettings.setState({ hasMapsKey });
            window.location.reload();
        },

        hasSynced: () => Boolean(getAccount()?.cache.store.getState().syncedAt),
        getShares: () => services.platform.shareSheet.shares,
        getNotifications: () => services.platform.notifications.shown,
    };
};

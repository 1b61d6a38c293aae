import { createAuthentication } from "./auth/authentication";

/**
 * Creates the app's services on `platform` and starts restoring the signed-in user. They live
 * outside React, so tracking and uploads continue with no screen mounted.
 */
export const createServices = platform => {
    const { store: authStore, ...authentication } = createAuthentication(platform);
    return {
        ...authentication,
        platform,
        authStore,
        ready: authentication.restoreAccount(),
        isTracking: () => Boolean(authStore.getState().account?.getActiveSession()),
    };
};

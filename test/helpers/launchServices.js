import { createServices } from "../../src/Services/createServices";

const runningServices = new Set();

/** Ends the app's timers and requests without signing out, as the end of its process does. */
export const stopServices = async services => {
    const { account } = services.authStore.getState();
    runningServices.delete(services);
    account?.api.cancelRequests();
    await account?.scheduler.stop();
};

export const stopAllServices = () => Promise.all([...runningServices].map(stopServices));

/** Launches the app's services on `platform`, and resolves once the stored account is open. */
export const launchServices = async platform => {
    const services = createServices(platform);
    runningServices.add(services);
    await services.ready;
    return services;
};

export const getAccount = services => services.authStore.getState().account;

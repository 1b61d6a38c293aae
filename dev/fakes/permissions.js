export const PERMISSION_NAMES = ["location", "backgroundLocation", "notifications", "camera"];

/**
 * Every permission starts as "granted". A request for a "denied" permission is granted, unless
 * `setRequestResult` has named another answer. Any other status is left as it is.
 */
export const createPermissions = () => {
    const statuses = Object.fromEntries(PERMISSION_NAMES.map(name => [name, "granted"]));
    const requestResults = {};

    return {
        getStatus: async name => statuses[name],
        request: async name => {
            if (statuses[name] === "denied") {
                statuses[name] = requestResults[name] ?? "granted";
            }
            return statuses[name];
        },
        openAppSettings: async () => {},
        openLocationSettings: async () => {},

        setStatus: (name, status) => {
            statuses[name] = status;
        },
        setRequestResult: (name, status) => {
            requestResults[name] = status;
        },
    };
};

/** In the order of asking: Android ignores a background request before the foreground one. */
export const PERMISSIONS = [
    {
        name: "location",
        icon: "map-pin",
        title: "Precise location",
        subtitle: "Confirms that you're at the shop",
    },
    {
        name: "backgroundLocation",
        icon: "navigation",
        title: "Location all the time",
        subtitle: "Records your route with the screen off",
    },
    {
        name: "notifications",
        icon: "bell",
        title: "Notifications",
        subtitle: "Duty status and leave decisions",
    },
];

/** Asks for each permission in turn. Resolves with whether the user refused one, which ends it. */
export const requestMissingPermissions = async permissions => {
    for (const { name } of PERMISSIONS) {
        const isGranted =
            (await permissions.getStatus(name)) === "granted" ||
            (await permissions.request(name)) === "granted";
        if (!isGranted) {
            return true;
        }
    }
    return false;
};

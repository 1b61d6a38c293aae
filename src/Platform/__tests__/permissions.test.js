import { Linking, Platform } from "react-native";
import * as Library from "react-native-permissions";
import { permissions } from "../permissions";

jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));

const { ANDROID, IOS } = Library.PERMISSIONS;

const setApiLevel = apiLevel => jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

/** Sets the library's replies for precise and approximate location on either platform. */
const setLocationResults = (precise, approximate) => {
    Library.checkMultiple.mockResolvedValue({
        [ANDROID.ACCESS_FINE_LOCATION]: precise,
        [ANDROID.ACCESS_COARSE_LOCATION]: approximate,
    });
    Library.check.mockResolvedValue(approximate);
    Library.checkLocationAccuracy.mockImplementation(async () => {
        if (approximate !== "granted") {
            throw new Error("cannot_check_location_accuracy");
        }
        return precise === "granted" ? "full" : "reduced";
    });
};

const getRequestedPermissions = () =>
    [...Library.request.mock.calls, ...Library.requestMultiple.mock.calls].flat(2);

beforeEach(() => {
    jest.clearAllMocks();
    setApiLevel(35);
    setLocationResults("granted", "granted");
});

test.each([
    ["granted", "granted", "granted"],
    ["denied", "granted", "approximate"],
    ["denied", "denied", "denied"],
    ["blocked", "blocked", "blocked"],
])("location with precise=%s and approximate=%s is %s", async (precise, approximate, expected) => {
    setLocationResults(precise, approximate);

    expect(await permissions.getStatus("location")).toBe(expected);
});

test.each([
    [
        "location",
        {
            android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
            ios: [IOS.LOCATION_WHEN_IN_USE],
        },
    ],
    [
        "backgroundLocation",
        { android: [ANDROID.ACCESS_BACKGROUND_LOCATION], ios: [IOS.LOCATION_ALWAYS] },
    ],
    ["camera", { android: [ANDROID.CAMERA], ios: [IOS.CAMERA] }],
])("request(%p) asks for nothing else", async (name, expected) => {
    await permissions.request(name);

    expect(getRequestedPermissions()).toEqual(Platform.select(expected));
});

test("request('notifications') returns the user's answer", async () => {
    Library.requestNotifications.mockResolvedValue({ status: "blocked" });

    expect(await permissions.request("notifications")).toBe("blocked");
});

test("an unavailable camera is blocked", async () => {
    Library.check.mockResolvedValue("unavailable");

    expect(await permissions.getStatus("camera")).toBe("blocked");
});

test("openLocationSettings opens the closest settings page", async () => {
    await permissions.openLocationSettings();

    const [openPage, page] = Platform.select({
        android: [Linking.sendIntent, "android.settings.LOCATION_SOURCE_SETTINGS"],
        ios: [Library.openSettings, "application"],
    });
    expect(openPage).toHaveBeenCalledWith(page);
});

if (Platform.OS === "android") {
    test("background location is the foreground permission below Android 10", async () => {
        setApiLevel(28);

        await permissions.getStatus("backgroundLocation");

        expect(Library.check).toHaveBeenCalledWith(ANDROID.ACCESS_FINE_LOCATION);
    });

    test.each([
        [32, "blocked"],
        [33, "denied"],
    ])("disabled notifications at API level %d are %s", async (apiLevel, expected) => {
        setApiLevel(apiLevel);
        Library.checkNotifications.mockResolvedValue({ status: "denied" });

        expect(await permissions.getStatus("notifications")).toBe(expected);
    });
}

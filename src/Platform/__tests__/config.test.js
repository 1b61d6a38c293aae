import Config from "react-native-config";
import { hasMapsKey, readConfig } from "../config";

jest.mock("react-native-config", () => ({}));
jest.mock("react-native-device-info", () => ({ getVersion: () => "1.2.3" }));

afterEach(() => jest.restoreAllMocks());

test("readConfig removes the trailing slash of API_URL", () => {
    Config.API_URL = "https://beatbook.example.com/";

    expect(readConfig()).toEqual({ apiUrl: "https://beatbook.example.com", appVersion: "1.2.3" });
});

test("readConfig accepts http in a debug build", () => {
    Config.API_URL = "http://localhost:8000";

    expect(readConfig().apiUrl).toBe("http://localhost:8000");
});

test("readConfig refuses http in a release build", () => {
    jest.replaceProperty(global, "__DEV__", false);
    Config.API_URL = "http://beatbook.example.com";

    expect(readConfig).toThrow('must start with https://, got "http://beatbook.example.com"');
});

test("readConfig names the setting when API_URL is missing", () => {
    Config.API_URL = undefined;

    expect(readConfig).toThrow("API_URL in .env");
});

test.each([
    [undefined, false],
    ["", false],
    ["key", true],
])("hasMapsKey with GOOGLE_MAPS_API_KEY=%p is %p", (key, expected) => {
    Config.GOOGLE_MAPS_API_KEY = key;

    expect(hasMapsKey()).toBe(expected);
});

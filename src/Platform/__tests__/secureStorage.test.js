import * as Keychain from "react-native-keychain";
import { secureStorage } from "../secureStorage";

jest.mock("react-native-keychain", () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly" },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: "KeystoreAESGCM_NoAuth" },
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
}));

test("setSecret keeps the secret on this device and readable while it is locked", async () => {
    await secureStorage.setSecret("refreshToken", "secret");

    expect(Keychain.setGenericPassword).toHaveBeenCalledWith("refreshToken", "secret", {
        service: "refreshToken",
        accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
        storage: "KeystoreAESGCM_NoAuth",
    });
});

test("setSecret rejects when the keychain stores nothing", async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(secureStorage.setSecret("refreshToken", "secret")).rejects.toThrow(
        "stored nothing",
    );
});

test.each([
    [{ password: "secret" }, "secret"],
    [false, null],
])("getSecret maps %p to %p", async (credentials, expected) => {
    Keychain.getGenericPassword.mockResolvedValue(credentials);

    expect(await secureStorage.getSecret("refreshToken")).toBe(expected);
});

test("getSecret rejects on a read error instead of reporting an absent secret", async () => {
    Keychain.getGenericPassword.mockRejectedValue(new Error("keystore unavailable"));

    await expect(secureStorage.getSecret("refreshToken")).rejects.toThrow("keystore unavailable");
});

test("removeSecret resets only the named service", async () => {
    await secureStorage.removeSecret("refreshToken");

    expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: "refreshToken" });
});

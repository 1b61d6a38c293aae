import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from "react-native-keychain";

// Uploads continue while the phone is locked, so a read must need no unlock and no biometrics.
const WRITE_OPTIONS = {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const secureStorage = {
    /** Resolves to null only when the secret is absent. A read error rejects. */
    async getSecret(name) {
        const credentials = await getGenericPassword({ service: name });
        return credentials ? credentials.password : null;
    },

    async setSecret(name, value) {
        const result = await setGenericPassword(name, value, { ...WRITE_OPTIONS, service: name });
        if (result === false) {
            throw new Error(`setGenericPassword stored nothing: service=${name}`);
        }
    },

    async removeSecret(name) {
        await resetGenericPassword({ service: name });
    },
};

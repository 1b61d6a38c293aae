import { createStore } from "zustand/vanilla";
import { getRefreshTokenName } from "../../Api/accessTokens";
import { createHttpClient } from "../../Api/httpClient";
import { SECOND_MS } from "../../Config/constants";
import { createJsonStorage } from "../storage/jsonStorage";
import { createSerialExecutor } from "../storage/serialExecutor";
import { ensureStorageFormat } from "../storage/storageFormat";
import { closeAccount, openAccount } from "./account";
import { clearUserData, countStoredUploads } from "./userStorage";

const PROFILE_KEY = "signedInProfile";
const LAST_USER_KEY = "lastUser";
const FINAL_UPLOAD_TIMEOUT_MS = 5 * SECOND_MS;

const waitWithTimeout = (promise, timeoutMs) =>
    new Promise(resolve => {
        const timer = setTimeout(resolve, timeoutMs);
        promise.finally(() => {
            clearTimeout(timer);
            resolve();
        });
    });

const matchesIdentifier = (user, identifier) =>
    [user.employeeCode, user.email].some(
        value => value?.toLowerCase() === identifier.trim().toLowerCase(),
    );

/**
 * Signs users in and out. `store` holds:
 * - `status`: "RESTORING", "RESTORE_FAILED" (with `error`), "SIGNED_OUT" or "SIGNED_IN"
 * - `account`, while signed in
 * - `signOutNotice`: `{code, unsentCount}`, after the server has ended the user's access
 */
export const createAuthentication = platform => {
    const { keyValueStorage, secureStorage } = platform;
    const appStorage = createJsonStorage(keyValueStorage, "app/");
    const httpClient = createHttpClient({ apiUrl: platform.config.apiUrl });
    const store = createStore(() => ({ status: "RESTORING", account: null, signOutNotice: null }));
    const runSerially = createSerialExecutor();

    /** Offline, the refresh token is only deleted from the phone, and expires on the server. */
    const revokeRefreshToken = async userId => {
        const refreshToken = await secureStorage.getSecret(getRefreshTokenName(userId));
        httpClient.post("/auth/logout", { refreshToken }).catch(() => {});
    };

    const removeAccount = async (account, revocationCode) => {
        const userId = account.records.getProfile().user.id;
        await appStorage.removeMany([PROFILE_KEY]);
        if (!revocationCode) {
            // Any earlier, the end of the process would leave a signed-in user with a dead token.
            await revokeRefreshToken(userId).catch(() => {});
        }
        const unsentCount = await countStoredUploads(keyValueStorage, userId);
        const signOutNotice = revocationCode ? { code: revocationCode, unsentCount } : null;
        store.setState({ status: "SIGNED_OUT", account: null, signOutNotice });
        await closeAccount(account);
        await clearUserData(platform, userId);
    };

    /** Completes a sign-out that the end of the process or a storage error has interrupted. */
    const clearLastUserData = async () => {
        const lastUser = await appStorage.read(LAST_USER_KEY);
        if (lastUser !== null) {
            await clearUserData(platform, lastUser.id);
        }
    };

    const revokeAccount = (account, code) =>
        runSerially(async () => {
            if (store.getState().account === account) {
                // Access has ended even if storage is full; the server then closes the day at 23:59.
                await account.duty.endDay().catch(() => {});
                await removeAccount(account, code);
            }
        });

    const startAccount = async (profile, accessToken) => {
        const account = await openAccount({
            platform,
            profile,
            accessToken,
            onAccessRevoked: code => revokeAccount(account, code),
        });
        await account.tracker.updateTracking();
        store.setState({ status: "SIGNED_IN", account, signOutNotice: null });
        account.scheduler.start();
    };

    /** Opens the account that was signed in when the app last ran, without the network. */
    const restoreAccount = () =>
        runSerially(async () => {
            try {
                await ensureStorageFormat(appStorage);
                const profile = await appStorage.read(PROFILE_KEY);
                if (profile) {
                    await startAccount(profile);
                } else {
                    store.setState({ status: "SIGNED_OUT" });
                    // The next sign-in repeats this, and reports a failure.
                    await clearLastUserData().catch(() => {});
                }
            } catch (error) {
                store.setState({ status: "RESTORE_FAILED", error });
            }
        });

    /** Adds `unsentCount` to the error for a disabled account that last used this phone. */
    const requestLogin = async (identifier, password) => {
        try {
            return await httpClient.post("/auth/login", { identifier, password });
        } catch (error) {
            const lastUser = error.code === "disabled" && (await appStorage.read(LAST_USER_KEY));
            if (lastUser && matchesIdentifier(lastUser, identifier)) {
                error.unsentCount = await countStoredUploads(keyValueStorage, lastUser.id);
            }
            throw error;
        }
    };

    const signIn = ({ identifier, password }) =>
        runSerially(async () => {
            if (store.getState().account !== null) {
                return;
            }
            store.setState({ signOutNotice: null });
            const { accessToken, refreshToken, ...profile } = await requestLogin(
                identifier,
                password,
            );
            const { id, employeeCode, email } = profile.user;
            await clearLastUserData();
            await secureStorage.setSecret(getRefreshTokenName(id), refreshToken);
            await appStorage.writeMany({
                [PROFILE_KEY]: profile,
                [LAST_USER_KEY]: { id, employeeCode, email },
            });
            await startAccount(profile, accessToken);
        });

    /** Ends duty, gives the uploads a few seconds, and keeps what is unsent for the next sign-in. */
    const signOut = () =>
        runSerially(async () => {
            const { account } = store.getState();
            if (account === null) {
                return;
            }
            await account.duty.endDay();
            await waitWithTimeout(account.scheduler.sendUploads(), FINAL_UPLOAD_TIMEOUT_MS);
            await removeAccount(account);
        });

    return { store, restoreAccount, signIn, signOut };
};

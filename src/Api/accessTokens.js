import { ApiError, isRefusal } from "./errors";

export const getRefreshTokenName = userId => `refreshToken.${userId}`;

const createRefreshError = message => new ApiError(401, { code: "invalid_refresh_token", message });

/** Holds one user's access token in memory, and renews it with the stored refresh token. */
export const createAccessTokens = ({ httpClient, secureStorage, userId, initialAccessToken }) => {
    const secretName = getRefreshTokenName(userId);
    let accessToken = initialAccessToken;
    let pendingRefresh = null;

    const requestTokens = async () => {
        const refreshToken = await secureStorage.getSecret(secretName);
        if (refreshToken === null) {
            throw createRefreshError(`no refresh token is stored for user_id=${userId}`);
        }
        const tokens = await httpClient.post("/auth/refresh", { refreshToken }).catch(error => {
            // Passed on unchanged, this refusal would fail the queued write that awaits the token.
            throw isRefusal(error) ? createRefreshError(error.message) : error;
        });
        accessToken = tokens.accessToken;
        await secureStorage.setSecret(secretName, tokens.refreshToken);
        return accessToken;
    };

    /** Concurrent callers share one refresh request. */
    const refreshAccessToken = () => {
        pendingRefresh ??= requestTokens().finally(() => {
            pendingRefresh = null;
        });
        return pendingRefresh;
    };

    const getAccessToken = async () => accessToken ?? refreshAccessToken();

    return { getAccessToken, refreshAccessToken };
};

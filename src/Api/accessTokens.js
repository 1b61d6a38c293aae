import { ApiError } from "./errors";

export const getRefreshTokenName = userId => `refreshToken.${userId}`;

/** Holds one user's access token in memory, and renews it with the stored refresh token. */
export const createAccessTokens = ({ httpClient, secureStorage, userId, initialAccessToken }) => {
    const secretName = getRefreshTokenName(userId);
    let accessToken = initialAccessToken;
    let pendingRefresh = null;

    const requestTokens = async () => {
        const refreshToken = await secureStorage.getSecret(secretName);
        if (refreshToken === null) {
            throw new ApiError(401, {
                code: "invalid_refresh_token",
                message: `no refresh token is stored for user_id=${userId}`,
            });
        }
        const tokens = await httpClient.post("/auth/refresh", { refreshToken });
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

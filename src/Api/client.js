import { MINUTE_MS, SECOND_MS } from "../Config/constants";
import { createAccessTokens } from "./accessTokens";
import { ApiError, NetworkError } from "./errors";
import { createHttpClient, hasApiHeader } from "./httpClient";

const HEALTH_TIMEOUT_MS = 3 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const SIGN_OUT_CODES = ["invalid_refresh_token", "disabled"];
const DOWNLOAD_ERROR_CODES = { 401: "invalid_token", 403: "forbidden", 404: "not_found" };

/**
 * Creates the API client of one signed-in user. Every method resolves with the reply's body.
 * `onAccessRevoked(code)` is called when the server refuses the refresh token or the account.
 */
export const createApiClient = ({
    platform,
    userId,
    initialAccessToken,
    onReachabilityChange,
    onAccessRevoked,
}) => {
    const { config, fileSystem, secureStorage } = platform;
    const abortController = new AbortController();
    const httpClient = createHttpClient({
        apiUrl: config.apiUrl,
        signal: abortController.signal,
        onReachabilityChange,
    });
    const tokens = createAccessTokens({ httpClient, secureStorage, userId, initialAccessToken });

    /** Calls `send(headers)` with the bearer header, and once more after refreshing on a 401. */
    const sendAuthorized = async send => {
        const sendWithToken = accessToken => send({ Authorization: `Bearer ${accessToken}` });
        try {
            return await sendWithToken(await tokens.getAccessToken()).catch(async error => {
                if (error.status !== 401) {
                    throw error;
                }
                return sendWithToken(await tokens.refreshAccessToken());
            });
        } catch (error) {
            if (SIGN_OUT_CODES.includes(error.code)) {
                onAccessRevoked(error.code);
            }
            throw error;
        }
    };

    const sendRequest = options =>
        sendAuthorized(headers => httpClient.request({ ...options, headers }));

    /** Posts the stored `file` ({area, name, mimeType}) and the text `fields` as multipart. */
    const uploadFile = async (url, { file, fields = {}, ...options }) => {
        const data = new FormData();
        Object.entries(fields).forEach(([name, value]) => data.append(name, value));
        data.append("file", await fileSystem.createUploadPart(file));
        return sendRequest({ method: "post", url, data, timeout: UPLOAD_TIMEOUT_MS, ...options });
    };

    /** Saves the reply to `GET path` as the file `{area, name}`. */
    const downloadFile = (path, { area, name }) =>
        sendAuthorized(async headers => {
            const reply = await fileSystem
                .downloadFile({ url: config.apiUrl + path, headers, area, name })
                .catch(cause => {
                    throw new NetworkError(`download of ${path} failed`, { cause });
                });
            const message = `download of ${path} answered status=${reply.statusCode}`;
            // A download cannot be aborted, so one that outlasts the sign-out deletes its own file.
            if (!hasApiHeader(reply.headers) || abortController.signal.aborted) {
                await fileSystem.removeFile(area, name);
                throw new NetworkError(message);
            }
            if (reply.statusCode !== 200) {
                const code = DOWNLOAD_ERROR_CODES[reply.statusCode] ?? "download_failed";
                throw new ApiError(reply.statusCode, { code, message });
            }
        });

    /** Resolves with `{status, serverTime}`, or with null when the API does not answer promptly. */
    const fetchHealth = () =>
        httpClient.get("/health", { timeout: HEALTH_TIMEOUT_MS }).catch(() => null);

    return {
        get: (url, params, options) => sendRequest({ method: "get", url, params, ...options }),
        post: (url, data) => sendRequest({ method: "post", url, data }),
        put: (url, data) => sendRequest({ method: "put", url, data }),
        patch: (url, data) => sendRequest({ method: "patch", url, data }),
        delete: (url, params) => sendRequest({ method: "delete", url, params }),
        uploadFile,
        downloadFile,
        fetchHealth,
        getAccessToken: tokens.getAccessToken,
        cancelRequests: () => abortController.abort(),
    };
};

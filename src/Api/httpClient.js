import axios from "axios";
import { SECOND_MS } from "../Config/constants";
import { getNowIso } from "../Domain/dates";
import { ApiError, NetworkError } from "./errors";

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** A captive portal or a proxy can answer with any status and body, but not with this header. */
export const hasApiHeader = headers => headers["x-api-name"] === "beatbook";

const isApiReply = response =>
    hasApiHeader(response.headers) && typeof response.data === "object" && response.data !== null;

/**
 * Creates an axios instance that resolves with the JSON body of a 2xx reply from the API, and
 * otherwise rejects with an `ApiError` or a `NetworkError`.
 * `onReachabilityChange` receives whether the API answered each request.
 */
export const createHttpClient = ({ apiUrl, signal, onReachabilityChange = () => {} }) => {
    const httpClient = axios.create({
        baseURL: apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        signal,
    });

    httpClient.interceptors.request.use(config => {
        config.headers.set("X-Client-Time", getNowIso());
        return config;
    });

    const readReply = response => {
        const { status, data, config } = response;
        onReachabilityChange(isApiReply(response));
        if (!isApiReply(response)) {
            throw new NetworkError(`reply to ${config.url} with status=${status} is not the API's`);
        }
        if (status >= 400) {
            throw new ApiError(status, data);
        }
        return data;
    };

    const rejectWithNetworkError = error => {
        onReachabilityChange(false);
        throw new NetworkError(`request failed: ${error.message}`, { cause: error });
    };

    httpClient.interceptors.response.use(readReply, rejectWithNetworkError);
    return httpClient;
};

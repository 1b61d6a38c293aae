/** An error whose stable snake_case `code` selects the wording that the user sees. */
export class AppError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.code = code;
    }
}

/** The API answered with an error of its own. */
export class ApiError extends AppError {
    constructor(status, { code, message, fields }) {
        super(code, message);
        this.status = status;
        this.fields = fields;
    }
}

/** No reply of the API's own arrived: a network failure, a timeout or another host's page. */
export class NetworkError extends AppError {
    constructor(message, options) {
        super("network_error", message, options);
    }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true when the API rejected the request itself, so that resending it cannot succeed. */
export const isRefusal = error =>
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    error.code !== "disabled";

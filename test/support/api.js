/**
 * Returns `get`, `post`, `put`, `patch` and `delete`, each `(path, body?)`, which resolve to the
 * JSON reply. A status other than 2xx rejects with an error that has `status` and `code`.
 */
const createApiClient = (apiUrl, accessToken) => {
    const createMethod = method => async (path, body) => {
        const isJson = body !== undefined && !(body instanceof FormData);
        const response = await fetch(apiUrl + path, {
            method,
            headers: {
                ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
                ...(isJson && { "Content-Type": "application/json" }),
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const reply = await response.json();
        if (!response.ok) {
            const message = `${method} ${path} answered ${response.status}: ${JSON.stringify(reply)}`;
            throw Object.assign(new Error(message), { status: response.status, code: reply.code });
        }
        return reply;
    };

    return {
        accessToken,
        get: createMethod("GET"),
        post: createMethod("POST"),
        put: createMethod("PUT"),
        patch: createMethod("PATCH"),
        delete: createMethod("DELETE"),
    };
};

/** Returns the user's record with `identifier`, `password`, `server` and a signed-in `api`. */
const signInUser = async (server, { identifier, password }) => {
    const { accessToken, user } = await createApiClient(server.apiUrl).post("/auth/login", {
        identifier,
        password,
    });
    return {
        ...user,
        identifier,
        password,
        server,
        api: createApiClient(server.apiUrl, accessToken),
    };
};

module.exports = { signInUser };

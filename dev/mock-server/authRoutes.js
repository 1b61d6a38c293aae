const { company, logins, users } = require("./company");
const { ApiError } = require("./state");

// A token is the user's ID, so a restart of the mock server signs nobody out.
const createTokens = user => ({ accessToken: user.id, refreshToken: user.id });

const findUserByToken = token => users.find(user => user.id === token);

const authRoutes = {
    "GET /health": () => ({ serverTime: new Date().toISOString() }),

    "POST /auth/login": ({ body }) => {
        const identifier = body.identifier.trim().toUpperCase();
        const index = logins.findIndex(
            login => login.identifier === identifier && login.password === body.password,
        );
        if (index < 0) {
            throw new ApiError(401, "invalid_credentials", "identifier or password is wrong");
        }
        return { ...createTokens(users[index]), user: users[index], company };
    },

    "POST /auth/refresh": ({ body }) => {
        const user = findUserByToken(body.refreshToken);
        if (!user) {
            throw new ApiError(401, "invalid_refresh_token", "refreshToken is unknown");
        }
        return createTokens(user);
    },
};

module.exports = { authRoutes, findUserByToken };

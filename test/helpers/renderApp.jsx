import { act, render } from "@testing-library/react-native";
import App from "../../src/App";
import { signInToStub } from "./signInToStub";

/**
 * Renders the whole app, signed in, with `route` open above Home. `prepare(account)` runs before
 * the first render. The other options and the result are those of `signInToStub`.
 */
export const renderApp = async ({ route, params, prepare, ...options } = {}) => {
    const context = await signInToStub(options);
    await prepare?.(context.account);
    const routes = [{ name: "Home" }, ...(route ? [{ name: route, params }] : [])];
    render(<App services={context.services} initialState={{ routes }} />);
    // Flushes the state updates of effects that await an already resolved promise.
    await act(async () => {});
    return context;
};

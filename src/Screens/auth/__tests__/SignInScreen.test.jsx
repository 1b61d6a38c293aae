import { fireEvent, render, screen } from "@testing-library/react-native";
import { launchWithStub } from "../../../../test/helpers/signInToStub";
import { replyWithError } from "../../../../test/helpers/stubApi";
import App from "../../../App";

const submitSignIn = async loginReply => {
    const { services } = await launchWithStub({ routes: { "POST /auth/login": loginReply } });
    render(<App services={services} />);
    fireEvent.changeText(screen.getByLabelText("Employee ID or e-mail"), "SE1");
    fireEvent.changeText(screen.getByLabelText("Password"), "password");
    fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
};

test.each([
    ["wrong credentials", replyWithError(401, "invalid_credentials"), /password isn't right/],
    ["a disabled account", replyWithError(403, "disabled"), /Account disabled/],
    ["too many attempts", replyWithError(429, "too_many_attempts"), /Wait a few minutes/],
    ["no network", undefined, /No network/],
])("sign-in names the cause for %s", async (_cause, loginReply, expectedText) => {
    await submitSignIn(loginReply);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

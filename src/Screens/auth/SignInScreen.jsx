import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import TextField from "../../Components/TextField";
import { getErrorMessage } from "../../Config/errorMessages";
import { formatCount } from "../../Config/formatters";
import { SIGN_IN_SCHEMA } from "../../Domain/forms/accountForms";
import { useServices } from "../../Stores/ServicesContext";
import BrandFrame from "./BrandFrame";

const SIGN_IN_MESSAGES = { network_error: "No network. Connect to the internet to sign in." };

const describeProblem = problem => {
    const message = getErrorMessage(problem, SIGN_IN_MESSAGES);
    return problem.unsentCount > 0
        ? `${message} ${formatCount(problem.unsentCount, "unsent item")} on this phone will upload once you are signed in again.`
        : message;
};

const SignInScreen = () => {
    const { authStore, signIn } = useServices();
    const signOutNotice = useStore(authStore, state => state.signOutNotice);
    const [signInError, setSignInError] = useState(null);
    const { control, handleSubmit, formState, setFocus } = useForm({
        resolver: zodResolver(SIGN_IN_SCHEMA),
        defaultValues: { identifier: "", password: "" },
    });
    const problem = signInError ?? signOutNotice;

    const submitCredentials = handleSubmit(credentials => {
        setSignInError(null);
        return signIn(credentials).catch(setSignInError);
    });

    return (
        <BrandFrame>
            <AppText role="heading" variant="title">
                Welcome back
            </AppText>
            {problem && <Banner tone="error" message={describeProblem(problem)} />}
            <TextField
                control={control}
                name="identifier"
                label="Employee ID or e-mail"
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="username"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus("password")}
            />
            <TextField
                isPassword
                control={control}
                name="password"
                label="Password"
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={submitCredentials}
            />
            <Button label="Sign in" isBusy={formState.isSubmitting} onPress={submitCredentials} />
            <AppText variant="caption" color="textSecondary" align="center">
                Your company issues your login. If you have forgotten your password, ask your
                administrator.
            </AppText>
        </BrandFrame>
    );
};

export default SignInScreen;

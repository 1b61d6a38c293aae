import { QueryClientProvider } from "@tanstack/react-query";
import { useStore } from "zustand";
import LaunchScreen from "../Screens/auth/LaunchScreen";
import SignInScreen from "../Screens/auth/SignInScreen";
import { AccountContext, useServices } from "../Stores/ServicesContext";
import AccountNavigator from "./AccountNavigator";

const RootNavigator = ({ initialState }) => {
    const { status, account, error } = useStore(useServices().authStore);

    if (status === "SIGNED_OUT") {
        return <SignInScreen />;
    }
    if (status !== "SIGNED_IN") {
        return <LaunchScreen error={status === "RESTORE_FAILED" ? error : null} />;
    }
    return (
        <AccountContext value={account}>
            <QueryClientProvider client={account.queryClient}>
                <AccountNavigator initialState={initialState} />
            </QueryClientProvider>
        </AccountContext>
    );
};

export default RootNavigator;

import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { isAllowed } from "../Config/roles";
import { colors } from "../Config/theme";
import { useAccount } from "../Stores/ServicesContext";
import { useProfile } from "../Stores/useRecords";
import { ROUTES } from "./routeTable";

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

/** The screens that the signed-in user's role allows. Props go to `NavigationContainer`. */
const AccountNavigator = containerProps => {
    const { scheduler } = useAccount();
    const { user } = useProfile();

    useEffect(() => {
        const subscription = AppState.addEventListener("change", appState => {
            // React Query detects no focus on a phone, and would poll all day in the background.
            focusManager.setFocused(appState !== "background");
            if (appState === "active") {
                scheduler.refresh();
            }
        });
        return () => {
            subscription.remove();
            focusManager.setFocused(undefined);
        };
    }, [scheduler]);

    return (
        <NavigationContainer theme={THEME} {...containerProps}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {ROUTES.filter(route => isAllowed(user, route)).map(({ name, component }) => (
                    <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default AccountNavigator;

import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribeToAppState = listener => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
};

/** On duty the app keeps running in the background, where a screen must not use the network. */
export const useIsInForeground = () =>
    useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");

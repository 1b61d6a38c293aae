import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a Google address. The app judges reachability by its own requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
    /** Reports an unknown state (`isConnected: null`) as connected, so that requests are tried. */
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

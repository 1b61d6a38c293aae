import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import OverlayProvider from "./Components/OverlayProvider";
import RootNavigator from "./Routes/RootNavigator";
import CrashBoundary from "./Screens/auth/CrashBoundary";
import { PlatformContext } from "./Stores/PlatformContext";
import { ServicesContext } from "./Stores/ServicesContext";

/** `initialState` is an optional React Navigation state to open instead of Home. */
const App = ({ services, initialState }) => (
    <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <ServicesContext value={services}>
                <PlatformContext value={services.platform}>
                    <CrashBoundary>
                        <OverlayProvider>
                            <RootNavigator initialState={initialState} />
                        </OverlayProvider>
                    </CrashBoundary>
                </PlatformContext>
            </ServicesContext>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;

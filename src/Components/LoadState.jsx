import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../Config/errorMessages";
import { spacing } from "../Config/theme";
import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

/** Takes the place of content that is missing: its skeleton, or `error` with Retry. */
const LoadState = ({ error, onRetry, skeleton = "list", isPadded = false }) => (
    <View style={[styles.container, isPadded && styles.padded]}>
        {error ? (
            <ErrorState
                title="Couldn't load this"
                icon={error.code === "network_error" ? "wifi-off" : undefined}
                message={getErrorMessage(error)}
                onRetry={onRetry}
            />
        ) : (
            <Skeleton variant={skeleton} />
        )}
    </View>
);

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    padded: { padding: spacing.lg },
});

export default LoadState;

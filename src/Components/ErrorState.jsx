import { View } from "react-native";
import EmptyState from "./EmptyState";

const ErrorState = ({
    title = "Couldn't load this",
    message,
    icon = "alert-circle",
    onRetry,
    isCompact,
}) => (
    <View role="alert">
        <EmptyState
            icon={icon}
            tone="error"
            title={title}
            message={message}
            isCompact={isCompact}
            action={
                onRetry && {
                    label: "Retry",
                    icon: "refresh-cw",
                    variant: "outline",
                    onPress: onRetry,
                }
            }
        />
    </View>
);

export default ErrorState;

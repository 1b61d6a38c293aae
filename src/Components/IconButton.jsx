import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, sizes } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";
import useAsyncAction from "./useAsyncAction";

const IconButton = ({
    icon,
    label,
    onPress,
    color = "textSecondary",
    size = "medium",
    isDisabled,
    style,
}) => {
    const [runAction, isRunning] = useAsyncAction(onPress);

    return (
        <Touchable
            label={label}
            aria-busy={isRunning}
            isDisabled={isDisabled}
            onPress={runAction}
            style={[styles.button, style]}
        >
            {isRunning ? (
                <ActivityIndicator aria-hidden color={colors[color] ?? color} />
            ) : (
                <Icon name={icon} size={size} color={color} />
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default IconButton;

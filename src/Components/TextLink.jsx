import { StyleSheet } from "react-native";
import { sizes } from "../Config/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";
import useAsyncAction from "./useAsyncAction";

const TEXT_HEIGHT = 20;

/** An inline action with a full-size touch target that occupies only one text line of the layout. */
const TextLink = ({ label, accessibilityLabel, onPress, color = "primary" }) => {
    const [runAction, isRunning] = useAsyncAction(onPress);

    return (
        <Touchable
            label={accessibilityLabel}
            isDisabled={isRunning}
            onPress={runAction}
            style={styles.link}
        >
            <AppText variant="bodyMedium" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    link: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        marginVertical: (TEXT_HEIGHT - sizes.touchTarget) / 2,
        alignItems: "flex-end",
        justifyContent: "center",
    },
});

export default TextLink;

import { StyleSheet, View } from "react-native";
import { radius, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import TextLink from "./TextLink";

const DEFAULT_ICONS = {
    success: "check-circle",
    warning: "alert-triangle",
    error: "alert-circle",
};

/** `variant` is "inline" (rounded) or "strip" (edge to edge). `action` is `{label, onPress}`. */
const Banner = ({
    message,
    title,
    tone = "primary",
    icon = DEFAULT_ICONS[tone] ?? "info",
    action,
    variant = "inline",
}) => {
    const { color, tint } = tones[tone];

    return (
        <View
            role={tone === "error" ? "alert" : "status"}
            style={[styles.banner, styles[variant], { backgroundColor: tint }]}
        >
            <Icon name={icon} color={color} />
            <View style={styles.text}>
                {title ? (
                    <AppText variant="bodyStrong" color={color}>
                        {title}
                    </AppText>
                ) : null}
                <AppText variant={variant === "strip" ? "captionMedium" : "body"} color={color}>
                    {message}
                </AppText>
            </View>
            {action && <TextLink color={color} {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    inline: { padding: spacing.md, borderRadius: radius.control },
    strip: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
    text: { flex: 1 },
});

export default Banner;

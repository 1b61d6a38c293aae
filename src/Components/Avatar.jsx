import { StyleSheet, View } from "react-native";
import { formatInitials } from "../Config/formatters";
import { radius, tones } from "../Config/theme";
import AppText from "./AppText";

const TEXT_VARIANTS = { medium: "bodyStrong", large: "title" };

const Avatar = ({ name, tone = "primary", size = "medium" }) => (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: tones[tone].tint }]}>
        <AppText variant={TEXT_VARIANTS[size]} color={tones[tone].color} allowFontScaling={false}>
            {formatInitials(name)}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    avatar: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
    medium: { width: 42, height: 42 },
    large: { width: 60, height: 60 },
});

export default Avatar;

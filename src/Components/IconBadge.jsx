import { StyleSheet, View } from "react-native";
import { radius, sizes, tones } from "../Config/theme";
import Icon from "./Icon";

const IconBadge = ({ icon, tone = "primary", size = "medium" }) => (
    <View style={[styles.badge, styles[size], { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size={size} color={tones[tone].color} />
    </View>
);

const styles = StyleSheet.create({
    badge: { alignItems: "center", justifyContent: "center", borderRadius: radius.control },
    medium: { width: sizes.badge, height: sizes.badge },
    large: { width: 64, height: 64, borderRadius: radius.sheet },
});

export default IconBadge;

import { StyleSheet, View } from "react-native";
import { colors } from "../Config/theme";

const Divider = ({ style }) => <View style={[styles.divider, style]} />;

const styles = StyleSheet.create({
    divider: { height: 1, backgroundColor: colors.border },
});

export default Divider;

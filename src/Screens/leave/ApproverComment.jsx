import { StyleSheet, View } from "react-native";
import DetailRow from "../../Components/DetailRow";
import { colors, radius, spacing } from "../../Config/theme";

const ApproverComment = ({ label, comment }) =>
    comment ? (
        <View style={styles.box}>
            <DetailRow isStacked label={label} value={comment} />
        </View>
    ) : null;

const styles = StyleSheet.create({
    box: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.background },
});

export default ApproverComment;

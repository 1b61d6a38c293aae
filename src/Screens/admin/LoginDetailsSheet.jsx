import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import useErrorToast from "../../Components/useErrorToast";
import { colors, radius, spacing } from "../../Config/theme";
import { usePlatform } from "../../Stores/PlatformContext";
import { useProfile } from "../../Stores/useRecords";

const Credential = ({ label, value, testID }) => (
    <View>
        <AppText variant="caption" color="textSecondary">
            {label}
        </AppText>
        <AppText selectable variant="title" testID={testID} style={styles.value}>
            {value}
        </AppText>
    </View>
);

/** Shows `user.initialPassword`, which the server returns only once. */
const LoginDetailsSheet = ({ title, user, onClose }) => {
    const { shareSheet } = usePlatform();
    const { company } = useProfile();
    const withErrorToast = useErrorToast();

    const shareLogin = withErrorToast(() =>
        shareSheet.shareText({
            title: "Your Beatbook login",
            message: [
                `Your Beatbook login for ${company.name}`,
                `Employee ID: ${user.employeeCode}`,
                `Password: ${user.initialPassword}`,
                "Choose your own password after you sign in.",
            ].join("\n"),
        }),
    );

    return (
        <BottomSheet
            title={title}
            subtitle={user.name}
            onClose={onClose}
            footer={
                <ButtonRow>
                    <Button variant="outline" label="Done" onPress={onClose} />
                    <Button icon="share-2" label="Share" onPress={shareLogin} />
                </ButtonRow>
            }
        >
            <View style={styles.credentials}>
                <Credential label="Employee ID" value={user.employeeCode} />
                <Credential
                    label="Password"
                    value={user.initialPassword}
                    testID="issued-password"
                />
            </View>
            <Banner
                tone="warning"
                message="This password is shown only once. Share it now, or reset it later."
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    credentials: {
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radius.control,
        backgroundColor: colors.background,
    },
    value: { letterSpacing: 1 },
});

export default LoginDetailsSheet;

import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Logo from "../../Components/Logo";
import Screen from "../../Components/Screen";
import { ROLE_LABELS } from "../../Config/labels";
import { colors, radius, spacing } from "../../Config/theme";
import { usePlatform } from "../../Stores/PlatformContext";
import { useProfile } from "../../Stores/useRecords";

const AboutScreen = () => {
    const { config } = usePlatform();
    const { user, company } = useProfile();

    return (
        <Screen title="About">
            <View style={styles.brand}>
                <View style={styles.logo}>
                    <Logo size={64} />
                </View>
                <AppText variant="title">Beatbook</AppText>
                <AppText color="textSecondary">Version {config.appVersion}</AppText>
            </View>
            <Card title="You">
                <DetailRow label="Name" value={user.name} />
                <DetailRow label="Employee ID" value={user.employeeCode} />
                <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
                {user.supervisorName && (
                    <DetailRow label="Reports to" value={user.supervisorName} />
                )}
            </Card>
            <Card title="Your company">
                <DetailRow label="Name" value={company.name} />
                <DetailRow label="Time zone" value={company.timeZone.replace(/_/g, " ")} />
                <DetailRow label="Currency" value={company.currency} />
            </Card>
        </Screen>
    );
};

const styles = StyleSheet.create({
    brand: { alignItems: "center", paddingVertical: spacing.lg },
    logo: {
        marginBottom: spacing.md,
        padding: spacing.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.primary,
    },
});

export default AboutScreen;

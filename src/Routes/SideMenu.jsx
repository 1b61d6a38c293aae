import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../Components/AppText";
import Avatar from "../Components/Avatar";
import Divider from "../Components/Divider";
import HeaderGradient from "../Components/HeaderGradient";
import IconButton from "../Components/IconButton";
import ListRow from "../Components/ListRow";
import ModalLayer from "../Components/ModalLayer";
import OverlayOutlet from "../Components/OverlayOutlet";
import StatusChip from "../Components/StatusChip";
import { joinDetails } from "../Config/formatters";
import { ROLE_LABELS } from "../Config/labels";
import { colors, spacing } from "../Config/theme";
import { useProfile } from "../Stores/useRecords";
import { useUploadCounts } from "../Stores/useSyncStatus";
import useSignOut from "./useSignOut";

const PANEL_WIDTH = 300;
const SLIDE_DURATION_MS = 180;

const MENU_ENTRIES = [
    { title: "Uploads", icon: "upload-cloud", tone: "blue", route: "Uploads" },
    { title: "Tracking status", icon: "navigation", tone: "cyan", route: "TrackingStatus" },
    { title: "Change password", icon: "lock", tone: "violet", route: "ChangePassword" },
    { title: "About", icon: "info", tone: "indigo", route: "About" },
];

const ProfileHeader = ({ onClose }) => {
    const insets = useSafeAreaInsets();
    const { user, company } = useProfile();

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
            <HeaderGradient />
            <View style={styles.headerRow}>
                <Avatar name={user.name} size="large" />
                <IconButton icon="x" label="Close menu" color="onPrimary" onPress={onClose} />
            </View>
            <AppText variant="heading" color="onPrimary">
                {user.name}
            </AppText>
            <AppText variant="caption" color="onPrimarySecondary">
                {joinDetails(ROLE_LABELS[user.role], user.employeeCode)}
                {"\n"}
                {company.name}
            </AppText>
        </View>
    );
};

const SideMenu = ({ onClose }) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const { unsentCount } = useUploadCounts();
    const [signOut, isSigningOut] = useSignOut();
    const [translateX] = useState(() => new Animated.Value(-PANEL_WIDTH));

    useEffect(() => {
        const config = { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true };
        Animated.timing(translateX, config).start();
    }, [translateX]);

    const openRoute = route => {
        onClose();
        navigation.navigate(route);
    };

    return (
        <ModalLayer label="Menu" onClose={onClose}>
            <Animated.View style={[styles.panel, { transform: [{ translateX }] }]}>
                <ProfileHeader onClose={onClose} />
                <ScrollView
                    contentContainerStyle={[styles.entries, { paddingBottom: insets.bottom }]}
                >
                    {MENU_ENTRIES.map(({ route, ...rowProps }) => (
                        <ListRow
                            key={route}
                            {...rowProps}
                            trailing={
                                route === "Uploads" &&
                                unsentCount > 0 && (
                                    <StatusChip tone="primary" label={`${unsentCount} waiting`} />
                                )
                            }
                            onPress={() => openRoute(route)}
                        />
                    ))}
                    <View style={styles.spacer} />
                    <Divider />
                    <ListRow
                        icon="log-out"
                        tone="error"
                        title={isSigningOut ? "Signing out…" : "Sign out"}
                        hasChevron={false}
                        onPress={signOut}
                    />
                </ScrollView>
            </Animated.View>
            <OverlayOutlet />
        </ModalLayer>
    );
};

const styles = StyleSheet.create({
    panel: { flex: 1, width: PANEL_WIDTH, maxWidth: "85%", backgroundColor: colors.surface },
    header: { padding: spacing.lg, backgroundColor: colors.primary },
    headerRow: {
        flexDirection: "row",
        alignItems: "flex-start",
        justifyContent: "space-between",
        marginRight: -spacing.md,
        marginBottom: spacing.md,
    },
    entries: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    spacer: { flex: 1 },
});

export default SideMenu;

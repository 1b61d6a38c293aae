import { useState } from "react";
import { usePendingApprovalCount } from "../../Api/leave";
import AppText from "../../Components/AppText";
import CacheState from "../../Components/CacheState";
import HeaderChip from "../../Components/HeaderChip";
import Screen from "../../Components/Screen";
import SectionTitle from "../../Components/SectionTitle";
import useIsNarrow from "../../Components/useIsNarrow";
import { formatDate, joinDetails } from "../../Config/formatters";
import { isAdmin, isSupervisor } from "../../Config/roles";
import { getHour, toMonth } from "../../Domain/dates";
import SideMenu from "../../Routes/SideMenu";
import { useBeat, useBeatName } from "../../Stores/useBeat";
import { useToday } from "../../Stores/useNow";
import { useProfile } from "../../Stores/useRecords";
import { useIsOnline, useRefreshAll, useUploadCounts } from "../../Stores/useSyncStatus";
import DutyCard from "./DutyCard";
import HomeNotices from "./HomeNotices";
import ModuleTiles from "./ModuleTiles";
import MonthProgressCard from "./MonthProgressCard";
import NextStopCard from "./NextStopCard";
import SetupChecklistCard from "./SetupChecklistCard";
import TeamSummaryCard from "./TeamSummaryCard";
import { ADMIN_TILES, FIELD_TILES, TEAM_TILES } from "./tiles";
import usePermissionsIntroduction from "./usePermissionsIntroduction";

const getGreeting = hour => {
    if (hour < 12) {
        return "Good morning";
    }
    return hour < 17 ? "Good afternoon" : "Good evening";
};

const UploadsChip = ({ onPress }) => {
    const { unsentCount } = useUploadCounts();
    const isOnline = useIsOnline();
    if (isOnline && unsentCount === 0) {
        return null;
    }
    return (
        <HeaderChip
            icon={isOnline ? "upload-cloud" : "wifi-off"}
            label={unsentCount > 0 ? String(unsentCount) : "Offline"}
            accessibilityLabel={`${isOnline ? "" : "Offline, "}${unsentCount} waiting to upload`}
            onPress={onPress}
        />
    );
};

const TeamSection = () => (
    <>
        <TeamSummaryCard />
        <ModuleTiles tiles={TEAM_TILES} badgeCounts={{ Approvals: usePendingApprovalCount() }} />
        <SectionTitle title="Your own day" />
    </>
);

const HomeScreen = ({ navigation }) => {
    const refreshAll = useRefreshAll();
    const { user, company } = useProfile();
    const today = useToday();
    const { stops } = useBeat(today);
    const beatName = useBeatName(stops);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const greeting = useIsNarrow() ? "Hi" : getGreeting(getHour(Date.now()));
    usePermissionsIntroduction();

    return (
        <Screen
            isOverlapping
            title={
                <>
                    {greeting},{" "}
                    <AppText variant="heading" color="accent">
                        {user.name.split(" ")[0]}
                    </AppText>
                </>
            }
            subtitle={joinDetails(formatDate(today), beatName ? `${beatName} beat` : company.name)}
            leftAction={{ icon: "menu", label: "Menu", onPress: () => setIsMenuOpen(true) }}
            right={<UploadsChip onPress={() => navigation.navigate("Uploads")} />}
            banner={<HomeNotices />}
            onRefresh={refreshAll}
        >
            {isAdmin(user) && (
                <>
                    <SetupChecklistCard />
                    <ModuleTiles tiles={ADMIN_TILES} />
                    <SectionTitle title="Field team" />
                </>
            )}
            {isSupervisor(user) && <TeamSection />}
            <CacheState collection="customers" skeleton="card">
                <DutyCard today={today} stopCount={stops.length} />
                <NextStopCard stops={stops} />
                <MonthProgressCard month={toMonth(today)} />
            </CacheState>
            <ModuleTiles tiles={FIELD_TILES} />
            {isMenuOpen && <SideMenu onClose={() => setIsMenuOpen(false)} />}
        </Screen>
    );
};

export default HomeScreen;

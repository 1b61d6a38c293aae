import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import SectionTitle from "../../Components/SectionTitle";
import useErrorToast from "../../Components/useErrorToast";
import { PING_INTERVAL_MS } from "../../Config/constants";
import { formatAge, formatCount, joinDetails } from "../../Config/formatters";
import { DUTY_PERMISSIONS } from "../../Services/field/duty";
import { useAccount } from "../../Stores/ServicesContext";
import { useDeviceStatus } from "../../Stores/useDeviceStatus";
import { useTrackerState } from "../../Stores/useDuty";
import { useNow } from "../../Stores/useNow";
import { usePingEntries } from "../../Stores/useSyncStatus";
import SettingRow from "./SettingRow";

const MAX_HEALTHY_PING_AGE_MS = 2 * PING_INTERVAL_MS;

const VISIBILITY_FACTS = [
    {
        icon: "eye",
        title: "While you're on duty",
        subtitle:
            "Your head and administrators see your position every 2 minutes or 100 m, your route, your battery level, and whether location is off or simulated.",
    },
    {
        icon: "eye-off",
        title: "While you're off duty",
        subtitle: "You are not tracked. Tracking stops at End day, at sign-out, or at 11:59 pm.",
    },
    {
        icon: "briefcase",
        title: "At any time",
        subtitle:
            "They can look up your past routes, hours, visits, orders, reports, leave and the photos you attach, and whether your phone's clock was wrong.",
    },
];

const describeTracking = ({ session, isWorking }) => {
    if (!session) {
        return { icon: "moon", title: "You're off duty", message: "You are not being tracked." };
    }
    return isWorking
        ? {
              tone: "success",
              title: "Tracking is working",
              message: "Your route is being recorded.",
          }
        : { tone: "warning", title: "Tracking needs attention", message: "Fix the items below." };
};

const TrackingChecks = ({ status, navigation }) => {
    const { platform, pingQueue, scheduler, tracker } = useAccount();
    const { session, lastPing, error } = useTrackerState();
    const waitingCount = usePingEntries().length;
    const now = useNow();
    const withErrorToast = useErrorToast();

    const hasPermission = DUTY_PERMISSIONS.every(name => status[name] === "granted");
    const hasRecentPing = lastPing !== null && now - lastPing.timestamp < MAX_HEALTHY_PING_AGE_MS;
    const isWorking = hasPermission && status.isLocationEnabled && hasRecentPing && !error;
    const uploadTime = pingQueue.getLastUploadTime();

    return (
        <>
            <Banner {...describeTracking({ session, isWorking })} />
            <Card variant="list">
                <SettingRow
                    icon="map-pin"
                    title="Location permission"
                    subtitle={hasPermission ? "Allowed all the time" : "Not allowed all the time"}
                    isMet={hasPermission}
                    fix={{ label: "Allow", onPress: () => navigation.navigate("Permissions") }}
                />
                <SettingRow
                    icon="crosshair"
                    title="GPS"
                    subtitle={status.isLocationEnabled ? "Switched on" : "Switched off"}
                    isMet={status.isLocationEnabled}
                    fix={{
                        label: "Switch on",
                        onPress: withErrorToast(platform.permissions.openLocationSettings),
                    }}
                />
                <SettingRow
                    icon="battery"
                    title="Battery optimisation"
                    subtitle={status.isBatteryOptimized ? "May stop tracking" : "Off for Beatbook"}
                    isMet={!status.isBatteryOptimized}
                    fix={{
                        label: "Turn off",
                        onPress: withErrorToast(platform.battery.openOptimizationSettings),
                    }}
                />
                {session && (
                    <SettingRow
                        icon="navigation"
                        title="Last position"
                        subtitle={
                            lastPing ? `Recorded ${formatAge(lastPing.timestamp, now)}` : "None yet"
                        }
                        isMet={hasRecentPing && !error}
                        fix={{ label: "Restart", onPress: tracker.restartTracking }}
                    />
                )}
                {(session || waitingCount > 0) && (
                    <SettingRow
                        icon="upload-cloud"
                        title="Last upload"
                        subtitle={joinDetails(
                            uploadTime ? `Sent ${formatAge(uploadTime, now)}` : "None yet",
                            waitingCount > 0 && `${formatCount(waitingCount, "position")} waiting`,
                        )}
                        isMet={waitingCount === 0}
                        fix={{ label: "Send now", onPress: scheduler.sendUploads }}
                    />
                )}
            </Card>
        </>
    );
};

const TrackingStatusScreen = ({ navigation }) => (
    <Screen title="Tracking status">
        <QueryState query={useDeviceStatus()}>
            {status => <TrackingChecks status={status} navigation={navigation} />}
        </QueryState>
        <SectionTitle title="What your company can see" />
        <Card variant="list">
            {VISIBILITY_FACTS.map(({ subtitle, ...fact }) => (
                <ListRow key={fact.title} {...fact} tone="primary">
                    <AppText variant="caption" color="textSecondary">
                        {subtitle}
                    </AppText>
                </ListRow>
            ))}
        </Card>
    </Screen>
);

export default TrackingStatusScreen;

import { useState } from "react";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import useStartDay from "../../Components/duty/useStartDay";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import useErrorToast from "../../Components/useErrorToast";
import { closeScreen } from "../../Routes/closeScreen";
import { DUTY_PERMISSIONS } from "../../Services/field/duty";
import { useAccount } from "../../Stores/ServicesContext";
import { useDeviceStatus } from "../../Stores/useDeviceStatus";
import { PERMISSIONS, requestMissingPermissions } from "./permissionRequests";
import SettingRow from "./SettingRow";

const PermissionsScreen = ({ navigation, route }) => {
    const isStartingDay = route.params?.isStartingDay ?? false;
    const { permissions } = useAccount().platform;
    const statusQuery = useDeviceStatus();
    const startDay = useStartDay();
    const withErrorToast = useErrorToast();
    // Android reports a permanent denial as "denied", so a refusal in this screen also counts.
    const [hasRefused, setHasRefused] = useState(false);

    const dutyStatuses = DUTY_PERMISSIONS.map(name => statusQuery.data?.[name] ?? "denied");
    const missingStatus = dutyStatuses.find(status => status !== "granted");
    const needsSettings = missingStatus !== undefined && (missingStatus !== "denied" || hasRefused);

    const requestPermissions = withErrorToast(async () => {
        setHasRefused(await requestMissingPermissions(permissions));
        await statusQuery.refetch();
    });

    const leavePermissions = async () => {
        if (!isStartingDay || (await startDay())) {
            closeScreen(navigation);
        }
    };

    const footer = missingStatus ? (
        <>
            {!needsSettings && <Button label="Allow access" onPress={requestPermissions} />}
            {(needsSettings || isStartingDay) && (
                <Button
                    label="Open settings"
                    icon="settings"
                    variant={needsSettings ? "primary" : "outline"}
                    onPress={withErrorToast(permissions.openAppSettings)}
                />
            )}
            {!isStartingDay && <Button label="Not now" variant="text" onPress={leavePermissions} />}
        </>
    ) : (
        <Button label={isStartingDay ? "Start day" : "Continue"} onPress={leavePermissions} />
    );

    return (
        <Screen title="Permissions" subtitle="Needed before you start a day" footer={footer}>
            {missingStatus && (isStartingDay || needsSettings) && (
                <Banner
                    tone="warning"
                    title="Your day can't start without location"
                    message="In settings, allow location all the time, with precise location on."
                />
            )}
            <Card title="Tracked only while you're on duty">
                <AppText color="textSecondary">
                    From Start day until End day, Beatbook collects your location and shares it with
                    your company, even when the app is closed or not in use. It records your route,
                    distance and visits. Off duty, you are not tracked.
                </AppText>
            </Card>
            <QueryState query={statusQuery}>
                {status => (
                    <Card variant="list">
                        {PERMISSIONS.map(({ name, ...rowProps }) => (
                            <SettingRow
                                key={name}
                                {...rowProps}
                                isMet={status[name] === "granted"}
                            />
                        ))}
                    </Card>
                )}
            </QueryState>
        </Screen>
    );
};

export default PermissionsScreen;

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import SectionTitle from "../../Components/SectionTitle";
import StatusChip from "../../Components/StatusChip";
import UploadChip from "../../Components/UploadChip";
import { formatDateTime } from "../../Config/formatters";
import { describeOverlap } from "../../Domain/forms/leaveForm";
import { dependsOnFailedEntry, findDependants } from "../../Domain/uploadDependencies";
import { useAccount } from "../../Stores/ServicesContext";
import { useRecords } from "../../Stores/useRecords";
import { usePingEntries, useSyncedAt, useWriteEntries } from "../../Stores/useSyncStatus";
import describeEntry from "./describeEntry";
import FailedUploadCard from "./FailedUploadCard";

const selectEntries = (entries, status) => entries.filter(entry => entry.status === status);

const describeRoute = ([firstEntry]) => ({
    icon: "navigation",
    tone: "cyan",
    title: "Your route",
    subtitle: `Since ${formatDateTime(firstEntry.ping.at)}`,
});

const FailedUploads = ({ failedWrites, failedPings }) => {
    const { uploadQueue, pingQueue } = useAccount();
    const leaveRequests = useRecords("leaveRequests");
    const getMessages = ({ kind, body }) =>
        kind === "leave" ? { leave_overlap: describeOverlap(leaveRequests, body) } : {};

    return (
        <>
            <SectionTitle title="Needs your attention" />
            {failedWrites.map(entry => (
                <FailedUploadCard
                    key={entry.id}
                    row={describeEntry(entry)}
                    error={entry.error}
                    messages={getMessages(entry)}
                    dependantTitles={findDependants(entry.id, uploadQueue.getEntries()).map(
                        dependant => describeEntry(dependant).title,
                    )}
                    onRetry={() => uploadQueue.retryEntries([entry.id])}
                    onDiscard={() => uploadQueue.discardEntry(entry.id)}
                />
            ))}
            {failedPings.length > 0 && (
                <FailedUploadCard
                    row={describeRoute(failedPings)}
                    error={failedPings[0].error}
                    onRetry={pingQueue.retryFailedPings}
                    onDiscard={pingQueue.discardFailedPings}
                />
            )}
        </>
    );
};

const UploadsScreen = () => {
    const { scheduler, uploadQueue } = useAccount();
    const syncedAt = useSyncedAt();
    const writeEntries = useWriteEntries();
    const pingEntries = usePingEntries();
    const failedWrites = selectEntries(writeEntries, "FAILED");
    const failedPings = selectEntries(pingEntries, "FAILED");
    const pendingPings = selectEntries(pingEntries, "PENDING");
    const hasFailures = failedWrites.length + failedPings.length > 0;
    const pendingRows = [
        ...selectEntries(writeEntries, "PENDING"),
        ...(pendingPings.length > 0 ? [{ id: "route" }] : []),
    ];
    const hasPending = pendingRows.length > 0;

    const renderPendingRow = ({ item: entry }) => {
        const isRoute = entry.id === "route";
        const isOnHold = !isRoute && dependsOnFailedEntry(entry, uploadQueue.getEntry);
        return (
            <ListRow
                {...(isRoute ? describeRoute(pendingPings) : describeEntry(entry))}
                trailing={
                    isOnHold ? (
                        <StatusChip label="On hold" tone="warning" />
                    ) : (
                        <UploadChip uploadStatus="QUEUED" />
                    )
                }
            />
        );
    };

    return (
        <Screen
            title="Uploads"
            subtitle={syncedAt ? `Last synced ${formatDateTime(syncedAt)}` : "Not synced yet"}
            isScrollable={false}
            banner={<OfflineBanner message="You're offline. Your work is saved on this phone." />}
            footer={
                hasPending && (
                    <Button
                        variant="outline"
                        icon="refresh-cw"
                        label="Retry now"
                        onPress={scheduler.refresh}
                    />
                )
            }
        >
            <CardList
                data={pendingRows}
                renderItem={renderPendingRow}
                onRefresh={scheduler.refresh}
                header={
                    <>
                        {hasFailures && <FailedUploads {...{ failedWrites, failedPings }} />}
                        {hasPending && <SectionTitle title="Waiting to upload" />}
                    </>
                }
                footer={
                    hasPending && (
                        <AppText variant="caption" color="textSecondary" align="center">
                            These upload by themselves, in order, as soon as you have a signal.
                        </AppText>
                    )
                }
                empty={
                    hasFailures ? null : (
                        <EmptyState
                            icon="check-circle"
                            tone="success"
                            title="Everything is uploaded"
                            message="Work that you save without a signal waits here."
                            action={{
                                label: "Sync now",
                                icon: "refresh-cw",
                                onPress: scheduler.refresh,
                            }}
                        />
                    )
                }
            />
        </Screen>
    );
};

export default UploadsScreen;

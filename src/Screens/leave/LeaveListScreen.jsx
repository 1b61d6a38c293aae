import { useMemo } from "react";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import CardList from "../../Components/CardList";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { formatCount } from "../../Config/formatters";
import { sortNewestFirst } from "../../Domain/records";
import { cancelLeave } from "../../Services/leave/leaveRequests";
import { useAccount } from "../../Stores/ServicesContext";
import { useRecords } from "../../Stores/useRecords";
import LeaveCard from "./LeaveCard";
import { formatLeaveDates } from "./leaveFormats";

const LeaveListScreen = ({ navigation }) => {
    const account = useAccount();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const requests = useRecords("leaveRequests");
    const sortedRequests = useMemo(() => sortNewestFirst(requests, "from"), [requests]);

    const cancelRequest = withErrorToast(async request => {
        const isConfirmed = await confirmAction({
            title: "Cancel this request?",
            message: `Your request for ${formatLeaveDates(request)} will be withdrawn.`,
            confirmLabel: "Yes, cancel it",
            cancelLabel: "Keep it",
            isDestructive: true,
        });
        if (isConfirmed) {
            await cancelLeave(account, request);
            showToast("Cancellation saved");
        }
    });

    return (
        <Screen
            title="Leave"
            subtitle={requests.length > 0 ? formatCount(requests.length, "request") : undefined}
            isScrollable={false}
            banner={<OfflineBanner />}
            footer={
                <Button
                    icon="plus"
                    label="Request leave"
                    onPress={() => navigation.navigate("LeaveForm")}
                />
            }
        >
            <CacheState collection="leaveRequests" isPadded>
                <CardList
                    variant="separate"
                    data={sortedRequests}
                    onRefresh={account.scheduler.refresh}
                    renderItem={({ item }) => <LeaveCard request={item} onCancel={cancelRequest} />}
                    empty={
                        <EmptyState
                            icon="calendar"
                            title="No leave requests yet"
                            message="Your requests and their decisions show here."
                        />
                    }
                />
            </CacheState>
        </Screen>
    );
};

export default LeaveListScreen;

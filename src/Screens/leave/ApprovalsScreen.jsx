import { useState } from "react";
import { useApprovals, useDecideLeave } from "../../Api/leave";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import SegmentedControl from "../../Components/SegmentedControl";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import useUnsavedChangesGuard from "../../Components/useUnsavedChangesGuard";
import { LEAVE_STATUS_LABELS } from "../../Config/labels";
import { useIsOnline } from "../../Stores/useSyncStatus";
import ApprovalCard from "./ApprovalCard";
import { formatLeaveDates } from "./leaveFormats";

const TAB_OPTIONS = [
    { value: "pending", label: "Waiting" },
    { value: "decided", label: "Decided" },
];

const EMPTY_STATES = {
    pending: {
        icon: "check-circle",
        tone: "success",
        title: "Nothing to approve",
        message: "Your team's leave requests will show here.",
    },
    decided: {
        icon: "calendar",
        title: "No decisions yet",
        message: "Requests that you approve or reject will show here.",
    },
};

const DECISION_MESSAGES = {
    forbidden: "This request now goes to another approver.",
    not_found: "This request now goes to another approver.",
};

const ApprovalsScreen = () => {
    const [tab, setTab] = useState("pending");
    const [comments, setComments] = useState({});
    const query = useApprovals({ isDecided: tab === "decided" });
    const decideLeave = useDecideLeave();
    const isOnline = useIsOnline();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast(DECISION_MESSAGES);
    useUnsavedChangesGuard(
        query.data?.some(({ id, status }) => status === "PENDING" && comments[id]) ?? false,
    );

    const confirmRejection = request =>
        confirmAction({
            title: `Reject ${request.userName}'s leave?`,
            message: `${formatLeaveDates(request)}. A decision can't be changed afterwards.`,
            confirmLabel: "Reject leave",
            cancelLabel: "Go back",
            isDestructive: true,
        });

    const submitDecision = withErrorToast(async (request, status) => {
        if (status === "REJECTED" && !(await confirmRejection(request))) {
            return;
        }
        // A refusal means that the list is out of date, so it is read again in either case.
        await decideLeave(request.id, { status, comment: comments[request.id] }).finally(
            query.refetch,
        );
        showToast(`${LEAVE_STATUS_LABELS[status]}: ${request.userName}'s leave`);
    });

    const renderRequest = request => (
        <ApprovalCard
            key={request.id}
            request={request}
            comment={comments[request.id] ?? ""}
            onChangeComment={comment => setComments({ ...comments, [request.id]: comment })}
            onDecide={status => submitDecision(request, status)}
            isDisabled={!isOnline}
        />
    );

    return (
        <Screen
            title="Approvals"
            subtitle="Leave requests"
            header={
                <SegmentedControl
                    label="Requests"
                    options={TAB_OPTIONS}
                    value={tab}
                    onChange={setTab}
                />
            }
            banner={<OfflineBanner query={query} />}
            onRefresh={query.refetch}
        >
            <QueryState query={query}>
                {requests =>
                    requests.length > 0 ? (
                        requests.map(renderRequest)
                    ) : (
                        <EmptyState {...EMPTY_STATES[tab]} />
                    )
                }
            </QueryState>
            {query.hasNextPage && (
                <Button
                    variant="text"
                    label="Show more"
                    isBusy={query.isFetchingNextPage}
                    onPress={query.loadMore}
                />
            )}
        </Screen>
    );
};

export default ApprovalsScreen;

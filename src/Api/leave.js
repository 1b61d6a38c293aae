import { MINUTE_MS } from "../Config/constants";
import { isSupervisor } from "../Config/roles";
import { useProfile } from "../Stores/useRecords";
import { useApiQuery, useApiWrite, usePagedQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** Returns the number of leave requests that wait for the user's decision; 0 while unknown. */
export const usePendingApprovalCount = () => {
    const enabled = isSupervisor(useProfile().user);
    const query = useApiQuery(
        "/leave/approvals/count",
        {},
        { enabled, refetchInterval: MINUTE_MS },
    );
    return enabled ? (query.data?.pendingCount ?? 0) : 0;
};

/** `data` is an array of {@link Schemas["LeaveRequestRead"]}. */
export const useApprovals = ({ isDecided }) => usePagedQuery("/leave/approvals", { isDecided });

/** @returns {(leaveId: string, decision: Schemas["LeaveDecision"]) => Promise} */
export const useDecideLeave = () => {
    const sendWrite = useApiWrite();
    return (leaveId, decision) =>
        sendWrite(api => api.post(`/leave/${leaveId}/decision`, decision));
};

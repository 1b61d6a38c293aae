import { usePlanWrites } from "../../Api/plans";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { formatDate } from "../../Config/formatters";
import { formatPlanDay, formatWeekdayOfDate } from "./planFormats";

const PLAN_MESSAGES = {
    plan_date_in_past: "This date has passed, so its plan can't change.",
    customer_not_plannable:
        "A customer in this plan has just been deactivated or moved. Pull down to refresh, then save again.",
};

/** Returns the editor's two writes, each with its confirmation and error message. */
const usePlanActions = ({ userId, day, draft }) => {
    const { savePlan, removeDailyPlan } = usePlanWrites(userId);
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast(PLAN_MESSAGES);

    const saveDraft = withErrorToast(async () => {
        await savePlan(
            day,
            draft.stops.map(({ id }) => id),
        );
        draft.discard();
        showToast(`Plan saved for ${formatPlanDay(day)}`);
    });

    const removePlan = withErrorToast(async () => {
        const isConfirmed = await confirmAction({
            title: `Remove the plan for ${formatDate(day.date)}?`,
            message: `This date will follow ${formatWeekdayOfDate(day.date)}'s plan again.`,
            confirmLabel: "Remove plan",
            cancelLabel: "Keep it",
            isDestructive: true,
        });
        if (isConfirmed) {
            await removeDailyPlan(day.date);
            draft.discard();
            showToast("Plan removed");
        }
    });

    return { saveDraft, removePlan };
};

export default usePlanActions;

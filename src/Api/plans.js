import { useQueryClient } from "@tanstack/react-query";
import { getWeekday } from "../Domain/dates";
import { useApiQuery, useApiWrite } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const SCHEDULE_PATH = "/plans/schedule";

/** `data` is a {@link Schemas["ScheduleRead"]}. */
export const useSchedule = userId => useApiQuery(SCHEDULE_PATH, { userId });

/** Both writes update the cached schedule before they resolve, so the old stops never reappear. */
export const usePlanWrites = userId => {
    const sendWrite = useApiWrite();
    const queryClient = useQueryClient();

    const updatePlans = update =>
        queryClient.setQueryData([SCHEDULE_PATH, { userId }], schedule => ({
            ...schedule,
            plans: update(schedule.plans),
        }));

    const savePlan = async ({ kind, date }, customerIds) => {
        const dayFields = kind === "DAILY" ? { date } : { weekday: getWeekday(date) };
        /** @type {Schemas["PlanWrite"]} */
        const body = { userId, kind, ...dayFields, customerIds };
        const saved = await sendWrite(api => api.put("/plans", body));
        updatePlans(plans => [
            ...plans.filter(plan => plan.date !== saved.date || plan.weekday !== saved.weekday),
            saved,
        ]);
    };

    const removeDailyPlan = async date => {
        await sendWrite(api => api.delete("/plans", { userId, date }));
        updatePlans(plans => plans.filter(plan => plan.date !== date));
    };

    return { savePlan, removeDailyPlan };
};

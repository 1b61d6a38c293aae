import Banner from "../../Components/Banner";
import { formatDate } from "../../Config/formatters";
import { findStoredPlan } from "../../Domain/planEditing";
import { formatWeekdayOfDate } from "./planFormats";

/** Says whether the date of `day` follows its weekday's plan or has a plan of its own. */
const PlanScopeBanner = ({ plans, day, today, onRemoveDailyPlan }) => {
    const weekday = formatWeekdayOfDate(day.date);
    const hasPlan = kind => findStoredPlan(plans, { ...day, kind }) !== undefined;

    if (day.kind === "WEEKLY") {
        return hasPlan("DAILY") && day.date >= today ? (
            <Banner
                message={`${formatDate(day.date)} has its own plan, which replaces this one on that date.`}
            />
        ) : null;
    }
    if (hasPlan("DAILY")) {
        return (
            <Banner
                message={`This date has its own plan, instead of ${weekday}'s.`}
                action={onRemoveDailyPlan && { label: "Remove", onPress: onRemoveDailyPlan }}
            />
        );
    }
    return hasPlan("WEEKLY") ? (
        <Banner
            message={`This date follows ${weekday}'s plan. Changes here are for this date only.`}
        />
    ) : null;
};

export default PlanScopeBanner;

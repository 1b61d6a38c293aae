import PickerSheet from "../../Components/PickerSheet";
import { formatCount, formatDate, formatWeekday } from "../../Config/formatters";
import { findStoredPlan, getCustomerIds } from "../../Domain/planEditing";

/** Offers the `plans` other than that of `day`, and calls `onCopy(customerIds)`. */
const CopyPlanSheet = ({ plans, day, hasStops, onCopy, onClose }) => {
    const editedPlan = findStoredPlan(plans, day);
    const options = plans
        .filter(plan => plan !== editedPlan && plan.stops.length > 0)
        .map(({ id, date, weekday, stops }) => ({
            value: id,
            label: date ? formatDate(date) : `Every ${formatWeekday(weekday)}`,
            description: formatCount(stops.length, "stop"),
        }));

    return (
        <PickerSheet
            title="Copy from another day"
            subtitle={hasStops && "Its stops replace the ones in this plan"}
            searchPlaceholder="Search by day"
            emptyMessage="No other day has a plan yet."
            options={options}
            onSelect={planId => onCopy(getCustomerIds(plans.find(({ id }) => id === planId)))}
            onClose={onClose}
        />
    );
};

export default CopyPlanSheet;

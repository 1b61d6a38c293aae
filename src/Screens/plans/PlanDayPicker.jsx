import SegmentedControl from "../../Components/SegmentedControl";
import WeekStrip from "../../Components/WeekStrip";
import { formatShortDate } from "../../Config/formatters";
import { formatWeekdayOfDate } from "./planFormats";

/** Selects a date, and whether the plan is for that date alone or for its weekday. */
const PlanDayPicker = ({ day, today, onChange }) => (
    <>
        <WeekStrip
            value={day.date}
            today={today}
            onChange={date => date !== day.date && onChange({ ...day, date })}
        />
        <SegmentedControl
            label="Repeat"
            options={[
                { value: "WEEKLY", label: `Every ${formatWeekdayOfDate(day.date)}` },
                { value: "DAILY", label: `Only ${formatShortDate(day.date)}` },
            ]}
            value={day.kind}
            onChange={kind => kind !== day.kind && onChange({ ...day, kind })}
        />
    </>
);

export default PlanDayPicker;

import { useWatch } from "react-hook-form";
import Card from "../../Components/Card";
import DateField from "../../Components/DateField";
import FieldFrame from "../../Components/FieldFrame";
import FilterChips from "../../Components/FilterChips";
import SelectField from "../../Components/SelectField";
import { formatMonth } from "../../Config/formatters";
import { addDays, addMonths, toMonth } from "../../Domain/dates";
import { hasDateRange, hasMonth } from "../../Domain/forms/exportForm";
import { getPeriod } from "../../Domain/periods";

const LISTED_MONTH_COUNT = 24;

const buildMonthOptions = today =>
    Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => {
        const month = addMonths(toMonth(today), -index);
        return { value: month, label: formatMonth(month) };
    });

const buildPresets = today => {
    const yesterday = addDays(today, -1);
    const monthStart = getPeriod("MONTH", today).startDate;
    const lastMonth = getPeriod("MONTH", addDays(monthStart, -1));
    return [
        { label: "Today", from: today, to: today },
        { label: "Yesterday", from: yesterday, to: yesterday },
        { label: "This month", from: monthStart, to: today },
        { label: "Last month", from: lastMonth.startDate, to: lastMonth.endDate },
    ].map(preset => ({ ...preset, value: preset.label }));
};

const DateRangeFields = ({ form: { control, setValue }, today }) => {
    const [from, to] = useWatch({ control, name: ["from", "to"] });
    const presets = buildPresets(today);

    const selectPreset = value => {
        const preset = presets.find(each => each.value === value);
        setValue("from", preset.from);
        setValue("to", preset.to, { shouldValidate: true });
    };

    return (
        <>
            <FieldFrame label="Period">
                <FilterChips
                    label="Period"
                    options={presets}
                    value={presets.find(preset => preset.from === from && preset.to === to)?.value}
                    onChange={selectPreset}
                />
            </FieldFrame>
            <DateField control={control} name="from" label="From" maximumDate={today} />
            <DateField control={control} name="to" label="To" maximumDate={today} />
        </>
    );
};

/** The dates or the month of the export `kind`. Renders nothing for a kind without a period. */
const ExportPeriodCard = ({ form, kind, today }) => {
    if (hasDateRange(kind)) {
        return (
            <Card>
                <DateRangeFields form={form} today={today} />
            </Card>
        );
    }
    return hasMonth(kind) ? (
        <Card>
            <SelectField
                control={form.control}
                name="month"
                label="Month"
                options={buildMonthOptions(today)}
            />
        </Card>
    ) : null;
};

export default ExportPeriodCard;

import moment from "moment";
import { useState } from "react";
import BottomSheet from "../../../src/Components/BottomSheet";
import IconButton from "../../../src/Components/IconButton";
import { formatMonth, formatShortWeekday } from "../../../src/Config/formatters";
import { addDays, addMonths, getToday, getWeekDates, toMonth } from "../../../src/Domain/dates";

const GRID_DAY_COUNT = 42;

const DatePicker = ({ value, minimumDate, maximumDate, onSelect, onDismiss }) => {
    const [month, setMonth] = useState(toMonth(value));
    const firstWeek = getWeekDates(`${month}-01`);
    const dates = Array.from({ length: GRID_DAY_COUNT }, (_, index) =>
        addDays(firstWeek[0], index),
    );

    const renderDay = date =>
        toMonth(date) === month ? (
            <button
                key={date}
                data-date={date}
                aria-label={moment(date).format("D MMMM YYYY")}
                aria-pressed={date === value}
                aria-current={date === getToday() ? "date" : undefined}
                disabled={date < minimumDate || date > maximumDate}
                onClick={() => onSelect(date)}
            >
                {moment(date).date()}
            </button>
        ) : (
            <span key={date} />
        );

    return (
        <BottomSheet title="Choose a date" onClose={onDismiss}>
            <div className="calendar-month" data-month={month}>
                <IconButton
                    icon="chevron-left"
                    label="Previous month"
                    onPress={() => setMonth(addMonths(month, -1))}
                />
                {formatMonth(month)}
                <IconButton
                    icon="chevron-right"
                    label="Next month"
                    onPress={() => setMonth(addMonths(month, 1))}
                />
            </div>
            <div className="calendar-grid">
                {firstWeek.map(date => (
                    <small key={date}>{formatShortWeekday(date)}</small>
                ))}
                {dates.map(renderDay)}
            </div>
        </BottomSheet>
    );
};

export default DatePicker;

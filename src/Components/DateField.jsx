import { useState } from "react";
import { useController } from "react-hook-form";
import { formatDate } from "../Config/formatters";
import { getToday } from "../Domain/dates";
import { usePlatform } from "../Stores/PlatformContext";
import SelectBox from "./SelectBox";

/** Holds a "YYYY-MM-DD" string, chosen with the platform's date picker. */
const DateField = ({ control, name, minimumDate, maximumDate, ...boxProps }) => {
    const { DatePicker } = usePlatform();
    const { field, fieldState } = useController({ control, name });
    const [isOpen, setIsOpen] = useState(false);
    const today = getToday();
    const initialDate = field.value || (minimumDate > today ? minimumDate : today);

    const selectDate = date => {
        setIsOpen(false);
        field.onChange(date);
    };

    return (
        <>
            <SelectBox
                icon="calendar"
                placeholder="Choose a date"
                text={field.value ? formatDate(field.value) : ""}
                error={fieldState.error?.message}
                onPress={() => setIsOpen(true)}
                {...boxProps}
            />
            {isOpen && (
                <DatePicker
                    value={initialDate}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onSelect={selectDate}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default DateField;

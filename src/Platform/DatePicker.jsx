import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment-timezone";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import BottomSheet from "../Components/BottomSheet";
import Button from "../Components/Button";
import { colors } from "../Config/theme";

// The native picker works in the phone's time zone, whereas moment defaults to the company's.
// Noon keeps the date intact across a daylight-saving change.
const toLocalNoon = date => {
    const [year, month, day] = date.split("-").map(Number);
    return new Date(year, month - 1, day, 12);
};

const toLocalDate = dateTime =>
    moment([dateTime.getFullYear(), dateTime.getMonth(), dateTime.getDate()]).format("YYYY-MM-DD");

const toPickerOptions = ({ value, minimumDate, maximumDate }) => ({
    mode: "date",
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
});

/** Opens the dialog once. The library's component would reset it whenever a callback changes. */
const AndroidDatePicker = props => {
    const propsRef = useRef(props);
    useEffect(() => {
        propsRef.current = props;
    });

    useEffect(() => {
        DateTimePickerAndroid.open({
            ...toPickerOptions(propsRef.current),
            onValueChange: (_, dateTime) => propsRef.current.onSelect(toLocalDate(dateTime)),
            onDismiss: () => propsRef.current.onDismiss(),
        });
        return () => {
            DateTimePickerAndroid.dismiss("date");
        };
    }, []);

    return null;
};

/** The iOS calendar reports every change, including the month wheel's, so Done confirms the date. */
const IosDatePicker = ({ value, minimumDate, maximumDate, onSelect, onDismiss }) => {
    const [selectedDate, setSelectedDate] = useState(value);

    return (
        <BottomSheet
            title="Choose a date"
            onClose={onDismiss}
            footer={<Button label="Done" onPress={() => onSelect(selectedDate)} />}
        >
            <DateTimePicker
                {...toPickerOptions({ value: selectedDate, minimumDate, maximumDate })}
                display="inline"
                themeVariant="light"
                accentColor={colors.primary}
                style={styles.calendar}
                onValueChange={(_, dateTime) => setSelectedDate(toLocalDate(dateTime))}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    calendar: { alignSelf: "center" },
});

const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

export default DatePicker;

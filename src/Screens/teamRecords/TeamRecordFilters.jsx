import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Chip from "../../Components/Chip";
import PickerSheet from "../../Components/PickerSheet";
import useTeamOptions from "../../Components/team/useTeamOptions";
import { formatDate } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { usePlatform } from "../../Stores/PlatformContext";
import { useToday } from "../../Stores/useNow";
import { useProfile } from "../../Stores/useRecords";

const EVERYONE = { value: undefined, label: "Everyone" };

/** Edits `filters`, `{userId?, date?}`. */
const TeamRecordFilters = ({ filters, onChange }) => {
    const { DatePicker } = usePlatform();
    const { user } = useProfile();
    const today = useToday();
    const teamOptions = useTeamOptions();
    const [openPicker, setOpenPicker] = useState(null);
    const personOptions = useMemo(
        () => [EVERYONE, ...teamOptions, { value: user.id, label: user.name, description: "You" }],
        [teamOptions, user],
    );
    const { userId, date } = filters;
    const closePicker = () => setOpenPicker(null);

    const selectDate = selectedDate => {
        closePicker();
        onChange({ userId, date: selectedDate });
    };

    return (
        <View style={styles.row}>
            <Chip
                role="button"
                label={personOptions.find(({ value }) => value === userId)?.label ?? "One person"}
                trailingIcon="chevron-down"
                isSelected={Boolean(userId)}
                onPress={() => setOpenPicker("person")}
            />
            <Chip
                role="button"
                label={date ? formatDate(date) : "Any date"}
                trailingIcon="calendar"
                isSelected={Boolean(date)}
                onPress={() => setOpenPicker("date")}
            />
            <PickerSheet
                isVisible={openPicker === "person"}
                title="Person"
                options={personOptions}
                value={userId}
                onSelect={selectedId => onChange({ userId: selectedId, date })}
                onClose={closePicker}
            />
            {openPicker === "date" && (
                <DatePicker
                    value={date ?? today}
                    maximumDate={today}
                    onSelect={selectDate}
                    onDismiss={closePicker}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});

export default TeamRecordFilters;

import { StyleSheet, View } from "react-native";
import { formatDate, formatShortWeekday } from "../Config/formatters";
import { colors, radius, spacing } from "../Config/theme";
import { getToday, getWeekDates } from "../Domain/dates";
import AppText from "./AppText";
import Touchable from "./Touchable";

const MAX_FONT_SCALE = 1.2;

const getDayOfMonth = date => Number(date.slice(-2));

/** Monday to Sunday of the week that contains `value`. All dates are "YYYY-MM-DD" strings. */
const WeekStrip = ({ value, onChange, today = getToday(), maximumDate }) => (
    <View role="tablist" aria-label="Day" style={styles.row}>
        {getWeekDates(value).map(date => {
            const isSelected = date === value;
            const textProps = {
                color: isSelected ? "primaryDark" : "onPrimary",
                maxFontSizeMultiplier: MAX_FONT_SCALE,
            };
            return (
                <Touchable
                    key={date}
                    role="tab"
                    label={formatDate(date)}
                    aria-selected={isSelected}
                    isDisabled={Boolean(maximumDate) && date > maximumDate}
                    onPress={() => onChange(date)}
                    style={styles.target}
                >
                    <View style={[styles.day, isSelected && styles.selected]}>
                        <AppText variant="captionMedium" {...textProps}>
                            {formatShortWeekday(date)}
                        </AppText>
                        <AppText variant="subheading" {...textProps}>
                            {getDayOfMonth(date)}
                        </AppText>
                        {date === today && !isSelected && <View style={styles.todayDot} />}
                    </View>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", marginHorizontal: -spacing.sm },
    target: { flex: 1, alignItems: "center" },
    day: {
        width: 42,
        minHeight: 52,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
    },
    selected: { backgroundColor: colors.surface },
    todayDot: {
        position: "absolute",
        bottom: 1,
        width: 5,
        height: 5,
        borderRadius: radius.pill,
        backgroundColor: colors.accent,
    },
});

export default WeekStrip;

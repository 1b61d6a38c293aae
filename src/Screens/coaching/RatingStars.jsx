import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import { iconSizes, spacing } from "../../Config/theme";
import { MAX_RATING } from "../../Domain/forms/fieldRecordForms";
import { RATING_LABELS, RATINGS } from "./ratings";
import Star from "./Star";

const RatingStars = ({ rating }) => (
    <View
        accessible
        role="img"
        aria-label={`${rating} of ${MAX_RATING} stars, ${RATING_LABELS[rating]}`}
        style={styles.row}
    >
        {RATINGS.map(value => (
            <Star key={value} size={iconSizes.medium} isFilled={value <= rating} />
        ))}
        <AppText variant="bodyMedium" style={styles.label}>
            {RATING_LABELS[rating]}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
    label: { flexShrink: 1, marginLeft: spacing.sm },
});

export default RatingStars;

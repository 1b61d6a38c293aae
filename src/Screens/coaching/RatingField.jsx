import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import FieldFrame from "../../Components/FieldFrame";
import Touchable from "../../Components/Touchable";
import { formatCount } from "../../Config/formatters";
import { sizes } from "../../Config/theme";
import { RATING_LABELS, RATINGS } from "./ratings";
import Star from "./Star";

const STAR_SIZE = 34;

/** Holds a rating from 1 to 5, or null. */
const RatingField = ({ control, name, label }) => {
    const { field, fieldState } = useController({ control, name });

    return (
        <FieldFrame
            label={label}
            hint={RATING_LABELS[field.value] ?? "Tap a star."}
            error={fieldState.error?.message}
        >
            <View role="radiogroup" aria-label={label} style={styles.row}>
                {RATINGS.map(rating => (
                    <Touchable
                        key={rating}
                        role="radio"
                        label={`${formatCount(rating, "star")}, ${RATING_LABELS[rating]}`}
                        aria-checked={rating === field.value}
                        onPress={() => field.onChange(rating)}
                        style={styles.target}
                    >
                        <Star size={STAR_SIZE} isFilled={rating <= field.value} />
                    </Touchable>
                ))}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row" },
    target: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
    },
});

export default RatingField;

import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Avatar from "../../Components/Avatar";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import TextField from "../../Components/TextField";
import { formatCount, formatRoundedMoney, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { parseValueTarget } from "../../Domain/forms/targetForm";
import { parseMoney } from "../../Domain/money";

const formatTarget = target =>
    target
        ? joinDetails(
              formatRoundedMoney(parseMoney(target.valueTarget)),
              formatCount(target.visitTarget, "visit"),
          )
        : "no target";

const TargetCard = ({ control, member, previousMonthName }) => {
    const { userId, name, previousTarget } = member;
    const { isSubmitting } = useFormState({ control });
    const valueTarget = parseValueTarget(useWatch({ control, name: `${userId}.valueTarget` }));

    return (
        <Card>
            <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={`${previousMonthName}: ${formatTarget(previousTarget)}`}
                style={styles.heading}
            />
            <View style={styles.fields}>
                <TextField
                    control={control}
                    name={`${userId}.valueTarget`}
                    label="Order value"
                    accessibilityLabel={`Order value for ${name}`}
                    inputMode="decimal"
                    maxLength={15}
                    isDisabled={isSubmitting}
                    hint={valueTarget > 0 ? formatRoundedMoney(valueTarget) : "No target set"}
                    style={styles.value}
                />
                <TextField
                    control={control}
                    name={`${userId}.visitTarget`}
                    label="Visits"
                    accessibilityLabel={`Visits for ${name}`}
                    inputMode="numeric"
                    maxLength={5}
                    isDisabled={isSubmitting}
                    style={styles.visits}
                />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: { marginVertical: -spacing.md },
    fields: { flexDirection: "row", gap: spacing.md },
    value: { flex: 3 },
    visits: { flex: 2 },
});

export default TargetCard;
